import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { KeyboardScope } from './KeyboardScope';
import { SectionCard } from './SectionCard';

interface DialogFrameProps {
  title: string;
  /** Called for the Android back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Open while mounted. Mount it inside the screen that it covers: iOS presents it from the nearest
 * view controller. It has no animation, because UIKit ignores a dismissal of that screen while the
 * dialog's own transition is running.
 */
export function DialogFrame({ title, onDismiss, children }: DialogFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardScope>
        <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
          <FormScrollView
            footerHeight={BUTTON_HEIGHT + SPACING.md}
            contentContainerStyle={[styles.content, insetStyle]}
          >
            <SectionCard gap="md" style={styles.card} onAccessibilityEscape={onDismiss}>
              <AppText variant="heading" headingLevel={2}>
                {title}
              </AppText>
              {children}
            </SectionCard>
          </FormScrollView>
        </View>
      </KeyboardScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  card: { width: '100%', maxWidth: 358 },
});
