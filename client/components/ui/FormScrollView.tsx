import { useState, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';

import type { ScrollComponentProps } from './ScreenScrollView';
import { FeedbackHeightContext } from './TextField';

interface FormScrollViewProps extends ScrollComponentProps {
  /** The height of the controls that stay between the focused field and the keyboard. */
  footerHeight: number;
  /** The part of the keyboard's height that covers an inset or the tab bar. */
  bottomInset?: number;
}

/** The library measures from the caret. This covers the rest of the field and a margin. */
const CARET_MARGIN = SPACING.xl;

/** Keeps the focused field and its error above the keyboard. Requires a `KeyboardScope`. */
export function FormScrollView({
  ref,
  footerHeight,
  bottomInset = 0,
  onLayout,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  const [feedbackHeight, setFeedbackHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const visibleHeight = viewportHeight - Math.max(0, keyboardHeight - bottomInset);
  // The field has priority when both do not fit.
  const maxFeedbackHeight = Math.max(0, visibleHeight - MIN_TARGET_SIZE - CARET_MARGIN);
  return (
    <FeedbackHeightContext value={setFeedbackHeight}>
      <KeyboardAwareScrollView
        ref={ref as Ref<KeyboardAwareScrollViewRef>}
        // With 'insets', Android ignores a drag on content that is shorter than the scroll view.
        mode={Platform.OS === 'android' ? 'layout' : 'insets'}
        keyboardShouldPersistTaps="handled"
        // Scrolling back would move the controls while the user reaches for one.
        disableScrollOnKeyboardHide
        bottomOffset={footerHeight + CARET_MARGIN + Math.min(feedbackHeight, maxFeedbackHeight)}
        extraKeyboardSpace={-bottomInset}
        onLayout={(event) => {
          setViewportHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        {...scrollProps}
      />
    </FeedbackHeightContext>
  );
}
