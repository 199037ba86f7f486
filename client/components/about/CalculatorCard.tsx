import { useState, type ReactNode } from 'react';

import { NumberField } from '@/components/ui/NumberField';
import { SectionCard } from '@/components/ui/SectionCard';
import {
  DURATION_STEP_LABELS,
  stepDayCountText,
  stepDurationText,
} from '@/domain/input/durationStep';
import { getDayCountMessage, getDurationMessage } from '@/domain/input/inputMessages';
import { listDurationReadings, parseDayCount, parseDuration } from '@/domain/input/inputParsers';

import { ActivitySelect } from './ActivitySelect';
import { AnchorHeading } from './AnchorHeading';
import { useCalculatorActivity } from './CalculatorActivityProvider';
import { CalculatorResults } from './CalculatorResults';
import { LogWorkoutAction } from './LogWorkoutAction';

/** A live calculation of one workout and of its week. It stores nothing. */
export function CalculatorCard(): ReactNode {
  const activityType = useCalculatorActivity().activity.key;
  const [durationText, setDurationText] = useState('60');
  const [dayCountText, setDayCountText] = useState('5');
  const duration = parseDuration(durationText);
  const dayCount = parseDayCount(dayCountText);
  const workout = duration.ok ? { activityType, durationMin: duration.value } : null;
  return (
    <SectionCard>
      <AnchorHeading variant="overline" color="textMuted" headingLevel={2} sectionId="calculator">
        Try it
      </AnchorHeading>
      <ActivitySelect />
      <NumberField
        isLabelHidden
        label="Minutes each time"
        unit="minutes"
        keyboardType="number-pad"
        value={durationText}
        onChangeText={setDurationText}
        error={
          duration.ok || duration.error === 'empty' ? null : getDurationMessage(duration.error)
        }
        readings={listDurationReadings(durationText)}
        stepper={{
          ...DURATION_STEP_LABELS,
          onStep: (direction) => setDurationText(stepDurationText(durationText, direction)),
        }}
      />
      <NumberField
        isLabelHidden
        label="Days a week"
        unit={dayCount.ok && dayCount.value === 1 ? 'day a week' : 'days a week'}
        keyboardType="number-pad"
        value={dayCountText}
        onChangeText={setDayCountText}
        error={
          dayCount.ok || dayCount.error === 'empty' ? null : getDayCountMessage(dayCount.error)
        }
        stepper={{
          decreaseLabel: 'One day less',
          increaseLabel: 'One day more',
          onStep: (direction) => setDayCountText(stepDayCountText(dayCountText, direction)),
        }}
      />
      <CalculatorResults workout={workout} dayCount={dayCount.ok ? dayCount.value : null} />
      <LogWorkoutAction prefill={workout} />
    </SectionCard>
  );
}
