import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AboutSection } from '@/components/about/AboutSection';
import { CalculatorActivityProvider } from '@/components/about/CalculatorActivityProvider';
import { CalculatorCard } from '@/components/about/CalculatorCard';
import { ContentsCard } from '@/components/about/ContentsCard';
import { MetDefinitionCard } from '@/components/about/MetDefinitionCard';
import { ABOUT_SECTIONS } from '@/components/about/sections';
import {
  SectionNavigatorContext,
  useSectionNavigation,
} from '@/components/about/useSectionNavigation';
import { FormLayout } from '@/components/ui/FormLayout';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/spacing';
import { useAppearance } from '@/hooks/useAppearance';
import type { RootScreenProps } from '@/navigation/routes';

/** The window width, at a font scale of 1, from which the full title fits on one line. */
const FULL_TITLE_MIN_WIDTH = 360;

export function AboutScreen(props: RootScreenProps<'About'>): ReactNode {
  const textWidth = useWindowDimensions().width / useAppearance().fontScale;
  const { scrollRef, contentRef, areSectionsMounted, sectionNavigator } =
    useSectionNavigation(props);
  return (
    <FormLayout
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={textWidth < FULL_TITLE_MIN_WIDTH ? 'About' : 'About MET-hours'}
          onBack={props.navigation.goBack}
          accessory={
            <IconButton
              icon="format-list-bulleted"
              label="Contents"
              onPress={() => sectionNavigator.showSection('contents')}
            />
          }
        />
      }
    >
      <SectionNavigatorContext value={sectionNavigator}>
        <CalculatorActivityProvider>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <MetDefinitionCard />
            <CalculatorCard />
            <ContentsCard />
            {areSectionsMounted &&
              ABOUT_SECTIONS.map((section) => <AboutSection key={section.id} section={section} />)}
          </View>
        </CalculatorActivityProvider>
      </SectionNavigatorContext>
    </FormLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
