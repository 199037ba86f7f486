import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, memo, useContext, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { KeyboardScope } from './KeyboardScope';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import type { ScrollComponentProps } from './ScreenScrollView';

interface FooterMetrics {
  footerHeight: number;
  setFooterHeight?: (height: number) => void;
  /** The height below the footer's controls, which the keyboard covers. */
  bottomInset: number;
}

const FooterMetricsContext = createContext<FooterMetrics>({ footerHeight: 0, bottomInset: 0 });

function FormContent(scrollProps: ScrollComponentProps): ReactNode {
  const { footerHeight, bottomInset } = useContext(FooterMetricsContext);
  return <FormScrollView footerHeight={footerHeight} bottomInset={bottomInset} {...scrollProps} />;
}

function FormFooter({ style, children }: ViewProps): ReactNode {
  const { setFooterHeight, bottomInset } = useContext(FooterMetricsContext);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={style}>
      <View onLayout={({ nativeEvent }) => setFooterHeight?.(nativeEvent.layout.height)}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const KeyboardLayout = memo(function KeyboardLayout(layoutProps: ScreenLayoutProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return (
    <KeyboardScope>
      <FooterMetricsContext value={{ footerHeight, setFooterHeight, bottomInset }}>
        <ScreenLayout ScrollComponent={FormContent} FooterComponent={FormFooter} {...layoutProps} />
      </FooterMetricsContext>
    </KeyboardScope>
  );
});

type Slots = Pick<ScreenLayoutProps, 'footer' | 'children'>;

const SlotsContext = createContext<Slots>({ children: null });

function Slot({ name }: { name: keyof Slots }): ReactNode {
  return useContext(SlotsContext)[name];
}

const CONTENT_SLOT = <Slot name="children" />;
const FOOTER_SLOT = <Slot name="footer" />;

/**
 * A `ScreenLayout` that keeps the focused field, its error and the footer above the keyboard. Its
 * content passes through a context, so that a keystroke renders none of the keyboard components.
 */
export function FormLayout({ footer, children, ...layoutProps }: ScreenLayoutProps): ReactNode {
  return (
    <SlotsContext value={{ footer, children }}>
      <KeyboardLayout {...layoutProps} footer={footer && FOOTER_SLOT}>
        {CONTENT_SLOT}
      </KeyboardLayout>
    </SlotsContext>
  );
}
