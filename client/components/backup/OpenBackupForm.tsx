import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormLayout } from '@/components/ui/FormLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { bindField, useFormFields } from '@/hooks/useFormFields';

import { BACKUP_FAILURE_MESSAGES } from './failureMessages';
import { PasswordField, PasswordToggle } from './PasswordField';

const FIELDS = ['password'] as const;

interface OpenBackupFormProps {
  header: ReactNode;
  errorNotice: ReactNode;
  rejectedPassword?: string;
  isPending: boolean;
  onSubmit: (password: string) => void;
  onChooseFile: () => void;
}

export function OpenBackupForm({
  header,
  errorNotice,
  rejectedPassword,
  isPending,
  onSubmit,
  onChooseFile,
}: OpenBackupFormProps): ReactNode {
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const { scrollRef, visibleErrors, controller, validateForm } = useFormFields(FIELDS, {
    ...(password === '' && { password: 'Type the password first.' }),
  });
  const isRejected = password === rejectedPassword && !isPending;

  function submitForm(): void {
    if (validateForm()) onSubmit(password);
  }

  return (
    <FormLayout
      hidesSnackbar
      scrollRef={scrollRef}
      header={header}
      footer={
        <ActionButton
          label={isPending ? 'Opening…' : 'Open the backup'}
          disabled={isPending}
          onPress={submitForm}
        />
      }
    >
      {errorNotice}
      <SectionCard gap="md">
        <PasswordField
          label="Backup password"
          hint="The one that you chose when you saved this backup."
          isVisible={isVisible}
          value={password}
          error={isRejected ? BACKUP_FAILURE_MESSAGES['wrong-password'] : visibleErrors.password}
          onSubmitEditing={submitForm}
          {...bindField(controller, 'password', setPassword)}
        />
        <PasswordToggle isVisible={isVisible} onChange={setIsVisible} />
      </SectionCard>
      <TextButton label="Choose another file" disabled={isPending} onPress={onChooseFile} />
    </FormLayout>
  );
}
