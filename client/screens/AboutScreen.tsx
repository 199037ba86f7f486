import { memo, type ReactNode } from 'react';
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
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SPACING } from '@/constants/spacing';
import { useAppearance } from '@/hooks/useAppearance';
import type { RootScreenProps } from '@/navigation/routes';

/** The window width, at a font scale of 1, from which the full title fits on one line. */
const FULL_TITLE_MIN_WIDTH = 360;

/** Memoized because the screen renders again for each section that mounts. */
const Introduction = memo(function Introduction(): ReactNode {
  return (
    <>
      <MetDefinitionCard />
      <CalculatorCard />
      <ContentsCard />
    </>
  );
});

export function AboutScreen({ navigation, route }: RootScreenProps<'About'>): ReactNode {
  const textWidth = useWindowDimensions().width / useAppearance().fontScale;
  const { scrollRef, contentRef, mountedSectionCount, sectionNavigator } = useSectionNavigation(
    route.params.section,
  );
  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={textWidth < FULL_TITLE_MIN_WIDTH ? 'About' : 'About MET-hours'}
          onBack={navigation.goBack}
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
            <Introduction />
            {ABOUT_SECTIONS.slice(0, mountedSectionCount).map((section) => (
              <AboutSection key={section.id} section={section} />
            ))}
          </View>
        </CalculatorActivityProvider>
      </SectionNavigatorContext>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
