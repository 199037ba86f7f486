import type { ReactNode } from 'react';

import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { FieldError } from '@/components/ui/FieldError';

import { ProfileImpactDialog } from './ProfileImpactDialog';
import type { ProfileEditor } from './useProfileEditor';

interface ProfileSaveButtonProps extends Omit<ActionButtonProps, 'onPress'> {
  editor: ProfileEditor;
}

/** The form's submit button, with its confirmation dialog and its failure message. */
export function ProfileSaveButton({ editor, ...buttonProps }: ProfileSaveButtonProps): ReactNode {
  const { submission, impact } = editor;
  const failure = submission.hasFailed && (
    <FieldError message="Your details could not be saved. Please try again." />
  );
  return (
    <>
      {impact ? (
        <ProfileImpactDialog editor={editor} impact={impact}>
          {failure}
        </ProfileImpactDialog>
      ) : (
        failure
      )}
      <ActionButton
        aria-busy={submission.isPending}
        onPress={submission.runAction}
        {...buttonProps}
      />
    </>
  );
}
