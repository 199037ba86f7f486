import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { KeyboardScope } from './KeyboardScope';
import { SectionCard } from './SectionCard';

interface DialogFrameProps {
  title: string;
  /** Keeps the focused field and the button below it above the keyboard. */
  hasTextField?: boolean;
  /** Called for the Android back button, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

function DialogFormScrollView(scrollProps: ScrollViewProps): ReactNode {
  return (
    <KeyboardScope>
      <FormScrollView footerHeight={BUTTON_HEIGHT + SPACING.md} {...scrollProps} />
    </KeyboardScope>
  );
}

/**
 * Open while mounted. Mount it inside the screen that it covers: iOS presents it from the nearest
 * view controller. It has no animation, because UIKit ignores a dismissal of that screen while the
 * dialog's own transition is running.
 */
export function DialogFrame({
  title,
  hasTextField,
  onDismiss,
  children,
}: DialogFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  const ScrollComponent = hasTextField ? DialogFormScrollView : ScrollView;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <ScrollComponent
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, insetStyle]}
        >
          <SectionCard gap="md" style={styles.card} onAccessibilityEscape={onDismiss}>
            <AppText variant="heading" headingLevel={2}>
              {title}
            </AppText>
            {children}
          </SectionCard>
        </ScrollComponent>
      </View>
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
