import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { OLDER_ADULT_CONVERSION } from '@/domain/activity/activitySource';
import { TRIAL } from '@/domain/education/trial';

import { Separator } from './Separator';

const SOURCES = [
  {
    topic: `The ${TRIAL.name} trial`,
    citation: `${TRIAL.citation} The figures here come from its abstract, its registry entry and published summaries.`,
    doi: TRIAL.doi,
  },
  {
    topic: 'MET values',
    citation: `Compendium of Physical Activities: the 2024 Adult, Older Adult and Wheelchair editions, and the 2011 edition. Older Adult values are converted to standard METs (${OLDER_ADULT_CONVERSION}).`,
  },
  {
    topic: 'Weekly guidelines',
    citation: 'World Health Organization (2020). American Cancer Society.',
  },
  {
    topic: 'Effort and heart rate',
    citation:
      'US Centers for Disease Control and Prevention (the talk test). Mayo Clinic (beta blockers).',
  },
  {
    topic: 'Safety',
    citation: 'Each piece of advice names its own source, in the Safety section.',
  },
];

export function SourcesSection(): ReactNode {
  return (
    <SectionCard gap="md">
      {SOURCES.map(({ topic, citation, doi }) => (
        <Column key={topic} gap="none">
          <AppText variant="bodyStrong">{topic}</AppText>
          <AppText selectable variant="caption" color="textMuted">
            {citation}
          </AppText>
          {/* A DOI has no break opportunity, so it takes a variant with a capped font scale. */}
          {doi !== undefined && (
            <AppText selectable variant="label" color="textMuted">
              doi:{doi}
            </AppText>
          )}
        </Column>
      ))}
      <Separator />
      <AppText variant="caption" color="textMuted">
        Briskweek is not linked to the trial or to any of these bodies. No clinician has reviewed
        this page.
      </AppText>
      <AppText selectable variant="captionStrong">
        Briskweek version {Constants.expoConfig?.version}
      </AppText>
    </SectionCard>
  );
}
