import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { getWeekdayName } from '@/domain/calendar/dateFormats';
import type { EditKinds } from '@/domain/profile/profileEdit';
import type { ProfileImpact } from '@/usecases/profile/loadProfileImpact';

import { listEditQuestions } from './editQuestions';
import type { ProfileEditor } from './useProfileEditor';

interface ProfileImpactDialogProps {
  editor: ProfileEditor;
  impact: ProfileImpact;
  /** Displayed above the buttons. */
  children: ReactNode;
}

/** No option is preselected: either answer, given by mistake, makes past totals wrong. */
export function ProfileImpactDialog({
  editor,
  impact,
  children,
}: ProfileImpactDialogProps): ReactNode {
  const [editKinds, setEditKinds] = useState<EditKinds>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const questions = listEditQuestions(impact);
  const isComplete = questions.every(({ subject }) => editKinds[subject]);

  return (
    <ConfirmDialog
      title="Before you save"
      confirmLabel={editor.submission.isPending ? 'Saving…' : 'Confirm and save'}
      isConfirmDisabled={editor.submission.isPending}
      onConfirm={() => (isComplete ? editor.submission.runAction(editKinds) : setIsSubmitted(true))}
      onCancel={editor.dismissImpact}
    >
      {questions.map(({ subject, changeText, effectText, options }) => (
        <Column key={subject} role="radiogroup" aria-label={changeText}>
          <AppText>
            <AppText variant="bodyStrong">{changeText}</AppText> {effectText}
          </AppText>
          {options.map(({ kind, ...labels }) => (
            <SelectionRow
              key={kind}
              role="radio"
              isChecked={editKinds[subject] === kind}
              onPress={() => setEditKinds({ ...editKinds, [subject]: kind })}
              {...labels}
            />
          ))}
        </Column>
      ))}
      {impact.isWeekStartChanged && (
        <InlineNotice
          message={`Every week will start on ${getWeekdayName(editor.form.weekStart)}, past weeks too. Their totals and zones may change. No workout is lost.`}
        />
      )}
      <FieldError
        message={isSubmitted && !isComplete ? 'Choose an answer to each question first.' : null}
      />
      {children}
    </ConfirmDialog>
  );
}
