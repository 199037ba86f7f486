import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { getActivity } from '@/domain/activities';
import { getDeviceDate } from '@/domain/dates';
import { getFormDate } from '@/domain/workoutForm';

import type { DraftState } from './useWorkoutForm';
import { formatCalendarDay } from './workoutText';

interface DraftNoticeProps {
  draft: DraftState;
  now: Date;
  onAcceptOffer: () => void;
}

export function DraftNotice({ draft, now, onAcceptOffer }: DraftNoticeProps): ReactNode {
  if (draft.isRestored) {
    return (
      <InlineNotice
        message="Your unsaved workout is restored."
        actions={[{ label: 'Start again', onPress: draft.resetForm }]}
      />
    );
  }
  if (!draft.offeredDraft) return null;
  const { form } = draft.offeredDraft;
  const day = formatCalendarDay(getFormDate(form, now), getDeviceDate(now));
  return (
    <InlineNotice
      message={`You also have an unsaved workout: ${getActivity(form.activityType).label} on ${day}.`}
      actions={[
        { label: 'Restore it', onPress: onAcceptOffer },
        { label: 'Discard it', onPress: draft.declineOffer },
      ]}
    />
  );
}
