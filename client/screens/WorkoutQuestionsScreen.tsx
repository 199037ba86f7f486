import type { ReactNode } from 'react';

import { QuestionCard } from '@/components/question/QuestionCard';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PendingContent } from '@/components/ui/PendingContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsEarlierMessage } from '@/hooks/useSnackbar';
import type { RootScreenProps } from '@/navigation/routes';
import { useStorageQuery } from '@/store/useStorageQuery';
import { loadRecordQuestions } from '@/usecases/workout/loadRecordQuestions';

export function WorkoutQuestionsScreen({
  navigation,
}: RootScreenProps<'WorkoutQuestions'>): ReactNode {
  const state = useStorageQuery(loadRecordQuestions);
  const isEarlierMessage = useIsEarlierMessage();
  return (
    <ScreenLayout
      hidesSnackbar={isEarlierMessage}
      header={<ScreenHeader title="Workouts to check" onBack={navigation.goBack} />}
    >
      {state.status !== 'ready' ? (
        <PendingContent state={state} />
      ) : state.data.length === 0 ? (
        <InlineNotice
          message="There is nothing left to check."
          actions={[{ label: 'Go back', onPress: navigation.goBack }]}
        />
      ) : (
        <>
          <AppText color="textMuted">Nothing here is in your totals yet.</AppText>
          {state.data.map((question) => (
            <QuestionCard key={question.id} question={question} />
          ))}
        </>
      )}
    </ScreenLayout>
  );
}
