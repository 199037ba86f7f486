import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'children' | 'testID'
> {
  ref?: Ref<ScrollView>;
}

const RevealViewContext = createContext<((view: View) => void) | null>(null);

/** A scroll view whose fields can call `useFieldVisibility`. */
export function FormScrollView({ ref, ...scrollProps }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const revealView = useCallback((view: View) => {
    // react-native-web has no `innerViewRef`; a browser scrolls to the focused field itself.
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.sm - viewport.height;
      // The top edge has priority when `view` is taller than the viewport.
      const offset = Math.min(top, Math.max(minOffset, viewport.offset));
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        {...scrollProps}
      />
    </RevealViewContext>
  );
}

/**
 * Returns props for a view that is scrolled into the viewport on focus, when its size changes and
 * when the keyboard has opened. iOS does not follow the focused input when KeyboardAvoidingView
 * shrinks the viewport, and neither platform reveals an error below the input.
 */
export function useFieldVisibility(isFocused: boolean): { ref: Ref<View>; onLayout: () => void } {
  const revealView = useContext(RevealViewContext);
  const ref = useRef<View>(null);
  const revealField = useCallback(() => {
    if (isFocused && ref.current) revealView?.(ref.current);
  }, [isFocused, revealView]);

  useEffect(() => {
    if (!isFocused) return;
    revealField();
    // On Android, KeyboardAvoidingView resizes in response to the same event.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      requestAnimationFrame(revealField),
    );
    return () => subscription.remove();
  }, [isFocused, revealField]);

  return { ref, onLayout: revealField };
}
