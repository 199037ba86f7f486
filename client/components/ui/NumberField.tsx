import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Stepper {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
}

export interface NumberFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  /** Adds minus and plus buttons. */
  stepper?: Stepper;
}

/** Holds the raw text; the caller parses it with `domain/inputParsers`. */
export function NumberField({ stepper, ...fieldProps }: NumberFieldProps): ReactNode {
  return (
    <TextField
      variant="monoLarge"
      keyboardType="decimal-pad"
      selectTextOnFocus
      leading={
        stepper && (
          <IconButton
            isOutlined
            icon="minus"
            label={stepper.decreaseLabel}
            onPress={() => stepper.onStep(-1)}
          />
        )
      }
      trailing={
        stepper && (
          <IconButton
            isOutlined
            icon="plus"
            label={stepper.increaseLabel}
            onPress={() => stepper.onStep(1)}
          />
        )
      }
      {...fieldProps}
    />
  );
}
