import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import type { TextVariant } from '@/constants/typography';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';
import { useTextStyle } from '@/hooks/useTextStyle';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column, Row } from './FlexLayout';
import { registerTap } from './tapGuard';

/** Receives the height of the error and buttons below the focused field. */
export const FeedbackHeightContext = createContext<((height: number) => void) | null>(null);

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The visible label and the accessible name. */
  label: string;
  /** For a field whose card title or unit already labels it visually. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Displayed inside the field, or below it with large text. */
  unit?: string;
  /** Set when the text needs the full width of the field. */
  isUnitBelow?: boolean;
  variant?: TextVariant;
  /** Controls on each side of the field. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Displayed below the error. */
  errorActions?: ReactNode;
  /** Called when the text is complete, so that its error can be displayed. */
  onEditingEnd?: () => void;
}

export function TextField({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  unit,
  isUnitBelow,
  errorActions,
  variant = 'body',
  leading,
  trailing,
  selectTextOnFocus,
  onFocus,
  onBlur,
  onEditingEnd,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize, color } = StyleSheet.flatten(useTextStyle(variant, 'text'));
  const isUnitInside = !useIsLargeText() && !isUnitBelow && unit !== undefined;
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const [feedbackHeight, setFeedbackHeight] = useState(0);
  const reportFeedbackHeight = useContext(FeedbackHeightContext);
  useEffect(() => {
    if (isFocused) reportFeedbackHeight?.(error ? feedbackHeight : 0);
  }, [isFocused, error, feedbackHeight, reportFeedbackHeight]);
  const borderColor = error ? colors.danger : isFocused ? colors.text : colors.outline;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="bodyStrong">
          {label}
        </AppText>
      )}
      <Row>
        {leading}
        {/* The keyboard can move the footer under the second tap on a field. */}
        <View style={styles.frame} onTouchEnd={(event) => registerTap(event)}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? unit}
            allowFontScaling={false}
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            // Android selects the text again at the next layout, which can follow a keystroke.
            selectTextOnFocus={selectTextOnFocus && !(Platform.OS === 'android' && isFocused)}
            placeholderTextColor={colors.textMuted}
            style={[
              styles.input,
              isUnitInside && styles.inputWithUnit,
              { fontFamily, fontSize, color, borderColor, backgroundColor: colors.input },
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              // iOS applies `selectTextOnFocus` only in `focus()`, which a tap can bypass.
              if (selectTextOnFocus && Platform.OS === 'ios') {
                inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
              }
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
              onEditingEnd?.();
            }}
            {...inputProps}
          />
          {isUnitInside && (
            <View aria-hidden style={styles.unit}>
              <AppText variant="caption" color="textMuted">
                {unit}
              </AppText>
            </View>
          )}
        </View>
        {trailing}
      </Row>
      {unit !== undefined && !isUnitInside && (
        <AppText aria-hidden variant="caption" color="textMuted" align="center">
          {unit}
        </AppText>
      )}
      {error ? (
        <Column
          gap="xs"
          onLayout={({ nativeEvent }) => setFeedbackHeight(nativeEvent.layout.height)}
        >
          <FieldError message={error} />
          {errorActions}
        </Column>
      ) : null}
      {hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

// The unit overlays the input's padding, so the whole field is one touch target.
const styles = StyleSheet.create({
  frame: { flex: 1 },
  input: {
    width: '100%',
    minHeight: 52,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  // On Android, a drag that starts on a right-aligned input does not scroll the form.
  inputWithUnit: Platform.select({
    android: { paddingRight: '50%' },
    default: { paddingLeft: SPACING.xs, paddingRight: '50%', textAlign: 'right' },
  }),
  unit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    right: 0,
    paddingLeft: SPACING.sm,
    justifyContent: 'center',
    pointerEvents: 'none',
    ...Platform.select({
      android: { alignItems: 'flex-end', paddingLeft: 0, paddingRight: SPACING.sm },
    }),
  },
});
