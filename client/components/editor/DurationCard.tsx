import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { DURATION_STEP_LABELS } from '@/domain/input/durationStep';
import { parseDuration } from '@/domain/input/inputParsers';
import { DURATION_PRESETS_MINUTES, stepDuration } from '@/domain/workout/workoutForm';
import { useIsLargeText } from '@/hooks/useAppearance';

import { EditorField, type FieldHandlers } from './EditorField';
import { useIsNarrowWindow } from './useIsNarrowWindow';
import type { UpdateForm } from './useWorkoutForm';

/** No number pad has the colon of "1:15". These layouts display digits and offer punctuation. */
const DURATION_KEYBOARD =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface DurationPresetProps extends Pick<FieldHandlers, 'changeText'> {
  presetMin: number;
  isSelected: boolean;
}

const DurationPreset = memo(function DurationPreset({
  presetMin,
  isSelected,
  changeText,
}: DurationPresetProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ChoiceChip
      grow
      label={String(presetMin)}
      aria-label={`${presetMin} minutes`}
      isSelected={isSelected}
      style={isLargeText && styles.largePreset}
      onPress={() => changeText('duration', String(presetMin))}
    />
  );
});

interface DurationCardProps extends FieldHandlers {
  text: string;
  error: string | undefined;
  updateForm: UpdateForm;
}

export const DurationCard = memo(function DurationCard({
  text,
  error,
  updateForm,
  ...fieldHandlers
}: DurationCardProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const duration = parseDuration(text);
  return (
    <SectionCard title="How long">
      <EditorField
        isLabelHidden
        field="duration"
        testID="editor-duration"
        label="Duration in minutes"
        unit="minutes"
        keyboardType={DURATION_KEYBOARD}
        autoCapitalize="none"
        value={text}
        error={error}
        stepper={{
          ...DURATION_STEP_LABELS,
          onStep: (direction) => updateForm((form) => stepDuration(form, direction)),
        }}
        {...fieldHandlers}
      />
      <Row wrap gap={isNarrow ? 'xs' : 'sm'} role="radiogroup" aria-label="Usual times">
        {DURATION_PRESETS_MINUTES.map((presetMin) => (
          <DurationPreset
            key={presetMin}
            presetMin={presetMin}
            isSelected={duration.ok && duration.value === presetMin}
            changeText={fieldHandlers.changeText}
          />
        ))}
      </Row>
    </SectionCard>
  );
});

const styles = StyleSheet.create({ largePreset: { flexBasis: '30%' } });
