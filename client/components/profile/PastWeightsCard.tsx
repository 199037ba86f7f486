import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { PendingContent } from '@/components/ui/PendingContent';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { formatAlternateWeight, formatWeight } from '@/domain/profile/weight';
import type { WeightUsage } from '@/domain/profile/weightEntry';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfile } from '@/store/selectors';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadPastWeights } from '@/usecases/profile/pastWeights';

import { PastWeightDialog } from './PastWeightDialog';
import { formatWeightUsage } from './weightUsageText';

const COLLAPSED_ROW_COUNT = 3;

/** Renders nothing unless a workout has a weight entry other than the profile's. */
export function PastWeightsCard(): ReactNode {
  const { weightUnit } = useProfile();
  const state = useStorageQuery(loadPastWeights);
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedUsage, setEditedUsage] = useState<WeightUsage | null>(null);
  const [confirmation, setConfirmation] = useState<string | null>(null);
  useAnnouncement(confirmation);

  if (state.status === 'error') return <PendingContent state={state} />;
  if (state.status === 'loading' || state.data.length === 0) return null;
  const visibleUsages = isExpanded ? state.data : state.data.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <SectionCard title="Past weights" gap="md">
      <AppText
        aria-live="polite"
        variant={confirmation ? 'captionStrong' : 'caption'}
        color={confirmation ? 'accentText' : 'textMuted'}
      >
        {confirmation ??
          'Each workout keeps the weight it was saved with. If one was wrong, tap it to correct it.'}
      </AppText>
      {visibleUsages.map((usage) => (
        <ListRow
          key={`${usage.weightEnteredAt} ${usage.weightKg}`}
          title={`${formatWeight(usage.weightKg, weightUnit)} (${formatAlternateWeight(usage.weightKg, weightUnit)})`}
          subtitle={formatWeightUsage(usage)}
          trailingIcon="pencil-outline"
          onPress={() => setEditedUsage(usage)}
        />
      ))}
      {visibleUsages.length < state.data.length && (
        <TextButton label={`Show all ${state.data.length}`} onPress={() => setIsExpanded(true)} />
      )}
      {editedUsage && (
        <PastWeightDialog
          usage={editedUsage}
          onSaved={setConfirmation}
          onClose={() => setEditedUsage(null)}
        />
      )}
    </SectionCard>
  );
}
