import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { getActivity } from '@/domain/activity/activities';
import { formatDayAndMonth, formatShortWeekday, formatTime } from '@/domain/calendar/dateFormats';
import { formatQuestion } from '@/domain/workout/exclusionText';
import type { RecordQuestion } from '@/domain/workout/recordQuestion';

import { useQuestionActions } from './useQuestionActions';

export function QuestionCard({ question }: { question: RecordQuestion }): ReactNode {
  const actions = useQuestionActions(question);
  const { activityType, start } = question.record;
  return (
    <SectionCard gap="md">
      <ListRow
        icon={getActivityIconName(activityType)}
        title={getActivity(activityType).label}
        subtitle={`${formatShortWeekday(start)} ${formatDayAndMonth(start)} at ${formatTime(start)}`}
      />
      <AppText>{formatQuestion(question)}</AppText>
      <Row wrap>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} variant="secondary" style={styles.action} />
        ))}
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
