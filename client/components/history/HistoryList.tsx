import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ScrollViewProps, type ViewToken } from 'react-native';

import { PendingContent } from '@/components/ui/PendingContent';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/ScreenLayout';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/constants/spacing';
import type { HistoryWeek } from '@/domain/week/history';
import type { TrendRange } from '@/domain/week/trend';
import { useToday } from '@/store/selectors';
import { INITIAL_WEEK_COUNT, useHistory } from '@/store/useHistory';
import { useTrend } from '@/store/useTrend';

import { EmptyHistory } from './EmptyHistory';
import { HistoryRow } from './HistoryRow';
import { TrendCard } from './TrendCard';
import { UntrackedRun } from './UntrackedRun';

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
    <ScreenScrollView
      {...props}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

export function HistoryList(): ReactNode {
  const today = useToday();
  const { history, queryState, setLastVisibleIndex } = useHistory();
  const [range, setRange] = useState<TrendRange>('3-months');
  const { trend, queryState: trendState } = useTrend(range);
  const listRef = useRef<FlatList<HistoryWeek>>(null);
  useScrollToTop(listRef);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const lastItem = viewableItems.at(-1);
      if (lastItem) setLastVisibleIndex(lastItem.index ?? 0);
    },
    [setLastVisibleIndex],
  );
  const failedState = [queryState, trendState].find((state) => state.status === 'error');
  // The rows wait for the chart, which would otherwise move them as they are tapped.
  const weeks = trend || failedState ? history?.weeks : undefined;
  const isComplete = weeks !== undefined && weeks.length === history?.weekStartDates.length;

  return (
    <>
      {failedState && (
        <View style={SCREEN_CONTENT_STYLE}>
          <PendingContent state={failedState} />
        </View>
      )}
      <FlatList
        ref={listRef}
        testID="history-list"
        data={weeks}
        keyExtractor={(week) => week.weekStartDate}
        renderItem={({ item }) => (
          <>
            <HistoryRow week={item} today={today} />
            {item.precedingUntrackedCount > 0 && <UntrackedRun followingWeek={item} />}
          </>
        )}
        renderScrollComponent={renderScrollView}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          trend && weeks?.length ? (
            <>
              <TrendCard trend={trend} range={range} onRangeChange={setRange} />
              <RowSeparator />
            </>
          ) : null
        }
        ListEmptyComponent={isComplete && !failedState ? EmptyHistory : null}
        ListFooterComponent={
          isComplete || failedState ? null : <PendingContent state={{ status: 'loading' }} />
        }
        initialNumToRender={INITIAL_WEEK_COUNT}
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
