import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useUndoMessage } from '@/components/workout/useUndoMessage';
import { formatCountMessage, useWorkoutChoices } from '@/components/workout/useWorkoutChoices';
import { getActivity } from '@/domain/activity/activities';
import { formatDayAndMonth, formatShortWeekday, formatTime } from '@/domain/calendar/dateFormats';
import { formatQuestion } from '@/domain/workout/exclusionText';
import type { RecordQuestion } from '@/domain/workout/recordQuestion';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext } from '@/store/selectors';
import { excludeRecord } from '@/usecases/workout/excludeRecord';

export function QuestionCard({ question }: { question: RecordQuestion }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const offerUndo = useUndoMessage();
  const { chooseCount } = useWorkoutChoices();
  const { activityType, start } = question.record;
  const reference = { kind: question.kind, id: question.id };
  const requestExclusion = useReportedAction('excludeRecord', async () =>
    offerUndo(
      formatCountMessage(question.record, 'exclude'),
      await excludeRecord(context, reference),
    ),
  );
  const openEditor = (): void =>
    navigation.navigate('WorkoutEditor', {
      prefill: { activityType, start, replacedRecord: reference },
    });
  const buttonProps = { variant: 'secondary', style: styles.action } as const;

  return (
    <SectionCard gap="md">
      <ListRow
        icon={getActivityIconName(activityType)}
        title={getActivity(activityType).label}
        subtitle={`${formatShortWeekday(start)} ${formatDayAndMonth(start)} at ${formatTime(start)}`}
      />
      <AppText>{formatQuestion(question)}</AppText>
      <Row wrap>
        {question.kind === 'workout' && (
          <ActionButton
            {...buttonProps}
            label="Count it"
            onPress={() => chooseCount(question.record, 'prefer')}
          />
        )}
        <ActionButton {...buttonProps} label="Leave it out" onPress={requestExclusion} />
        <ActionButton {...buttonProps} label="Add it by hand" onPress={openEditor} />
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
