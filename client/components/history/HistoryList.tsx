import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewToken,
} from 'react-native';

import { PendingContent } from '@/components/ui/PendingContent';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/ScreenLayout';
import { SPACING } from '@/constants/spacing';
import type { WeekSummary } from '@/domain/week/weekSummary';
import { useToday } from '@/store/selectors';
import { useHistory } from '@/store/useHistory';

import { EmptyHistory } from './EmptyHistory';
import { HistoryRow, MIN_ROW_HEIGHT } from './HistoryRow';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/**
 * Drops a scroll event that arrives after the screen is hidden. react-native-web gives it offset 0,
 * so the list would render its first rows and be blank at the real offset.
 */
function renderScrollView({ onScroll, ...props }: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

export function HistoryList({ currentWeekStartDate }: { currentWeekStartDate: string }): ReactNode {
  const today = useToday();
  // With the footer, these rows overflow the list by over one row, so scrolling reaches the next page.
  const initialWeekCount = Math.floor(useWindowDimensions().height / MIN_ROW_HEIGHT);
  const { history, queryState, setFirstVisibleIndex } = useHistory(
    currentWeekStartDate,
    initialWeekCount,
  );
  const listRef = useRef<FlatList<WeekSummary>>(null);
  useScrollToTop(listRef);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems: [firstItem] }: { viewableItems: ViewToken[] }) => {
      if (firstItem) setFirstVisibleIndex(firstItem.index ?? 0);
    },
    [setFirstVisibleIndex],
  );
  const isComplete = history !== null && history.weeks.length === history.trackedWeekCount;
  const hasFailed = queryState.status === 'error';

  return (
    <>
      {hasFailed && (
        <View style={SCREEN_CONTENT_STYLE}>
          <PendingContent state={queryState} />
        </View>
      )}
      <FlatList
        ref={listRef}
        testID="history-list"
        data={history?.weeks}
        keyExtractor={(week) => week.weekStartDate}
        renderItem={({ item }) => <HistoryRow week={item} today={today} />}
        renderScrollComponent={renderScrollView}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={isComplete && !hasFailed ? EmptyHistory : null}
        ListFooterComponent={
          isComplete || hasFailed ? null : <PendingContent state={{ status: 'loading' }} />
        }
        initialNumToRender={initialWeekCount}
        windowSize={RENDER_WINDOW_SIZE}
        onViewableItemsChanged={handleViewableItemsChanged}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // FlatList does not count a container gap when it sizes the spacers that replace unmounted rows.
  content: { gap: SPACING.none },
  separator: { height: SPACING.md },
});
