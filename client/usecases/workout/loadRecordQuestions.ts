import { listActiveNotices } from '@/db/importNoticeRepository';
import { listFaultyWorkouts } from '@/db/workoutRepository';
import { getDeviceDate } from '@/domain/calendar/dates';
import { addCalendarWeeks } from '@/domain/calendar/weeks';
import { needsAnswer } from '@/domain/scoring/counting';
import { QUESTION_WEEK_COUNT, type RecordQuestion } from '@/domain/workout/recordQuestion';
import type { AppContext } from '@/usecases/appContext';

/** Newest first. */
export function loadRecordQuestions({ services, storage }: AppContext): Promise<RecordQuestion[]> {
  const firstDate = addCalendarWeeks(
    getDeviceDate(services.clock.getCurrentTime()),
    -QUESTION_WEEK_COUNT,
  );
  return storage.read(async (orm) => {
    const [workouts, notices] = await Promise.all([
      listFaultyWorkouts(orm, firstDate),
      listActiveNotices(orm, firstDate),
    ]);
    return [
      ...workouts
        .filter(needsAnswer)
        .map((record): RecordQuestion => ({ kind: 'workout', id: record.id, record })),
      ...notices.map((record): RecordQuestion => ({
        kind: 'notice',
        id: record.externalId,
        record,
      })),
    ].sort((left, right) => Date.parse(right.record.start) - Date.parse(left.record.start));
  });
}
