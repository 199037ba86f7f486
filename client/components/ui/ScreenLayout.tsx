import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { FormScrollView } from './FormScrollView';
import { GradientFill } from './GradientFill';
import { Snackbar } from './Snackbar';

interface ScreenLayoutProps {
  /** Pinned at the top; usually a `ScreenHeader`. */
  header: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer on its own surface. */
  isFooterRaised?: boolean;
  /** Set when `children` is a virtualized list, which takes `SCREEN_CONTENT_STYLE` itself. */
  hasOwnScrollView?: boolean;
  /** Set on a form, where an earlier action's Undo would be misread. */
  hidesSnackbar?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Owns the background, safe-area insets, margins and keyboard avoidance of every screen. */
export function ScreenLayout({
  header,
  footer,
  isFooterRaised,
  hasOwnScrollView,
  hidesSnackbar,
  scrollRef,
  children,
}: ScreenLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // An iOS sheet starts below the top of the window. That offset replaces the status bar inset, and
  // KeyboardAvoidingView needs it because it measures itself relative to its parent.
  const canBeSheet = Platform.OS === 'ios' && !hasTabBar;
  const [sheetOffset, setSheetOffset] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const raisedStyle = {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };

  return (
    <View
      role="main"
      style={[
        styles.fill,
        {
          paddingTop: Math.max(0, insets.top - sheetOffset),
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.backgroundEnd,
        },
      ]}
      onLayout={
        canBeSheet
          ? (event) => setSheetOffset(windowHeight - event.nativeEvent.layout.height)
          : undefined
      }
    >
      <GradientFill variant="screen" />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so that padding need not stay above it.
        keyboardVerticalOffset={sheetOffset - bottomInset}
        style={styles.fill}
      >
        <View style={[styles.column, styles.header]}>{header}</View>
        {hasOwnScrollView ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <FormScrollView
            testID="screen-content"
            ref={scrollRef}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
          >
            {children}
          </FormScrollView>
        )}
        {!hidesSnackbar && <Snackbar />}
        <View style={[isFooterRaised && raisedStyle, { paddingBottom: bottomInset }]}>
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});

export const SCREEN_CONTENT_STYLE = [styles.column, styles.content];
