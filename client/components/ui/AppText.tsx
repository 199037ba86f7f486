import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { useTextStyle } from '@/hooks/useTextStyle';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const textStyle = useTextStyle(variant, color);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, textStyle, align && styles[align], style]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
