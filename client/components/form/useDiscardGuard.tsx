import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DiscardGuard {
  discardDialog: ReactNode;
  /** Calls `discardChanges` at once without changes, and otherwise after the user agrees. */
  confirmDiscard: (discardChanges: () => void) => void;
  /** Leaves the screen without asking. Only the first call has an effect. */
  exitScreen: (action: NavigationAction) => void;
  /** `exitScreen` for a caller that is closing a dialog, which iOS must dismiss first. */
  exitAfterRender: (action: NavigationAction) => void;
}

/** Asks before the Close button, the Android back button or the iOS swipe loses changes. */
export function useDiscardGuard(hasChanges: boolean, onDiscard: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [pendingDiscard, setPendingDiscard] = useState<{ discardChanges: () => void } | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const isExitingRef = useRef(false);

  // A save can end under the discard dialog, or after an unmount, when it would pop another screen.
  const canDispatchRef = useRef(false);
  useEffect(() => {
    canDispatchRef.current = pendingDiscard === null;
    return () => {
      canDispatchRef.current = false;
    };
  }, [pendingDiscard]);

  function confirmDiscard(discardChanges: () => void): void {
    if (hasChanges) setPendingDiscard({ discardChanges });
    else discardChanges();
  }

  function exitAfterRender(action: NavigationAction): void {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    setPendingDiscard(null);
    setExitAction(action);
  }

  function exitScreen(action: NavigationAction): void {
    if (!canDispatchRef.current) return exitAfterRender(action);
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    navigation.dispatch(action);
  }

  usePreventRemove(hasChanges && !exitAction, ({ data }) => {
    // React Navigation does not offer the same action to this guard twice.
    if (isExitingRef.current) return navigation.dispatch(data.action);
    confirmDiscard(() => {
      onDiscard();
      exitAfterRender(data.action);
    });
  });

  // Runs after the render that releases the guard and unmounts the dialog.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  const discardDialog = pendingDiscard && (
    <ConfirmDialog
      isDestructive
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setPendingDiscard(null);
        pendingDiscard.discardChanges();
      }}
      onCancel={() => setPendingDiscard(null)}
    />
  );
  return { discardDialog, confirmDiscard, exitScreen, exitAfterRender };
}
