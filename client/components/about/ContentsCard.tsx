import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useAppearance';

import { AnchorHeading } from './AnchorHeading';
import { ABOUT_SECTIONS } from './sections';
import { SectionNavigatorContext } from './useSectionNavigation';

export function ContentsCard(): ReactNode {
  const sectionNavigator = useContext(SectionNavigatorContext);
  const isLargeText = useIsLargeText();
  return (
    <SectionCard gap="none">
      <AnchorHeading variant="overline" color="textMuted" headingLevel={2} sectionId="contents">
        Contents
      </AnchorHeading>
      {ABOUT_SECTIONS.map(({ id, title, icon }) => (
        <TouchTarget
          key={id}
          style={styles.entry}
          onPress={() => sectionNavigator?.showSection(id)}
        >
          {!isLargeText && <AppIcon name={icon} color="accentText" />}
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppIcon name="arrow-down" size={20} color="textMuted" />
        </TouchTarget>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
