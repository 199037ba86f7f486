import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { WeekGauge } from '@/components/week/WeekGauge';
import { SAMPLE_WEEK } from '@/domain/education/sampleWeek';
import { formatWeeklyTotal, getWeeklyZone, ZONE_LABELS } from '@/domain/scoring/zones';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { BAR_ANIMATION_MS, SampleWorkoutRow } from './SampleWorkoutRow';

export function SampleWeekCard({ onPlay }: { onPlay: () => void }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [revealedCount, setRevealedCount] = useState(0);
  const isFinished = revealedCount === SAMPLE_WEEK.length;
  useEffect(() => {
    if (revealedCount === 0 || isFinished) return;
    const timer = setTimeout(() => setRevealedCount(revealedCount + 1), BAR_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [revealedCount, isFinished]);

  const totalMetH = SAMPLE_WEEK[revealedCount - 1]?.runningTotalMetH ?? 0;
  const result = isFinished
    ? `These workouts make ${formatWeeklyTotal(totalMetH)} MET-hours, which is the ${ZONE_LABELS[getWeeklyZone(totalMetH)]} zone. Progress in any zone counts.`
    : null;
  useAnnouncement(result);

  function playAnimation(): void {
    setRevealedCount(isMotionReduced ? SAMPLE_WEEK.length : 1);
    onPlay();
  }

  return (
    <>
      <SectionCard isTinted>
        <WeekGauge totalMetH={totalMetH} showsNextWalk={false} testIdPrefix="sample" />
        <ActionButton
          variant={revealedCount === 0 ? 'accent' : 'secondary'}
          icon={revealedCount === 0 ? 'play' : 'replay'}
          label={revealedCount === 0 ? 'Play a sample week' : 'Play again'}
          onPress={playAnimation}
        />
        {SAMPLE_WEEK.map((workout, index) => (
          <SampleWorkoutRow
            key={workout.activityType}
            workout={workout}
            isRevealed={index < revealedCount}
          />
        ))}
      </SectionCard>
      <AppText aria-live="polite" variant="caption" color="textMuted">
        {result ?? 'This is only an example. It is not saved.'}
      </AppText>
    </>
  );
}
