import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { SPACING } from '@/constants/spacing';
import type { TextVariant } from '@/constants/typography';
import { MAX_INPUT_LENGTH } from '@/domain/input/limits';
import type { InputReading } from '@/domain/input/numberText';
import { useAppearance } from '@/hooks/useAppearance';
import { getFontSize } from '@/hooks/useTextStyle';

import { ChoiceChip } from './ChoiceChip';
import { Row } from './FlexLayout';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** No number pad has a colon or a space. These layouts display digits and offer punctuation. */
export const PUNCTUATION_KEYBOARD =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

/** In descending size. */
const NUMBER_VARIANTS = ['monoLarge', 'monoValue', 'mono', 'monoSmall'] as const;
/** The advance width of IBM Plex Mono, in em. */
const CHARACTER_WIDTH_EM = 0.6;
/** Text with its own unit or in clock notation, which the field's unit would contradict. */
const SELF_DESCRIBING_TEXT = /[a-z:]/i;

interface Stepper {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
}

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'leading' | 'trailing' | 'errorActions'
> {
  /** Adds minus and plus buttons. */
  stepper?: Stepper;
  /** The meanings of ambiguous text. They are offered as buttons while `error` is displayed. */
  readings?: readonly InputReading[];
}

/** Holds the raw text; the caller parses it with `domain/input/inputParsers`. */
export function NumberField({
  stepper,
  readings = [],
  unit,
  hint,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { value = '', onChangeText, onEditingEnd } = fieldProps;
  const { fontScale } = useAppearance();
  const [inputWidth, setInputWidth] = useState(Infinity);
  const getTextWidth = (variant: TextVariant): number =>
    value.length * CHARACTER_WIDTH_EM * getFontSize(variant, fontScale);
  const fittingVariant = NUMBER_VARIANTS.find(
    (variant) => getTextWidth(variant) <= inputWidth - 2 * SPACING.md - SPACING.xs,
  );

  const applyStep = useLatestCallback((direction: -1 | 1) => {
    stepper?.onStep(direction);
    // A step leaves invalid text unchanged, so its error must explain why.
    onEditingEnd?.();
  });
  const { decreaseLabel, increaseLabel } = stepper ?? {};

  return (
    <TextField
      variant={fittingVariant ?? 'monoSmall'}
      keyboardType="decimal-pad"
      selectTextOnFocus
      maxLength={MAX_INPUT_LENGTH}
      unit={SELF_DESCRIBING_TEXT.test(value) ? undefined : unit}
      isUnitBelow={getTextWidth('monoLarge') > inputWidth / 2 - SPACING.md}
      leading={
        decreaseLabel && (
          <IconButton isOutlined icon="minus" label={decreaseLabel} onPress={() => applyStep(-1)} />
        )
      }
      trailing={
        increaseLabel && (
          <IconButton isOutlined icon="plus" label={increaseLabel} onPress={() => applyStep(1)} />
        )
      }
      // A field on a hidden screen has a width of 0.
      onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width || Infinity)}
      hint={fittingVariant ? hint : `You typed “${value}”`}
      errorActions={
        readings.length > 0 && (
          <Row wrap>
            {readings.map(({ label, text }) => (
              <ChoiceChip key={text} grow label={label} onPress={() => onChangeText?.(text)} />
            ))}
          </Row>
        )
      }
      {...fieldProps}
    />
  );
}
