import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { getActivity, OTHER_KEY } from '@/domain/activity/activities';
import {
  ACTIVITY_CATEGORIES,
  searchActivities,
  type ActivityCategory,
} from '@/domain/activity/activitySearch';
import { formatCount } from '@/domain/plurals';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ActivityRow, type ActivityRowOptions } from './ActivityRow';

interface ActivityListProps extends ActivityRowOptions {
  selectedKey?: string;
  /** The level of the category headings. */
  headingLevel?: 2 | 3;
}

interface CategorySectionProps extends ActivityListProps {
  category: ActivityCategory;
  /** Space-separated, so that an unchanged category compares equal and skips its render. */
  visibleKeys: string;
}

/** More than one screenful. Further matches appear in a deferred render. */
const IMMEDIATE_ROW_COUNT = 16;

/** Rows that do not match stay mounted: mounting them again would exceed the keystroke budget. */
const CategorySection = memo(function CategorySection({
  category,
  visibleKeys,
  selectedKey,
  headingLevel = 2,
  ...rowOptions
}: CategorySectionProps): ReactNode {
  const keys = visibleKeys.split(' ');
  return (
    <>
      <AppText
        variant="overline"
        color="textMuted"
        headingLevel={headingLevel}
        style={styles.heading}
      >
        {category.name}
      </AppText>
      {category.activities.map((activity) => (
        <View key={activity.key} style={!keys.includes(activity.key) && styles.hidden}>
          <ActivityRow
            activity={activity}
            isSelected={activity.key === selectedKey}
            {...rowOptions}
          />
        </View>
      ))}
    </>
  );
});

/** The search field and the activities by category. It has no scroll view and no card of its own. */
export function ActivityList(props: ActivityListProps): ReactNode {
  const [query, setQuery] = useState('');
  const matches = searchActivities(query);
  const isSettled = useDeferredValue(query) === query;
  const hasMatch = matches.length > 0;
  const renderedMatches = isSettled ? matches : matches.slice(0, IMMEDIATE_ROW_COUNT);
  const visibleActivities = hasMatch ? renderedMatches : [getActivity(OTHER_KEY)];
  const status = hasMatch
    ? formatCount(matches.length, 'result')
    : 'Nothing matches that. Try another word, or use Other.';
  useAnnouncement(query === '' ? null : status);

  return (
    <Column>
      <TextField
        label="Search activities"
        placeholder="Such as bike"
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={query}
        onChangeText={setQuery}
      />
      <AppText aria-live="polite" variant="caption" color="textMuted">
        {status}
      </AppText>
      {ACTIVITY_CATEGORIES.map((category) => {
        const activities = category.activities.filter((item) => visibleActivities.includes(item));
        const isHidden = activities.length === 0;
        // A hidden category keeps all of its rows, so that hiding or restoring it renders none.
        const keys = (isHidden ? category.activities : activities).map(({ key }) => key);
        return (
          <View key={category.name} style={isHidden && styles.hidden}>
            <CategorySection category={category} visibleKeys={keys.join(' ')} {...props} />
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  heading: { paddingVertical: SPACING.xs },
});
