import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { formatMetHours } from '@/domain/scoring/rounding';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useAppearance';

import { LiveResult } from './LiveResult';
import type { EditorLayout } from './useEditorLayout';
import type { WorkoutPreview } from './useWorkoutPreview';

/** The message shortens with the space, so that it never covers the focused field. */
function SaveFailureMessage({ isResultPinned, isHeaderPinned }: EditorLayout): ReactNode {
  return useIsLargeText() || !isResultPinned ? (
    <FieldError message={isHeaderPinned ? 'Not saved. Please try again.' : 'Not saved.'} />
  ) : (
    <InlineNotice
      tone="error"
      message="This workout could not be saved. It is still here, so please try again."
    />
  );
}

interface EditorFooterProps {
  preview: WorkoutPreview;
  layout: EditorLayout;
  hasSaveFailed: boolean;
  onSave: () => void;
}

export function EditorFooter({
  preview,
  layout,
  hasSaveFailed,
  onSave,
}: EditorFooterProps): ReactNode {
  const isCompact = !layout.isResultPinned;
  const metHours =
    preview.invalidFields.length === 0 ? formatMetHours(preview.workout.metHours) : null;
  useAnnouncement(metHours && `${metHours} MET-hours`);
  return (
    <>
      {!isCompact && <LiveResult preview={preview} />}
      {hasSaveFailed && <SaveFailureMessage {...layout} />}
      <Row gap="md">
        {isCompact && (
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
          label={isCompact ? 'Save' : 'Save workout'}
          aria-label="Save workout"
          style={styles.save}
          onPress={onSave}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 } });
