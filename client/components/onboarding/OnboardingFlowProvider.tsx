import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useProfileDraft, type ProfileDraft } from '@/components/profile/useProfileDraft';
import { requireValue } from '@/domain/requireValue';

/** The state that outlives a step, which unmounts on Back. */
interface OnboardingFlow {
  disclaimerAcceptedAt: string | null;
  setDisclaimerAcceptedAt: (timestamp: string | null) => void;
  /** Null during the first onboarding, which cannot be left. */
  closeReplay: (() => void) | null;
}

interface OnboardingFlowProviderProps extends Pick<OnboardingFlow, 'closeReplay'> {
  children: ReactNode;
}

const OnboardingFlowContext = createContext<OnboardingFlow | null>(null);
/** Separate, so that a keystroke does not render the earlier steps, which stay mounted. */
const DraftContext = createContext<ProfileDraft | null>(null);

export function OnboardingFlowProvider({
  closeReplay,
  children,
}: OnboardingFlowProviderProps): ReactNode {
  const draft = useProfileDraft();
  const { discardDialog } = useDiscardGuard(
    closeReplay !== null && draft.isDirty,
    Keyboard.dismiss,
  );
  const [disclaimerAcceptedAt, setDisclaimerAcceptedAt] = useState(
    draft.storedProfile?.disclaimerAcceptedAt ?? null,
  );
  const state = useMemo(
    () => ({ disclaimerAcceptedAt, setDisclaimerAcceptedAt, closeReplay }),
    [disclaimerAcceptedAt, closeReplay],
  );
  return (
    <OnboardingFlowContext value={state}>
      <DraftContext value={draft}>{children}</DraftContext>
      {discardDialog}
    </OnboardingFlowContext>
  );
}

export function useOnboardingFlow(): OnboardingFlow {
  return requireValue(useContext(OnboardingFlowContext), 'OnboardingFlowContext');
}

export function useOnboardingDraft(): ProfileDraft {
  return requireValue(useContext(DraftContext), 'DraftContext');
}
