import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/spacing';
import type { FormFieldName } from '@/domain/workout/workoutForm';
import { useAppearance } from '@/hooks/useAppearance';

type FocusTarget = FormFieldName | 'detailsToggle';
type FieldElement = TextInput | View;
export type RegisterField = (field: FocusTarget, element: FieldElement | null) => void;

interface FieldFocus {
  scrollRef: RefObject<ScrollView | null>;
  /** Attach to a view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  registerField: RegisterField;
  /** Takes effect after the next render, which may mount the field. */
  focusField: (field: FocusTarget) => void;
}

/** Moves to a field on request, and keeps the focused one in view when `visibleHeight` changes. */
export function useFieldFocus(visibleHeight: number): FieldFocus {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const elementsRef = useRef<Partial<Record<FocusTarget, FieldElement | null>>>({});
  const [focusRequest, setFocusRequest] = useState<{ field: FocusTarget }>();
  const labelHeight = SPACING.xxl * useAppearance().fontScale;
  const isMotionReduced = useReducedMotion();

  const scrollToElement = useEffectEvent(
    (element: FieldElement | null | undefined, animated = false) => {
      if (!contentRef.current) return;
      element?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - labelHeight), animated }),
      );
    },
  );

  useEffect(() => {
    const element = focusRequest && elementsRef.current[focusRequest.field];
    element?.focus();
    // The keyboard's resize would interrupt an animated scroll to a text field.
    scrollToElement(element, focusRequest?.field === 'detailsToggle' && !isMotionReduced);
  }, [focusRequest, isMotionReduced]);

  useEffect(() => {
    const elements = Object.values(elementsRef.current);
    scrollToElement(
      elements.find((element) => element && 'isFocused' in element && element.isFocused()),
    );
  }, [visibleHeight]);

  const registerField = useCallback<RegisterField>((field, element) => {
    elementsRef.current[field] = element;
  }, []);

  return {
    scrollRef,
    contentRef,
    registerField,
    focusField: (field) => setFocusRequest({ field }),
  };
}
