import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';
import { useSetSnackbar, useSnackbarMessage, type SnackbarMessage } from '@/hooks/useSnackbar';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './FlexLayout';
import { TextButton } from './TextButton';
import { TouchTarget } from './TouchTarget';

function SnackbarContent({ text, action }: SnackbarMessage): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const setSnackbar = useSetSnackbar();
  if (!useIsFocused()) return null;
  return (
    <Row wrap gap="none" style={[styles.snackbar, { backgroundColor: colors.primary }]}>
      <AppText
        role="status"
        aria-live="polite"
        color="onPrimary"
        style={[styles.text, isLargeText && styles.fullWidthText]}
      >
        {text}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="onPrimary"
          onPress={() => {
            setSnackbar(null);
            action.onPress();
          }}
        />
      )}
      <TouchTarget
        aria-label="Dismiss message"
        style={styles.dismiss}
        onPress={() => setSnackbar(null)}
      >
        <AppIcon name="close" color="onPrimary" />
      </TouchTarget>
    </Row>
  );
}

/** Displays the current message on the focused screen, in the layout flow so that it covers nothing. */
export function Snackbar(): ReactNode {
  const message = useSnackbarMessage();
  return message && <SnackbarContent {...message} />;
}

const styles = StyleSheet.create({
  snackbar: {
    justifyContent: 'flex-end',
    margin: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  text: { flexGrow: 1, flexBasis: 0, paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  fullWidthText: { flexBasis: '100%' },
  dismiss: { alignItems: 'center' },
});
