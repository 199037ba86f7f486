import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/spacing';

export interface ScrollComponentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

interface ScreenScrollOptions {
  ScrollComponent?: ComponentType<ScrollComponentProps>;
  /** The height of the tallest message that the screen has displayed. */
  snackbarHeight: number;
}

export const ScreenScrollContext = createContext<ScreenScrollOptions>({ snackbarHeight: 0 });

/**
 * The scroll view of a `ScreenLayout`. Its padding lets the last control scroll clear of a message,
 * and outlasts the message: removing it would shift content that is scrolled to its end.
 */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollComponentProps): ReactNode {
  const { ScrollComponent = ScrollView, snackbarHeight } = useContext(ScreenScrollContext);
  return (
    <ScrollComponent
      testID="screen-content"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        contentContainerStyle,
        { paddingBottom: SPACING.lg + snackbarHeight },
      ]}
      {...scrollProps}
    />
  );
}

/** The `renderScrollComponent` of a virtualized list in a screen with `hasOwnScrollView`. */
export function renderScreenScrollView(
  scrollProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <ScreenScrollView {...scrollProps} />;
}
