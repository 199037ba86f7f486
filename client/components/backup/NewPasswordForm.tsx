import { useState, type ReactNode } from 'react';

import { CorruptionNotice } from '@/components/startup/CorruptionNotice';
import { formatStorageError } from '@/components/startup/failureContent';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FormLayout } from '@/components/ui/FormLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SectionCard } from '@/components/ui/SectionCard';
import {
  hasMinimumLength,
  MIN_PASSWORD_LENGTH,
  normalizePassword,
} from '@/domain/backup/backupPassword';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { bindField, useFormFields } from '@/hooks/useFormFields';
import { useAppState } from '@/store/selectors';

import { PasswordField, PasswordToggle } from './PasswordField';

const FIELDS = ['password', 'confirmation'] as const;

interface NewPasswordFormProps {
  header: ReactNode;
  saving: AsyncAction<[password: string]>;
}

export function NewPasswordForm({ header, saving }: NewPasswordFormProps): ReactNode {
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const isCorrupt = useAppState((state) => state.isStorageCorrupt);
  // Corruption explains a failure, also after the recovery that ends it.
  const [wasCorrupt, setWasCorrupt] = useState(false);
  if (isCorrupt && !wasCorrupt) setWasCorrupt(true);
  const { scrollRef, visibleErrors, controller, validateForm } = useFormFields(FIELDS, {
    ...(!hasMinimumLength(password) && {
      password: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    }),
    ...(normalizePassword(confirmation) !== normalizePassword(password) && {
      confirmation: 'The two passwords are not the same.',
    }),
  });

  async function submitForm(): Promise<void> {
    if (!validateForm()) return;
    setWasCorrupt(false);
    await saving.runAction(password);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <FormLayout
      hidesSnackbar
      scrollRef={scrollRef}
      header={header}
      footer={
        <ActionButton
          label={saving.isPending ? 'Making the backup…' : 'Make the backup'}
          disabled={saving.isPending}
          onPress={submitForm}
        />
      }
    >
      <CorruptionNotice />
      {saving.hasFailed && !wasCorrupt && (
        <InlineNotice tone="error" message={formatStorageError('The backup could not be made.')} />
      )}
      <AppText>
        A backup is one file with your workouts, profile and targets, locked with a password. You
        choose where to send it.
      </AppText>
      <InlineNotice
        tone="warning"
        message="Nobody can recover this password, and the backup cannot be opened without it. Write it down somewhere safe."
      />
      <SectionCard gap="md">
        <PasswordField
          label="Choose a password"
          hint={
            visibleErrors.password
              ? undefined
              : `At least ${MIN_PASSWORD_LENGTH} characters. Three random words work well.`
          }
          isVisible={isVisible}
          value={password}
          error={visibleErrors.password}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => controller.focusField('confirmation')}
          {...bindField(controller, 'password', setPassword)}
        />
        <PasswordField
          label="Type it again"
          isVisible={isVisible}
          value={confirmation}
          error={visibleErrors.confirmation}
          onSubmitEditing={submitForm}
          {...bindField(controller, 'confirmation', setConfirmation)}
        />
        <PasswordToggle isVisible={isVisible} onChange={setIsVisible} />
      </SectionCard>
    </FormLayout>
  );
}
