import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, SectionList, StyleSheet, View } from 'react-native';

import { moveAccessibilityFocus } from '@/components/ui/accessibilityFocus';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/ScreenLayout';
import { renderScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SPACING } from '@/constants/spacing';
import {
  ACTIVITIES,
  getActivity,
  OTHER_KEY,
  WALKING_KEY,
  type Activity,
} from '@/domain/activity/activities';
import { searchActivities } from '@/domain/activity/activitySearch';
import { MAX_INPUT_LENGTH } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useAppearance';

import { ActivityRow, type ActivityRowOptions } from './ActivityRow';

interface ActivityListProps extends ActivityRowOptions {
  selectedKey?: string;
  /** Displayed above the search field. */
  introduction?: ReactNode;
}

interface ActivitySection {
  category?: string;
  data: readonly Activity[];
}

interface ListContent {
  sections: ActivitySection[];
  status: string;
  isTruncated?: boolean;
}

/** The number of rows that fit above a phone's keyboard. */
const BEST_RESULT_COUNT = 5;
/** One screenful. */
const INITIAL_ROW_COUNT = 14;
/** In screen heights. The default mounts all rows, which the first keystroke must then remove. */
const SEARCH_WINDOW_SIZE = 2;

const CATEGORY_SECTIONS = [...new Set(ACTIVITIES.map(({ category }) => category))].map(
  (category) => ({
    category,
    data: ACTIVITIES.filter((activity) => activity.category === category),
  }),
);

function getListContent(query: string, isExpanded: boolean): ListContent {
  if (query === '') {
    return { sections: CATEGORY_SECTIONS, status: formatCount(ACTIVITIES.length, 'result') };
  }
  const matches = searchActivities(query);
  if (matches.length === 0) {
    return {
      sections: [{ data: [getActivity(OTHER_KEY)] }],
      status: 'Nothing matches that. Try another word, or use Other.',
    };
  }
  const bestMatches = matches.filter(
    ({ key }, index) => index < BEST_RESULT_COUNT || key === OTHER_KEY,
  );
  // The button would take the height of a single hidden row.
  if (!isExpanded && matches.length > bestMatches.length + 1) {
    return {
      sections: [{ data: bestMatches }],
      status: `Best ${bestMatches.length} of ${matches.length} results`,
      isTruncated: true,
    };
  }
  return { sections: [{ data: matches }], status: formatCount(matches.length, 'result') };
}

/** Keyed by index, a search updates the mounted rows instead of replacing them. */
function getRowKey(_activity: Activity, index: number): string {
  return String(index);
}

/** Waits one frame, because a native view is mounted after its ref is set. */
function focusRow(row: View | null): void {
  if (row) requestAnimationFrame(() => moveAccessibilityFocus(row));
}

function renderSectionHeader({ section }: { section: ActivitySection }): ReactElement | null {
  return section.category === undefined ? null : (
    <AppText variant="overline" color="textMuted" headingLevel={2} style={styles.heading}>
      {section.category}
    </AppText>
  );
}

/**
 * A card with the search field and the activities: by category, or ranked during a search. Its
 * screen is a `FormLayout` with `hasOwnScrollView`.
 */
export function ActivityList({
  selectedKey,
  introduction,
  onSelect,
  Details,
}: ActivityListProps): ReactNode {
  const colors = useColors();
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const { sections, status, isTruncated } = getListContent(query.trim(), isExpanded);
  useAnnouncement(query === '' ? null : status);

  function handleSearchFocus(): void {
    setIsSearchFocused(true);
    // The first search builds the index, which would otherwise delay a keystroke.
    searchActivities(WALKING_KEY);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    setIsExpanded(false);
  }

  function showAllResults(): void {
    Keyboard.dismiss();
    setIsExpanded(true);
  }

  return (
    <View style={[SCREEN_CONTENT_STYLE, styles.fill]}>
      <SectionList<Activity, ActivitySection>
        sections={sections}
        keyExtractor={getRowKey}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={isSearchFocused ? SEARCH_WINDOW_SIZE : undefined}
        stickySectionHeadersEnabled={false}
        // On Android, clipping the header would take the focus from its field.
        removeClippedSubviews={false}
        renderScrollComponent={renderScreenScrollView}
        contentContainerStyle={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
        ListHeaderComponent={
          <Column style={styles.search}>
            {introduction}
            <TextField
              label="Search activities"
              placeholder="Such as bike"
              autoCapitalize="none"
              returnKeyType="search"
              clearButtonMode="while-editing"
              maxLength={MAX_INPUT_LENGTH}
              value={query}
              onChangeText={changeQuery}
              onFocus={handleSearchFocus}
              onBlur={() => setIsSearchFocused(false)}
            />
            <AppText aria-live="polite" variant="caption" color="textMuted">
              {status}
            </AppText>
          </Column>
        }
        ListFooterComponent={
          isTruncated ? <TextButton label="Show all results" onPress={showAllResults} /> : null
        }
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item, index }) => (
          <ActivityRow
            // The first added row takes the focus from the button that it replaces.
            ref={isExpanded && index === BEST_RESULT_COUNT ? focusRow : undefined}
            activity={item}
            isSelected={item.key === selectedKey}
            onSelect={onSelect}
            Details={Details}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingBottom: 0 },
  card: { padding: SPACING.lg - 1, borderRadius: RADIUS.card, borderWidth: 1 },
  search: { paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
