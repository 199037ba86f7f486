import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { InlineNotice } from './InlineNotice';

interface PendingContentProps {
  state: { status: 'loading' } | { status: 'error'; retry: () => void };
}

/** The loading and error states of a screen that reads stored data. */
export function PendingContent({ state }: PendingContentProps): ReactNode {
  const colors = useColors();
  return state.status === 'loading' ? (
    // The native indicator ignores `aria-label`.
    <View accessible role="progressbar" aria-label="Loading" style={styles.indicator}>
      <ActivityIndicator aria-hidden size="large" color={colors.textMuted} />
    </View>
  ) : (
    <InlineNotice
      tone="error"
      message="Your workouts could not be read just now. Nothing has been changed."
      actions={[{ label: 'Try again', onPress: state.retry }]}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.xxl } });
