import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/FlexLayout';
import { formatMetHours } from '@/domain/scoring/rounding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useAppearance';

import { LiveResult } from './LiveResult';
import type { EditorLayout } from './useEditorLayout';
import type { WorkoutPreview } from './useWorkoutPreview';

function getFailureMessage({ isDeleted, workouts }: WorkoutPreview, isShort: boolean): string {
  if (isShort) return 'Not saved.';
  if (isDeleted) return 'This workout could not be saved, because it has been deleted.';
  return workouts.length > 1
    ? 'None of these workouts could be saved. Please try again.'
    : 'This workout could not be saved. It is still here, so please try again.';
}

interface EditorFooterProps {
  preview: WorkoutPreview;
  layout: EditorLayout;
  hasSaveFailed: boolean;
  onSave: () => void;
}

/** A failure replaces the result, so that the footer does not grow. */
export function EditorFooter({
  preview,
  layout,
  hasSaveFailed,
  onSave,
}: EditorFooterProps): ReactNode {
  const { workout, workouts, invalidFields, isCounted, isDeleted } = preview;
  const isMessageShort = useIsLargeText() || !layout.isHeaderPinned;
  const hasResult = invalidFields.length === 0 && isCounted && !isDeleted;
  const metHours = hasResult ? formatMetHours(workout.metHours) : null;
  useAnnouncement(metHours && `${metHours} MET-hours`);
  const hasSeveralDays = workouts.length > 1;
  const saveLabel = hasSeveralDays ? `Save ${workouts.length} workouts` : 'Save workout';
  const showsFigure = !layout.isResultPinned && !hasSeveralDays && !hasSaveFailed;
  return (
    <>
      {layout.isResultPinned && (
        <Column onLayout={layout.measureResult}>
          <LiveResult preview={preview} />
        </Column>
      )}
      {hasSaveFailed && <FieldError message={getFailureMessage(preview, isMessageShort)} />}
      <Row gap="md">
        {showsFigure && (
          <Column accessible aria-live="polite" gap="none">
            <AppText variant="subtitle">{metHours ?? '–'} </AppText>
            <AppText variant="label" color="textMuted">
              MET-hours
            </AppText>
          </Column>
        )}
        <ActionButton
          testID="editor-save"
          icon="check"
          label={showsFigure || (hasSaveFailed && isMessageShort) ? 'Save' : saveLabel}
          aria-label={saveLabel}
          style={styles.save}
          onPress={onSave}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
