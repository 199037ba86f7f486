import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

/** Depends on no store, navigator or safe-area provider, since any of them can be the cause. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: useColors().backgroundStart }}
      contentContainerStyle={styles.content}
    >
      <AppText variant="title" headingLevel={1}>
        Something went wrong
      </AppText>
      <AppText>
        Briskweek could not show this screen. The workouts you saved are still on this phone.
      </AppText>
      <ActionButton label="Restart Briskweek" onPress={onRestart} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
});
