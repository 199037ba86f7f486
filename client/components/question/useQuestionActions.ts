import { useNavigation } from '@react-navigation/native';

import type { NoticeAction } from '@/components/ui/InlineNotice';
import { useUndoMessage } from '@/components/workout/useUndoMessage';
import { formatCountMessage, useWorkoutChoices } from '@/components/workout/useWorkoutChoices';
import { createReplacementPrefill, type RecordQuestion } from '@/domain/workout/recordQuestion';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext } from '@/store/selectors';
import { excludeRecord } from '@/usecases/workout/excludeRecord';

/** Returns the answers that apply to `question`. */
export function useQuestionActions(question: RecordQuestion): NoticeAction[] {
  const context = useAppContext();
  const navigation = useNavigation();
  const offerUndo = useUndoMessage();
  const { chooseCount } = useWorkoutChoices();
  const requestExclusion = useReportedAction('excludeRecord', async () =>
    offerUndo(
      formatCountMessage(question.record, 'exclude'),
      await excludeRecord(context, question),
    ),
  );
  const openEditor = (): void =>
    navigation.navigate('WorkoutEditor', { prefill: createReplacementPrefill(question) });
  return [
    ...(question.kind === 'workout'
      ? [{ label: 'Count it', onPress: () => chooseCount(question.record, 'prefer') }]
      : []),
    { label: 'Leave it out', onPress: requestExclusion },
    { label: 'Add it by hand', onPress: openEditor },
  ];
}
