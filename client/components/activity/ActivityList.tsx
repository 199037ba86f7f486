import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/ScreenLayout';
import { renderScreenScrollView } from '@/components/ui/ScreenScrollView';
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
}

/** One or two letters match up to half of the table, so only their best matches are listed. */
const SHORT_QUERY_LENGTH = 2;
const SHORT_QUERY_RESULT_COUNT = 8;
/** One screenful. */
const INITIAL_ROW_COUNT = 14;

const CATEGORY_SECTIONS = [...new Set(ACTIVITIES.map(({ category }) => category))].map(
  (category) => ({
    category,
    data: ACTIVITIES.filter((activity) => activity.category === category),
  }),
);

function getListContent(query: string): ListContent {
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
  if (query.length <= SHORT_QUERY_LENGTH && matches.length > SHORT_QUERY_RESULT_COUNT) {
    return {
      sections: [{ data: matches.slice(0, SHORT_QUERY_RESULT_COUNT) }],
      status: `Best ${SHORT_QUERY_RESULT_COUNT} of ${matches.length} results`,
    };
  }
  return { sections: [{ data: matches }], status: formatCount(matches.length, 'result') };
}

/** Keyed by index, a search updates the mounted rows instead of replacing them. */
function getRowKey(_activity: Activity, index: number): string {
  return String(index);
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
  const { sections, status } = getListContent(query.trim());
  useAnnouncement(query === '' ? null : status);

  return (
    <View style={[SCREEN_CONTENT_STYLE, styles.fill]}>
      <SectionList<Activity, ActivitySection>
        sections={sections}
        keyExtractor={getRowKey}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        // On Android, clipping the header would take the focus from its field.
        removeClippedSubviews={false}
        renderScrollComponent={renderScreenScrollView}
        contentContainerStyle={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
        ListHeaderComponent={
          <Column>
            {introduction}
            <TextField
              label="Search activities"
              placeholder="Such as bike"
              autoCapitalize="none"
              returnKeyType="search"
              clearButtonMode="while-editing"
              maxLength={MAX_INPUT_LENGTH}
              value={query}
              onChangeText={setQuery}
              // The first search builds the index, which would otherwise delay a keystroke.
              onFocus={() => searchActivities(WALKING_KEY)}
            />
            <AppText aria-live="polite" variant="caption" color="textMuted">
              {status}
            </AppText>
          </Column>
        }
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item }) => (
          <ActivityRow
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
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
