import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { formatMetHours } from '@/domain/rounding';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { LiveResult } from './LiveResult';
import type { WorkoutPreview } from './useWorkoutPreview';

interface EditorFooterProps {
  preview: WorkoutPreview;
  /** Puts the MET-hours alone beside Save. */
  isCompact: boolean;
  hasSaveFailed: boolean;
  onSave: () => void;
}

export function EditorFooter({
  preview,
  isCompact,
  hasSaveFailed,
  onSave,
}: EditorFooterProps): ReactNode {
  const metHours =
    preview.invalidFields.length === 0 ? formatMetHours(preview.workout.metHours) : null;
  useAnnouncement(metHours && `${metHours} MET-hours`);
  return (
    <>
      {!isCompact && <LiveResult preview={preview} />}
      {hasSaveFailed &&
        (isCompact ? (
          <FieldError message="Not saved. Please try again." />
        ) : (
          <InlineNotice
            tone="error"
            message="This workout could not be saved. It is still here, so please try again."
          />
        ))}
      <Row gap="md">
        {isCompact && (
          <AppText aria-live="polite" variant="figure">
            {metHours ?? '–'}
            <AppText variant="label" color="textMuted">
              {' MET-hours'}
            </AppText>
          </AppText>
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
