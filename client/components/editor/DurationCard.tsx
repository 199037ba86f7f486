import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { PUNCTUATION_KEYBOARD } from '@/components/ui/NumberField';
import { SectionCard } from '@/components/ui/SectionCard';
import { DURATION_STEP_LABELS } from '@/domain/input/durationStep';
import { listDurationReadings, parseDuration } from '@/domain/input/inputParsers';
import { DURATION_PRESETS_MINUTES, setFieldText, stepDuration } from '@/domain/workout/workoutForm';
import { useIsLargeText } from '@/hooks/useAppearance';

import { EditorField } from './EditorField';
import type { FormHandlers } from './types';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface DurationPresetProps extends Pick<FormHandlers, 'updateForm'> {
  presetMinutes: number;
  isSelected: boolean;
}

const DurationPreset = memo(function DurationPreset({
  presetMinutes,
  isSelected,
  updateForm,
}: DurationPresetProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ChoiceChip
      grow
      label={String(presetMinutes)}
      aria-label={`${presetMinutes} minutes`}
      isSelected={isSelected}
      style={isLargeText && styles.largePreset}
      onPress={() => updateForm((form) => setFieldText(form, 'duration', String(presetMinutes)))}
    />
  );
});

interface DurationCardProps extends FormHandlers {
  text: string;
  error: string | undefined;
}

export const DurationCard = memo(function DurationCard({
  text,
  error,
  updateForm,
  controller,
}: DurationCardProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const duration = parseDuration(text);
  const applyStep = (direction: -1 | 1): void =>
    updateForm((form) => stepDuration(form, direction));

  return (
    <SectionCard title="How long">
      <EditorField
        isLabelHidden
        field="duration"
        testID="editor-duration"
        label="Duration in minutes"
        unit="minutes"
        keyboardType={PUNCTUATION_KEYBOARD}
        autoCapitalize="none"
        value={text}
        error={error}
        readings={listDurationReadings(text)}
        stepper={{ ...DURATION_STEP_LABELS, onStep: applyStep }}
        controller={controller}
        updateForm={updateForm}
      />
      <Row wrap gap={isNarrow ? 'xs' : 'sm'} role="radiogroup" aria-label="Usual times">
        {DURATION_PRESETS_MINUTES.map((presetMinutes) => (
          <DurationPreset
            key={presetMinutes}
            presetMinutes={presetMinutes}
            isSelected={duration.ok && duration.value === presetMinutes}
            updateForm={updateForm}
          />
        ))}
      </Row>
    </SectionCard>
  );
});

const styles = StyleSheet.create({ largePreset: { flexBasis: '30%' } });
