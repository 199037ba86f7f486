import { createContext, useContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/components/editor/useDiscardGuard';
import { useProfileDraft, type ProfileDraft } from '@/components/profile/useProfileDraft';

/** The state that outlives a step, which unmounts on Back. */
interface OnboardingState {
  draft: ProfileDraft;
  disclaimerAcceptedAt: string | null;
  setDisclaimerAcceptedAt: (timestamp: string | null) => void;
  /** Null during the first onboarding, which cannot be left. */
  closeReplay: (() => void) | null;
}

interface OnboardingProviderProps extends Pick<OnboardingState, 'closeReplay'> {
  children: ReactNode;
}

const OnboardingContext = createContext<OnboardingState | null>(null);

export function OnboardingProvider({ closeReplay, children }: OnboardingProviderProps): ReactNode {
  const draft = useProfileDraft();
  const { discardDialog } = useDiscardGuard(
    closeReplay !== null && draft.isDirty,
    Keyboard.dismiss,
  );
  const [disclaimerAcceptedAt, setDisclaimerAcceptedAt] = useState(
    draft.stored?.disclaimerAcceptedAt ?? null,
  );
  return (
    <OnboardingContext
      value={{ draft, disclaimerAcceptedAt, setDisclaimerAcceptedAt, closeReplay }}
    >
      {children}
      {discardDialog}
    </OnboardingContext>
  );
}

export function useOnboarding(): OnboardingState {
  const state = useContext(OnboardingContext);
  if (!state) throw new Error('useOnboarding requires an OnboardingProvider');
  return state;
}
