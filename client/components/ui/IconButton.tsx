import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface IconButtonProps extends Omit<TouchTargetProps, 'children' | 'style'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  isOutlined,
  ...targetProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <TouchTarget
      aria-label={label}
      isRepeatable={icon === 'minus' || icon === 'plus'}
      style={[
        styles.button,
        isOutlined && styles.outlined,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
      {...targetProps}
    >
      <AppIcon name={icon} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  outlined: { width: 52, height: 52, borderWidth: 1 },
});
