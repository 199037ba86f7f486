import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { ZoneName } from '@/components/zone/ZoneName';
import { BRISK_WALK_KEY, getActivity, WALKING_KEY } from '@/domain/activity/activities';
import { ACTIVITY_GUIDELINE, type WeeklyRoutine } from '@/domain/education/exampleWeeks';
import { TRIAL } from '@/domain/education/trial';
import { calculateMetHours, calculateRequiredMinutes } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';
import {
  formatZoneRange,
  getWeeklyZone,
  getZoneInterval,
  WEEKLY_ZONES,
  ZONE_LABELS,
  type WeeklyZone,
} from '@/domain/scoring/zones';

import { useCalculatorActivity } from './CalculatorActivityProvider';
import { ExampleWeek } from './ExampleWeek';
import { TopicCard } from './TopicCard';
import { ZoneScale } from './ZoneScale';

function ZoneValues({ formatValue }: { formatValue: (zone: WeeklyZone) => string }): ReactNode {
  return (
    <Column role="list" gap="md">
      {WEEKLY_ZONES.map((zone) => (
        <Row key={zone} accessible role="listitem" wrap spaceBetween gap="xs">
          <ZoneName zone={zone} />
          <AppText color="textMuted">{formatValue(zone)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

function formatRequiredMinutes(zone: WeeklyZone, met: number): string {
  const { start, end } = getZoneInterval(zone);
  return start === 0
    ? `under ${calculateRequiredMinutes(end, met)} minutes`
    : `${calculateRequiredMinutes(start, met)} minutes`;
}

function RequiredMinutesCard(): ReactNode {
  const { activity, openPicker } = useCalculatorActivity();
  return (
    <TopicCard title="How long it takes">
      <AppText>
        These are the minutes a week that reach each zone, rounded up. They are for the activity in
        the calculator: <AppText variant="bodyStrong">{activity.label}</AppText>.
      </AppText>
      <ZoneValues formatValue={(zone) => formatRequiredMinutes(zone, activity.met)} />
      <TextButton label="Try another activity" onPress={openPicker} />
    </TopicCard>
  );
}

function GuidelineRow({ activityType, durationMin }: Omit<WeeklyRoutine, 'dayCount'>): ReactNode {
  const { label, met } = getActivity(activityType);
  const totalMetH = calculateMetHours(met, durationMin);
  return (
    <ListRow
      title={`${label}, ${durationMin} minutes`}
      subtitle={`${formatDecimal(totalMetH, 2)} MET-hours`}
      value={<ZoneName zone={getWeeklyZone(totalMetH)} />}
    />
  );
}

export function ZonesSection(): ReactNode {
  const { moderateMinutes, vigorousMinutes, strengthDayCount } = ACTIVITY_GUIDELINE;
  return (
    <>
      <SectionCard gap="md">
        <AppText>Your MET-hours for the week put it in one of four zones.</AppText>
        <ZoneScale />
        <ZoneValues formatValue={formatZoneRange} />
        <AppText>
          The names are this app’s own. {ZONE_LABELS.Shield} is the upper part of the target range
          in a trial of exercise after colon cancer. In that trial, {TRIAL.laterWeeklyMetH.min} and{' '}
          {TRIAL.laterWeeklyMetH.max} were upper limits, not goals.
        </AppText>
        <AppText>
          The goal was {TRIAL.addedWeeklyMetH} MET-hours a week more than each person did before. So
          progress within any zone counts. No one needs to reach {ZONE_LABELS.Peak}.
        </AppText>
      </SectionCard>
      <TopicCard title="A weekly target of your own">
        <AppText>
          If you like, pick a number of MET-hours to aim for each week. You can set it in Settings.
          The gauge marks it, and Home says how far away it is. It does not change your zone.
        </AppText>
        <AppText>
          You choose the number, and the app never raises it. A change applies from this week on.
          Past weeks keep the target they had. Ask your care team what suits you.
        </AppText>
      </TopicCard>
      <RequiredMinutesCard />
      <TopicCard title="A week in each zone">
        <AppText>These are examples, not plans. Any mix adds up the same way.</AppText>
        {WEEKLY_ZONES.map((zone) => (
          <ExampleWeek key={zone} zone={zone} />
        ))}
      </TopicCard>
      <TopicCard title={`What about ${moderateMinutes.min} minutes a week?`}>
        <AppText>
          The usual advice for adults is {moderateMinutes.min} to {moderateMinutes.max} minutes of
          moderate exercise a week. If it is hard exercise, the advice is {vigorousMinutes.min} to{' '}
          {vigorousMinutes.max} minutes. It adds strength work on {strengthDayCount} days.
        </AppText>
        <GuidelineRow activityType={WALKING_KEY} durationMin={moderateMinutes.min} />
        <GuidelineRow activityType={BRISK_WALK_KEY} durationMin={moderateMinutes.min} />
        <GuidelineRow activityType={BRISK_WALK_KEY} durationMin={moderateMinutes.max} />
        <AppText>
          So {moderateMinutes.min} minutes is close to where {ZONE_LABELS.Active} begins.
        </AppText>
      </TopicCard>
    </>
  );
}
