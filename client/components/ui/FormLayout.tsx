import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode } from 'react';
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

/** A `ScreenLayout` that keeps the focused field, its error and the footer above the keyboard. */
export function FormLayout(layoutProps: ScreenLayoutProps): ReactNode {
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
}
