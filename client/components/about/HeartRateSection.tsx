import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import {
  getHeartRateProfile,
  getHeartRateThresholds,
  getZoneStartRates,
  MAX_HR_AT_BIRTH,
  MAX_SAMPLE_GAP_MINUTES,
  ZONE_4_RESERVE_FRACTION,
  ZONE_5_RESERVE_FRACTION,
} from '@/domain/scoring/heartRate';
import { HIGH_INTENSITY_MET, HIGH_INTENSITY_ZONE_MINUTES } from '@/domain/scoring/met';
import { formatDecimal } from '@/domain/scoring/rounding';
import { useCurrentYear, useProfile } from '@/store/selectors';

import { TopicCard } from './TopicCard';

const ENTERED_LABEL = 'The value you gave';

function HeartRateRow({
  bpm,
  ...rowProps
}: {
  title: string;
  subtitle: string;
  bpm: string;
}): ReactNode {
  return <ListRow {...rowProps} value={<AppText variant="monoValue">{bpm}</AppText>} />;
}

export function HeartRateSection(): ReactNode {
  const profile = useProfile();
  const { restingHr, maxHr } = getHeartRateProfile(profile, useCurrentYear());
  const restingNote = getRestingHeartRateNote(profile);
  const { z4Bpm, z5Bpm } = getHeartRateThresholds({ restingHr, maxHr });
  const startRates = getZoneStartRates({ restingHr, maxHr });
  const formatThreshold = (reserveFraction: number, bpm: number): string =>
    `(${maxHr} − ${restingHr}) × ${reserveFraction} + ${restingHr} = ${bpm}${Number.isInteger(bpm) ? '' : ', rounded up'}`;
  return (
    <>
      <TopicCard title="Your beats per minute">
        <AppText>
          These zones show how hard your heart works. They are not the four weekly zones, and they
          do not change your MET-hours.
        </AppText>
        <HeartRateRow
          title="Resting"
          subtitle={restingNote ? `${restingNote} Add your own in Settings.` : ENTERED_LABEL}
          bpm={String(restingHr)}
        />
        <HeartRateRow
          title="Maximum"
          subtitle={
            profile.maxHrSource === 'age'
              ? `${MAX_HR_AT_BIRTH} minus your age, a rough estimate`
              : ENTERED_LABEL
          }
          bpm={String(maxHr)}
        />
        <HeartRateRow
          title="Zone 4 starts at"
          subtitle={formatThreshold(ZONE_4_RESERVE_FRACTION, z4Bpm)}
          bpm={String(startRates.z4Bpm)}
        />
        <HeartRateRow
          title="Zone 5 starts at"
          subtitle={formatThreshold(ZONE_5_RESERVE_FRACTION, z5Bpm)}
          bpm={String(startRates.z5Bpm)}
        />
        <AppText>
          The gap from resting to maximum is your heart-rate reserve. Zone 4 starts at{' '}
          {formatDecimal(ZONE_4_RESERVE_FRACTION * 10, 1)} tenths of that gap, and zone 5 at{' '}
          {formatDecimal(ZONE_5_RESERVE_FRACTION * 10, 1)} tenths. Apple Watch is reported to use
          the same method. A watch has its own resting and maximum values, so its limits may differ
          a little.
        </AppText>
        <InlineNotice message="Beta blockers can keep your heart rate below these limits. If you take them, go by effort or the talk test. At moderate effort you can talk but not sing." />
      </TopicCard>
      <TopicCard title="High-intensity workouts">
        <AppText>
          A workout is high-intensity if its MET is {HIGH_INTENSITY_MET} or more. It also counts if
          you spend at least {HIGH_INTENSITY_ZONE_MINUTES} minutes in zones 4 and 5. Those minutes
          come from a watch. A gap of over {MAX_SAMPLE_GAP_MINUTES} minutes between its readings is
          left out.
        </AppText>
        <AppText>
          You can track these workouts with the visceral fat protocol in Settings. It is optional.
          It measures no fat, and it was not part of the trial.
        </AppText>
      </TopicCard>
    </>
  );
}
