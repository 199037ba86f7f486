import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { TRIAL_DISCLAIMER } from '@/domain/education/disclaimers';
import {
  getPersonCounts,
  getRiskReductionPercent,
  POPULATION_SIZE,
  TRIAL,
  TRIAL_PARTICIPANT_COUNT,
  type GroupPercentages,
} from '@/domain/education/trial';
import { useIsLargeText } from '@/hooks/useAppearance';

import { OutcomePictogram } from './OutcomePictogram';

const { diseaseFreeSurvival, overallSurvival } = TRIAL;
const DISEASE_FREE_LABEL = `Alive and cancer-free at ${diseaseFreeSurvival.years} years`;
const SURVIVAL_LABEL = `Alive at ${overallSurvival.years} years`;

interface RiskReductionProps {
  hazardRatio: number;
  title: string;
  detail?: string;
}

function RiskReduction({ hazardRatio, title, detail }: RiskReductionProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  return (
    <Layout accessible gap={isLargeText ? 'none' : 'md'}>
      <Column gap="none" style={styles.percentage}>
        <AppText variant="caption" color="textMuted" style={styles.qualifier}>
          about{' '}
        </AppText>
        <AppText variant="figureLarge">{getRiskReductionPercent(hazardRatio)}% </AppText>
      </Column>
      <Column grow={!isLargeText} gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </Column>
    </Layout>
  );
}

interface OutcomeCardProps {
  label: string;
  headingLevel: 2 | 3;
  percentages: GroupPercentages;
  children: ReactNode;
}

function OutcomeCard({ label, headingLevel, percentages, children }: OutcomeCardProps): ReactNode {
  return (
    <SectionCard>
      <AppText variant="overline" color="textMuted" headingLevel={headingLevel}>
        {label}
      </AppText>
      <OutcomePictogram outcomeLabel={label} percentages={percentages} />
      {children}
    </SectionCard>
  );
}

function formatGroupDifference(percentages: GroupPercentages): string {
  const { exercise, control } = getPersonCounts(percentages);
  return `${exercise - control} more people in every ${POPULATION_SIZE}`;
}

/** The trial's results. The compact form, for onboarding, gives survival as one line of text. */
export function TrialResults({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const survivorCounts = getPersonCounts(overallSurvival.percentages);
  return (
    <Column gap="md">
      {isCompact && (
        <AppText color="textMuted">
          A trial followed {TRIAL_PARTICIPANT_COUNT} colon cancer survivors.
        </AppText>
      )}
      <SectionCard isTinted>
        {isCompact ? (
          <AppText variant="caption">
            <AppText variant="captionStrong">{TRIAL_DISCLAIMER}</AppText> With coached exercise:
          </AppText>
        ) : (
          <>
            <AppText variant="overline" color="textMuted" headingLevel={3}>
              What the trial found
            </AppText>
            <AppText>Compared with the advice group, the exercise group had:</AppText>
          </>
        )}
        <RiskReduction
          hazardRatio={diseaseFreeSurvival.hazardRatio}
          title="lower risk of recurrence"
          detail="counting the cancer returning, a new cancer or death"
        />
        <RiskReduction hazardRatio={overallSurvival.hazardRatio} title="lower risk of death" />
        {!isCompact && (
          <AppText>
            These figures compare one group’s risk with the other’s. The pictures below show what
            that meant for {POPULATION_SIZE} people.
          </AppText>
        )}
      </SectionCard>
      <OutcomeCard
        label={DISEASE_FREE_LABEL}
        headingLevel={isCompact ? 2 : 3}
        percentages={diseaseFreeSurvival.percentages}
      >
        {isCompact ? (
          <AppText variant="caption">
            {SURVIVAL_LABEL}: {survivorCounts.exercise} in {POPULATION_SIZE} with exercise, against{' '}
            {survivorCounts.control} in {POPULATION_SIZE} with advice only.
          </AppText>
        ) : (
          <AppText>
            Each filled dot is a person alive and free of cancer. The orange dots are the gap
            between the groups: about {formatGroupDifference(diseaseFreeSurvival.percentages)}.
          </AppText>
        )}
      </OutcomeCard>
      {isCompact ? (
        <AppText variant="caption" color="textMuted">
          Source: the {TRIAL.name} trial, {TRIAL.publicationYear}.
        </AppText>
      ) : (
        <OutcomeCard
          label={SURVIVAL_LABEL}
          headingLevel={3}
          percentages={overallSurvival.percentages}
        >
          <AppText>
            Most people in both groups were alive. The gap in favour of exercise was about{' '}
            {formatGroupDifference(overallSurvival.percentages)}.
          </AppText>
        </OutcomeCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  percentage: { minWidth: 100 },
  qualifier: { marginBottom: -SPACING.sm },
});
