import type { ReactNode } from 'react';

import { getActivityIconName } from '@/components/activity/activityIcons';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { getZoneColor } from '@/components/zone/zoneColors';
import { ZoneName } from '@/components/zone/ZoneName';
import { getActivity } from '@/domain/activity/activities';
import { EXAMPLE_WEEKS, sumRoutineMetHours } from '@/domain/education/exampleWeeks';
import { formatCount } from '@/domain/plurals';
import { formatMetHours } from '@/domain/scoring/rounding';
import { formatWeeklyTotal, type WeeklyZone } from '@/domain/scoring/zones';

import { Separator } from './Separator';

export function ExampleWeek({ zone }: { zone: WeeklyZone }): ReactNode {
  const routines = EXAMPLE_WEEKS[zone];
  return (
    <>
      <Separator />
      <Column accessible gap="xs">
        <Row wrap spaceBetween>
          <ZoneName zone={zone} />
          <AppText variant="bodyStrong" color={getZoneColor(zone)}>
            {formatWeeklyTotal(sumRoutineMetHours(routines))} MET-hours
          </AppText>
        </Row>
        {routines.map((routine) => (
          <ListRow
            key={routine.activityType}
            icon={getActivityIconName(routine.activityType)}
            title={getActivity(routine.activityType).label}
            subtitle={`${routine.durationMin} min on ${formatCount(routine.dayCount, 'day')}`}
            value={
              <AppText variant="mono">{formatMetHours(sumRoutineMetHours([routine]))}</AppText>
            }
          />
        ))}
      </Column>
    </>
  );
}
