import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './FlexLayout';
import { IconBadge } from './IconBadge';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

export interface ListRowProps extends Omit<TouchTargetProps, 'children' | 'onPress' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  /** Displayed at the end of the row, or below the text with large text. */
  value?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailingIcon?: IconName | null;
  /** Displayed below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  value,
  onPress,
  trailingIcon = onPress ? 'chevron-right' : null,
  children,
  ...targetProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const trailingElement = trailingIcon && <AppIcon name={trailingIcon} color="textMuted" />;
  const content = (
    <>
      {icon && !isLargeText && <IconBadge name={icon} color={color} />}
      <Column grow style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
        {isLargeText && value}
      </Column>
      {value && !isLargeText ? (
        <Row gap="xs">
          {value}
          {trailingElement}
        </Row>
      ) : (
        trailingElement
      )}
    </>
  );
  return onPress ? (
    <TouchTarget style={styles.row} onPress={onPress} {...targetProps}>
      {content}
    </TouchTarget>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
  text: { gap: SPACING.xs / 2 },
});
