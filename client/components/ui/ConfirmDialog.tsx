import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { DialogFrame } from './DialogFrame';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  hasTextField?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Displayed between the message and the buttons. */
  children?: ReactNode;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  hasTextField,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <DialogFrame title={title} hasTextField={hasTextField} onDismiss={onCancel}>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel}
        variant={isDestructive ? 'primary' : 'secondary'}
        onPress={onCancel}
      />
    </DialogFrame>
  );
}
