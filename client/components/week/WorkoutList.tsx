import type { ReactNode } from 'react';

import { SectionCard } from '@/components/ui/SectionCard';
import type { WeekOverview } from '@/domain/week/weekSummary';
import { useHasPainted } from '@/hooks/useHasPainted';

import { WorkoutRow } from './WorkoutRow';

/** Later rows start below the screen of the tallest phone. */
const FIRST_FRAME_ROW_COUNT = 3;

export function WorkoutList({ week, today }: { week: WeekOverview; today: string }): ReactNode {
  const workouts = useHasPainted() ? week.workouts : week.workouts.slice(0, FIRST_FRAME_ROW_COUNT);
  return (
    <SectionCard title="Workouts">
      {workouts.map((workout) => (
        <WorkoutRow
          key={workout.id}
          {...workout}
          today={today}
          isOverlapping={week.overlappingIds.has(workout.id)}
        />
      ))}
    </SectionCard>
  );
}
