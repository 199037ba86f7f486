import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type SpacingName } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Row } from './FlexLayout';
import { GradientFill } from './GradientFill';

interface SectionCardProps extends ViewProps {
  title?: string;
  /** Displayed opposite the title. */
  accessory?: ReactNode;
  /** Marks the one card on a screen that is about "now". */
  isTinted?: boolean;
  gap?: SpacingName;
}

export function SectionCard({
  title,
  accessory,
  isTinted,
  gap = 'sm',
  style,
  children,
  ...viewProps
}: SectionCardProps): ReactNode {
  const { surface, border, shadow } = useColors();
  const themeStyle = {
    gap: SPACING[gap],
    backgroundColor: surface,
    borderColor: border,
    boxShadow: `0 4px 10px ${shadow}`,
  };
  const heading = title !== undefined && (
    <AppText variant="overline" color="textMuted" headingLevel={2}>
      {title}
    </AppText>
  );
  return (
    <View style={[styles.card, themeStyle, style]} {...viewProps}>
      <GradientFill variant={isTinted ? 'tintedCard' : 'card'} />
      {accessory ? (
        <Row wrap spaceBetween>
          {heading}
          {accessory}
        </Row>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg - 1, borderRadius: RADIUS.card, borderWidth: 1 },
});
