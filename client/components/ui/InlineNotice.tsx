import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './FlexLayout';
import { TextButton } from './TextButton';

const NOTICE_TONES = {
  info: { icon: 'information-outline', color: 'textMuted', fill: 'input', border: 'border' },
  warning: { icon: 'alert-outline', color: 'accentText', fill: 'surfaceAccent', border: 'accent' },
  error: { icon: 'alert-circle-outline', color: 'danger', fill: 'surface', border: 'danger' },
} satisfies Record<
  string,
  { icon: IconName; color: ColorName; fill: ColorName; border: ColorName }
>;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface InlineNoticeProps {
  message: string;
  /** An error is announced. */
  tone?: keyof typeof NOTICE_TONES;
  actions?: NoticeAction[];
}

export function InlineNotice({
  message,
  tone = 'info',
  actions = [],
}: InlineNoticeProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { icon, color, fill, border } = NOTICE_TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <Row style={[styles.notice, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {!isLargeText && <AppIcon name={icon} color={color} />}
      <Column grow gap="none">
        <AppText {...(isError && { role: 'alert', 'aria-live': 'assertive' })}>{message}</AppText>
        {actions.length > 0 && (
          <Row wrap gap="none" style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  actions: { columnGap: SPACING.xl, marginBottom: -SPACING.sm },
});
