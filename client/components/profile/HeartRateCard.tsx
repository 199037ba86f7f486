import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { TagChip } from '@/components/ui/TagChip';
import { getDefaultMaxHeartRate } from '@/domain/profile/profileForm';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import { DEFAULT_RESTING_HR } from '@/domain/scoring/heartRate';
import { useCurrentYear } from '@/store/selectors';

import { ProfileField } from './ProfileField';
import type { ProfileEditor } from './useProfileEditor';

export function HeartRateCard({ editor }: { editor: ProfileEditor }): ReactNode {
  const defaultMaxHr = getDefaultMaxHeartRate(editor.form, useCurrentYear());
  const restingNote = getRestingHeartRateNote({
    restingHr: DEFAULT_RESTING_HR,
    restingHrSource: editor.form.restingHr.trim() ? 'entered' : 'default',
  });
  return (
    <SectionCard title="Heart rate" gap="md" accessory={<TagChip label="Optional" />}>
      <AppText variant="caption" color="textMuted">
        These set your heart-rate zones for workouts from a watch.
        {editor.storedProfile?.onboarded && ' A change applies to workouts imported from now on.'}
      </AppText>
      <ProfileField
        editor={editor}
        field="restingHr"
        label="Resting heart rate"
        unit="bpm"
        hint={restingNote ?? 'Leave it blank if you are not sure.'}
      />
      <ProfileField
        editor={editor}
        field="maxHr"
        label="Maximum heart rate"
        unit="bpm"
        hint={`If left blank, ${defaultMaxHr ?? 'it'} is estimated from your age.`}
      />
    </SectionCard>
  );
}
