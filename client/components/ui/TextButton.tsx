import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';

import { AppText } from './AppText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface TextButtonProps extends Omit<TouchTargetProps, 'children'> {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** An underlined text action with a full-size touch target. */
export function TextButton({
  label,
  variant = 'bodyStrong',
  color,
  style,
  ...targetProps
}: TextButtonProps): ReactNode {
  return (
    <TouchTarget style={[styles.button, style]} {...targetProps}>
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
