import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, SPACING } from '@/constants/spacing';
import { useAppearance, useIsLargeText } from '@/hooks/useAppearance';

export interface EditorLayout {
  /** When false, only the MET-hours are pinned and the rest of the result scrolls. */
  isResultPinned: boolean;
  isHeaderPinned: boolean;
  /** The `onLayout` of the pinned result. */
  measureResult: (event: LayoutChangeEvent) => void;
}

/** The header, one field and the full footer, at a font scale of 1. */
const PINNED_RESULT_MIN_HEIGHT = 440;
const PINNED_HEADER_MIN_HEIGHT = 380;
/** The footer's largest share of the window's height. */
const MAX_FOOTER_FRACTION = 0.3;
/** The footer's border, padding, gap and Save button. */
const FOOTER_BASE_HEIGHT = 1 + 2 * SPACING.md + SPACING.sm + BUTTON_HEIGHT;
/** The usual height of a result, kept without one so that typing does not move the form. */
export const USUAL_RESULT_HEIGHT = 97;

/** Decides how much can be pinned while the focused field and Save both stay in view. */
export function useEditorLayout(hasSaveFailure: boolean): EditorLayout {
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { fontScale } = useAppearance();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const visibleHeight = height - insets.top - keyboardHeight;
  const isLargeText = useIsLargeText();
  const textScale = Math.max(1, fontScale);
  const maxResultHeight = height * MAX_FOOTER_FRACTION - FOOTER_BASE_HEIGHT - insets.bottom;
  // After one overflow the result stays unpinned on that display, so that it does not alternate.
  const displayKey = [width, height, textScale].join();
  const [overflowDisplayKey, setOverflowDisplayKey] = useState<string>();
  const isResultFitting =
    !isLargeText &&
    USUAL_RESULT_HEIGHT * textScale < maxResultHeight &&
    overflowDisplayKey !== displayKey;
  return {
    isResultPinned:
      isResultFitting && !hasSaveFailure && visibleHeight >= PINNED_RESULT_MIN_HEIGHT * textScale,
    isHeaderPinned: visibleHeight >= PINNED_HEADER_MIN_HEIGHT,
    measureResult({ nativeEvent }) {
      if (nativeEvent.layout.height >= maxResultHeight) setOverflowDisplayKey(displayKey);
    },
  };
}
