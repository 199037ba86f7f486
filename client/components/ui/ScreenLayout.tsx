import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type ScrollView, type ViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { GradientFill } from './GradientFill';
import {
  ScreenScrollContext,
  ScreenScrollView,
  type ScrollComponentProps,
} from './ScreenScrollView';
import { Snackbar } from './Snackbar';

export interface ScreenLayoutProps {
  /** Pinned at the top; usually a `ScreenHeader`. */
  header: ReactNode;
  /** Pinned at the bottom. A `FormLayout` keeps it above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer on its own surface. */
  isFooterRaised?: boolean;
  /**
   * Set when `children` is a virtualized list, which takes `SCREEN_CONTENT_STYLE` and
   * `renderScreenScrollView` itself.
   */
  hasOwnScrollView?: boolean;
  /** Set on a form, where an earlier action's Undo would be misread. */
  hidesSnackbar?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** `FormLayout` passes components that follow the keyboard. */
interface ScreenLayoutComponents {
  ScrollComponent?: ComponentType<ScrollComponentProps>;
  FooterComponent?: ComponentType<ViewProps>;
}

/** Owns the background, safe-area insets and margins. A screen with a field uses `FormLayout`. */
export function ScreenLayout({
  header,
  footer,
  isFooterRaised,
  hasOwnScrollView,
  hidesSnackbar,
  scrollRef,
  ScrollComponent,
  FooterComponent = View,
  children,
}: ScreenLayoutProps & ScreenLayoutComponents): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  // An iOS sheet starts below the top of the window. That offset replaces the status bar inset.
  const canBeSheet = Platform.OS === 'ios' && !hasTabBar;
  const [sheetOffset, setSheetOffset] = useState(0);
  const [snackbarHeight, setSnackbarHeight] = useState(0);
  const footerStyle = isFooterRaised
    ? { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface }
    : { backgroundColor: colors.backgroundEnd };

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
      <View style={[styles.column, styles.header]}>{header}</View>
      <View style={styles.fill}>
        <ScreenScrollContext value={{ ScrollComponent, snackbarHeight }}>
          {hasOwnScrollView ? (
            children
          ) : (
            <ScreenScrollView ref={scrollRef} contentContainerStyle={SCREEN_CONTENT_STYLE}>
              {children}
            </ScreenScrollView>
          )}
        </ScreenScrollContext>
        {!hidesSnackbar && (
          <Snackbar
            onHeightChange={(height) =>
              setSnackbarHeight((maxHeight) => Math.max(maxHeight, height))
            }
          />
        )}
      </View>
      <FooterComponent style={[footerStyle, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </FooterComponent>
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
