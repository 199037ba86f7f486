import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { formatWeekStart } from '@/domain/calendar/weekStartName';
import type { EditKind, EditKinds } from '@/domain/profile/profileEdit';
import { BACKFILL_WEEK_COUNT } from '@/services/health/types';
import type { ProfileImpact } from '@/usecases/profile/loadProfileImpact';

import type { ProfileEditor } from './useProfileEditor';

interface EditQuestion {
  subject: keyof EditKinds;
  text: string;
  options: { kind: EditKind; title: string; subtitle: string }[];
}

const EDIT_QUESTIONS: EditQuestion[] = [
  {
    subject: 'weight',
    text: 'Is the new weight a change or a correction?',
    options: [
      {
        kind: 'change',
        title: 'My weight has changed',
        subtitle: 'Past workouts stay as they are.',
      },
      {
        kind: 'correction',
        title: 'The old weight was wrong',
        subtitle: 'Workouts saved with it are worked out again.',
      },
    ],
  },
  {
    subject: 'heartRate',
    text: 'Your heart-rate zones will move. Is this a change or a correction?',
    options: [
      {
        kind: 'change',
        title: 'My heart rate has changed',
        subtitle: 'Only later imports use the new zones.',
      },
      {
        kind: 'correction',
        title: 'The old figures were wrong',
        subtitle: `The next import corrects the last ${BACKFILL_WEEK_COUNT} weeks of zone minutes.`,
      },
    ],
  },
];

interface ProfileImpactDialogProps {
  editor: ProfileEditor;
  impact: ProfileImpact;
  /** Displayed above the buttons. */
  children: ReactNode;
}

/** No option is preselected: once a weight is saved as a change, the old one cannot be corrected. */
export function ProfileImpactDialog({
  editor,
  impact,
  children,
}: ProfileImpactDialogProps): ReactNode {
  const [editKinds, setEditKinds] = useState<EditKinds>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const questions = EDIT_QUESTIONS.filter(({ subject }) => impact[subject]);
  const isComplete = questions.every(({ subject }) => editKinds[subject]);

  return (
    <ConfirmDialog
      title="Before you save"
      confirmLabel={editor.submission.isPending ? 'Saving…' : 'Confirm and save'}
      isConfirmDisabled={editor.submission.isPending}
      onConfirm={() => (isComplete ? editor.submission.runAction(editKinds) : setIsSubmitted(true))}
      onCancel={editor.dismissImpact}
    >
      {questions.map(({ subject, text, options }) => (
        <Column key={subject} role="radiogroup" aria-label={text}>
          <AppText>{text}</AppText>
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
      {impact.weekStart && (
        <InlineNotice
          message={`Every week will start on ${formatWeekStart(editor.form.weekStart)}, past weeks too. Their totals and zones may change. No workout is lost.`}
        />
      )}
      <FieldError
        message={isSubmitted && !isComplete ? 'Choose an answer to each question first.' : null}
      />
      {children}
    </ConfirmDialog>
  );
}
