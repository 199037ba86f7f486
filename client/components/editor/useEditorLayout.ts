import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/hooks/useAppearance';

export interface EditorLayout {
  /** The height between the status bar and the keyboard, in points. */
  visibleHeight: number;
  /** When false, only the MET-hours are pinned and the rest of the result scrolls. */
  isResultPinned: boolean;
  isHeaderPinned: boolean;
}

/** The header, one field and the full footer, at a font scale of 1. */
const PINNED_RESULT_MIN_HEIGHT = 440;
const PINNED_HEADER_MIN_HEIGHT = 380;

/** Decides how much can be pinned while the focused field and Save both stay in view. */
export function useEditorLayout(): EditorLayout {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const { fontScale } = useAppearance();
  const insets = useSafeAreaInsets();
  // Android reports the keyboard's height without the navigation bar below it.
  const navigationBarHeight = Platform.OS === 'android' && keyboardHeight > 0 ? insets.bottom : 0;
  const visibleHeight =
    useWindowDimensions().height - insets.top - keyboardHeight - navigationBarHeight;
  return {
    visibleHeight,
    isResultPinned: visibleHeight >= PINNED_RESULT_MIN_HEIGHT * Math.max(1, fontScale),
    isHeaderPinned: visibleHeight >= PINNED_HEADER_MIN_HEIGHT,
  };
}
