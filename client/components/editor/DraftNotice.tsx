import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { formatRelativeDay } from '@/components/workout/workoutText';
import { getActivity } from '@/domain/activity/activities';
import { getDeviceDate } from '@/domain/calendar/dates';
import { getFormDate } from '@/domain/workout/workoutForm';

import type { DraftState } from './useWorkoutForm';

interface DraftNoticeProps {
  draft: DraftState;
  now: Date;
  onAcceptOffer: () => void;
}

export function DraftNotice({ draft, now, onAcceptOffer }: DraftNoticeProps): ReactNode {
  const form = draft.restoredForm ?? draft.offeredDraft?.form;
  if (!form) return null;
  const day = formatRelativeDay(getFormDate(form, now), getDeviceDate(now));
  const summary = `${getActivity(form.activityType).label} · ${day}`;
  return draft.restoredForm ? (
    <InlineNotice
      message={`Your unsaved workout is restored: ${summary}`}
      actions={[{ label: 'Start again', onPress: draft.resetForm }]}
    />
  ) : (
    <InlineNotice
      message={`You also have an unsaved workout: ${summary}`}
      actions={[
        { label: 'Restore it', onPress: onAcceptOffer },
        { label: 'Discard it', onPress: draft.declineOffer },
      ]}
    />
  );
}
