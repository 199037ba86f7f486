import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { useAppearance } from './useAppearance';

type FieldElement = TextInput | View;
type FieldErrors<Field extends string> = Partial<Record<Field, string>>;
/** React Native's type declarations omit this method. */
type MeasurableScrollView = ScrollView & { getInnerViewRef: () => View | null };

/** Referentially stable, so that a keystroke renders only its own field. */
export interface FieldController<Field extends string> {
  /** Also takes a view, for a control that is not a text field. */
  registerField: (field: Field, element: FieldElement | null) => void;
  setErrorVisible: (field: Field, isVisible: boolean) => void;
  /** Focuses the field and scrolls to it after the next render, which may mount it. */
  focusField: (field: Field) => void;
}

export interface FormFields<Field extends string> {
  /** Pass it to `FormLayout`. */
  scrollRef: RefObject<ScrollView | null>;
  visibleErrors: FieldErrors<Field>;
  controller: FieldController<Field>;
  /** Closes the keyboard and returns true, or reveals every error and focuses the first. */
  validateForm: () => boolean;
}

interface FormFieldsOptions {
  /** Set when the initial values are the user's own, as in a restored draft. */
  showsInitialErrors?: boolean;
}

/**
 * The error and focus handling of every form. An error is hidden from a keystroke until its field
 * is left or the form is submitted. `fields` is in screen order.
 */
export function useFormFields<Field extends string>(
  fields: readonly Field[],
  errors: FieldErrors<NoInfer<Field>>,
  { showsInitialErrors }: FormFieldsOptions = {},
): FormFields<Field> {
  const scrollRef = useRef<ScrollView>(null);
  const [elements] = useState(() => new Map<Field, FieldElement | null>());
  const [hiddenFields, setHiddenFields] = useState(showsInitialErrors ? [] : fields);
  // Each request is a new object, so that the same field can be focused again.
  const [focusRequest, setFocusRequest] = useState<{ field: Field }>();
  const labelHeight = SPACING.xxl * useAppearance().fontScale;

  const [controller] = useState<FieldController<Field>>(() => ({
    registerField: (field, element) => void elements.set(field, element),
    setErrorVisible: (field, isVisible) =>
      setHiddenFields((current) => {
        if (current.includes(field) !== isVisible) return current;
        return isVisible ? current.filter((item) => item !== field) : [...current, field];
      }),
    focusField: (field) => setFocusRequest({ field }),
  }));

  const applyFocus = useEffectEvent((field: Field) => {
    const element = elements.get(field);
    element?.focus();
    const scrollView = scrollRef.current as MeasurableScrollView | null;
    const content = scrollView?.getInnerViewRef();
    if (!content) return;
    // The keyboard's own scrolling would interrupt an animation.
    element?.measureLayout(content, (_left, top) =>
      scrollView?.scrollTo({ y: Math.max(0, top - labelHeight), animated: false }),
    );
  });

  useEffect(() => {
    if (focusRequest) applyFocus(focusRequest.field);
  }, [focusRequest]);

  function validateForm(): boolean {
    const invalidField = fields.find((field) => errors[field]);
    if (invalidField === undefined) {
      Keyboard.dismiss();
      return true;
    }
    setHiddenFields([]);
    controller.focusField(invalidField);
    return false;
  }

  const visibleErrors = { ...errors };
  for (const field of hiddenFields) delete visibleErrors[field];
  return { scrollRef, visibleErrors, controller, validateForm };
}

interface FieldBinding {
  ref: (input: TextInput | null) => void;
  onChangeText: (text: string) => void;
  onEditingEnd: () => void;
}

/** Returns the props that connect a `TextField` or a `NumberField` to its form. */
export function bindField<Field extends string>(
  controller: FieldController<Field>,
  field: NoInfer<Field>,
  onChangeText: (text: string) => void,
): FieldBinding {
  return {
    ref: (input) => controller.registerField(field, input),
    onChangeText(text) {
      controller.setErrorVisible(field, false);
      onChangeText(text);
    },
    onEditingEnd: () => controller.setErrorVisible(field, true),
  };
}
