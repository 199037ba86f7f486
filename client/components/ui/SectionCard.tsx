import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type SpacingName } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Row } from './FlexLayout';

interface SectionCardProps extends ViewProps {
  title?: string;
  /** Displayed opposite the title. */
  accessory?: ReactNode;
  /** Marks the one card on a screen that is about "now". */
  isTinted?: boolean;
  gap?: SpacingName;
}

const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function SectionCard({
  title,
  accessory,
  isTinted,
  gap = 'sm',
  style,
  children,
  ...viewProps
}: SectionCardProps): ReactNode {
  const { surface, surfaceEnd, surfaceAccent, border, shadow } = useColors();
  const themeStyle = {
    gap: SPACING[gap],
    backgroundColor: surface,
    borderColor: border,
    boxShadow: `0 4px 10px ${shadow}`,
  };
  return (
    <View style={[styles.card, themeStyle, style]} {...viewProps}>
      <LinearGradient
        colors={isTinted ? [surfaceAccent, surface, surfaceEnd] : [surface, surfaceEnd]}
        style={styles.fill}
        {...(isTinted && DIAGONAL_GRADIENT)}
      />
      {title !== undefined && (
        <Row wrap spaceBetween>
          <AppText variant="overline" color="textMuted" headingLevel={2}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg - 1, borderRadius: RADIUS.card, borderWidth: 1 },
  fill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.card - 1,
    pointerEvents: 'none',
  },
});
