import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  KeyboardController,
  KeyboardProvider,
  useKeyboardController,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';

const HasProviderContext = createContext(false);

/**
 * On iOS, each enabled provider replaces and restores the delegate of every focused input, so only
 * the focused screen's may be enabled.
 */
function ProviderActivation(): null {
  const navigation = useContext(NavigationContext);
  const { setEnabled } = useKeyboardController();
  useEffect(() => {
    if (!navigation) return;
    const updateProvider = (): void => setEnabled(navigation.isFocused());
    const unsubscribers = [
      navigation.addListener('focus', updateProvider),
      // A provider that is disabled before the keyboard has closed keeps the keyboard's height.
      navigation.addListener('blur', () => KeyboardController.dismiss().then(updateProvider)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, setEnabled]);
  return null;
}

/**
 * Android detaches the provider of a covered screen, which can precede the end of the keyboard's
 * closing. The provider then keeps that height, and the footer would stay raised on return.
 */
function KeyboardHeightReset(): null {
  const navigation = useContext(NavigationContext);
  const { height, progress } = useReanimatedKeyboardAnimation();
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        height.set(0);
        progress.set(0);
      }),
    [navigation, height, progress],
  );
  return null;
}

/**
 * Mounts the keyboard provider for one screen or dialog; at the root it would load Reanimated at
 * launch. A dialog reuses its screen's provider: on Android, a second one would replace the dismiss
 * listener that resumes the first.
 */
export function KeyboardScope({ children }: { children: ReactNode }): ReactNode {
  if (useContext(HasProviderContext)) return children;
  return (
    // Preloading focuses a hidden input, which would take the focus from a visible one.
    <KeyboardProvider preload={false}>
      {Platform.OS === 'ios' && <ProviderActivation />}
      {Platform.OS === 'android' && <KeyboardHeightReset />}
      <HasProviderContext value>{children}</HasProviderContext>
    </KeyboardProvider>
  );
}
