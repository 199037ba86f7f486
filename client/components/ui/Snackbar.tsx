import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';
import { useSetSnackbar, useSnackbarMessage, type SnackbarMessage } from '@/hooks/useSnackbar';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './FlexLayout';
import { TextButton } from './TextButton';
import { TouchTarget } from './TouchTarget';

/** True for a short period after a message has timed out. */
export const SnackbarTimeoutContext = createContext(false);

function SnackbarContent({ text, action }: SnackbarMessage): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const setSnackbar = useSetSnackbar();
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

interface SnackbarProps {
  onHeightChange: (height: number) => void;
}

/** Without a message, an empty view of the same size keeps late taps from the controls below. */
function SnackbarOverlay({ onHeightChange }: SnackbarProps): ReactNode {
  const message = useSnackbarMessage();
  const colors = useColors();
  const [height, setHeight] = useState(0);
  if (!useIsFocused()) return null;
  return (
    <View
      collapsable={false}
      style={[styles.overlay, message ? { backgroundColor: colors.backgroundEnd } : { height }]}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        onHeightChange(nativeEvent.layout.height);
      }}
    >
      {message && <SnackbarContent {...message} />}
    </View>
  );
}

/** Displays the current message over the focused screen's content, so that it moves no control. */
export function Snackbar(props: SnackbarProps): ReactNode {
  const message = useSnackbarMessage();
  const hasTimedOut = useContext(SnackbarTimeoutContext);
  return (message !== null || hasTimedOut) && <SnackbarOverlay {...props} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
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
