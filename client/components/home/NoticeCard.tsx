import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';
import { useColors, useIsLargeText } from '@/hooks/useAppearance';

import type { HomeNotice } from './types';

function NoticeRow({ title, icon, message, onPress, actions }: HomeNotice): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="none">
      <ListRow icon={icon} title={title} subtitle={message} onPress={onPress} />
      {actions && (
        <Row wrap gap="none" style={[styles.actions, !isLargeText && styles.indented]}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** Displays one notice in full, and collapses several into a row that expands. */
export function NoticeCard({ notices }: { notices: HomeNotice[] }): ReactNode {
  const borderColor = useColors().border;
  const [isExpanded, setIsExpanded] = useState(false);
  if (notices.length === 0) return null;
  const isCollapsible = notices.length > 1;
  return (
    <SectionCard testID="home-notices" gap="md">
      {isCollapsible && (
        <ListRow
          testID="home-notices-toggle"
          icon="bell-outline"
          title={`${notices.length} things to look at`}
          subtitle={isExpanded ? undefined : notices.map(({ title }) => title).join('\n')}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !isCollapsible) &&
        notices.map((notice) => (
          <View key={notice.title} style={isCollapsible && [styles.listItem, { borderColor }]}>
            <NoticeRow {...notice} />
          </View>
        ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  listItem: { borderTopWidth: 1, paddingTop: SPACING.md },
  actions: { columnGap: SPACING.xl, marginBottom: -SPACING.sm },
  indented: { paddingLeft: MIN_TARGET_SIZE + SPACING.md },
});
