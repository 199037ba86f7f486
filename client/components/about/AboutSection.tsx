import { useContext, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DataSafetyCard } from '@/components/safety/DataSafetyCard';
import { AppIcon } from '@/components/ui/AppIcon';
import { Column, Row } from '@/components/ui/FlexLayout';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useAppearance';

import { ActivitiesSection } from './ActivitiesSection';
import { AnchorHeading } from './AnchorHeading';
import { CountingSection } from './CountingSection';
import { HeartRateSection } from './HeartRateSection';
import { MethodsSection } from './MethodsSection';
import { QuestionsSection } from './QuestionsSection';
import { SafetySection } from './SafetySection';
import type { AboutSectionSpec } from './sections';
import { SourcesSection } from './SourcesSection';
import { TrialSection } from './TrialSection';
import { SectionNavigatorContext } from './useSectionNavigation';
import { ZonesSection } from './ZonesSection';

const SECTION_COMPONENTS: Record<AboutSectionSpec['id'], ComponentType> = {
  zones: ZonesSection,
  methods: MethodsSection,
  activities: ActivitiesSection,
  counting: CountingSection,
  trial: TrialSection,
  heartRate: HeartRateSection,
  questions: QuestionsSection,
  safety: SafetySection,
  privacy: DataSafetyCard,
  sources: SourcesSection,
};

export function AboutSection({
  section: { id, title, icon },
}: {
  section: AboutSectionSpec;
}): ReactNode {
  const sectionNavigator = useContext(SectionNavigatorContext);
  const isLargeText = useIsLargeText();
  const Content = SECTION_COMPONENTS[id];
  return (
    <Column gap="md" testID={`about-${id}`}>
      <Row style={styles.heading}>
        {!isLargeText && <AppIcon name={icon} color="accentText" />}
        <AnchorHeading variant="subtitle" headingLevel={2} sectionId={id}>
          {title}
        </AnchorHeading>
      </Row>
      <Content />
      <TextButton
        label="Back to contents"
        variant="body"
        color="textMuted"
        style={styles.backButton}
        onPress={() => sectionNavigator?.showSection('contents')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
  backButton: { alignSelf: 'center', marginVertical: -SPACING.xs },
});
