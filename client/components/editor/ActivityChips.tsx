import { memo, useState, type ReactNode } from 'react';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { useActivityPicker } from '@/components/activity/useActivityPicker';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column, Row } from '@/components/ui/FlexLayout';
import { getActivity } from '@/domain/activity/activities';
import { selectActivity } from '@/domain/workout/workoutForm';
import type { WorkoutSuggestions } from '@/domain/workout/workoutSuggestions';

import type { UpdateForm } from './types';

interface ActivityChipsProps {
  selectedKey: string;
  suggestions: WorkoutSuggestions;
  updateForm: UpdateForm;
}

export const ActivityChips = memo(function ActivityChips({
  selectedKey,
  suggestions,
  updateForm,
}: ActivityChipsProps): ReactNode {
  const { frequentKeys } = suggestions;
  // The chip of an infrequent activity outlives its selection, so that a tap moves nothing.
  const [extraKey, setExtraKey] = useState<string>();
  if (selectedKey !== extraKey && !frequentKeys.includes(selectedKey)) setExtraKey(selectedKey);
  const selectKey = (key: string): void =>
    updateForm((form) => selectActivity(form, key, suggestions));
  const openPicker = useActivityPicker(selectKey);

  return (
    <Column>
      <AppText variant="overline" color="textMuted" headingLevel={2}>
        Activity
      </AppText>
      <Row wrap role="radiogroup" aria-label="Activity">
        {frequentKeys.concat(extraKey ?? []).map((key) => (
          <ChoiceChip
            key={key}
            icon={getActivityIconName(key)}
            label={getActivity(key).label}
            isSelected={key === selectedKey}
            onPress={() => selectKey(key)}
          />
        ))}
        <ChoiceChip
          icon="magnify"
          label="All"
          aria-label="All activities"
          onPress={() => openPicker(selectedKey)}
        />
      </Row>
    </Column>
  );
});
