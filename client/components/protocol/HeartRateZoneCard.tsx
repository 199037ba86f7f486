import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import {
  getHeartRateProfile,
  getZoneStartRates,
  type ZoneMinutes,
} from '@/domain/scoring/heartRate';
import { formatProtocolValue } from '@/domain/week/protocol';
import { useCurrentYear, useProfile } from '@/store/selectors';

export function HeartRateZoneCard({ z4Min, z5Min }: ZoneMinutes): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const heartRate = getHeartRateProfile(profile, useCurrentYear());
  const { z4Bpm, z5Bpm } = getZoneStartRates(heartRate);
  const zones = [
    { title: 'Zone 4', startBpm: z4Bpm, minutes: z4Min },
    { title: 'Zone 5', startBpm: z5Bpm, minutes: z5Min },
  ];
  return (
    <SectionCard title="Heart-rate zones this week">
      {zones.map(({ title, startBpm, minutes }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={`From ${startBpm} beats a minute`}
          value={<AppText variant="monoValue">{formatProtocolValue(minutes)} min</AppText>}
        />
      ))}
      <AppText color="textMuted">
        These limits come from your resting heart rate of {heartRate.restingHr}
        {profile.restingHrSource === 'default' && ' (assumed)'} and your maximum of{' '}
        {heartRate.maxHr}
        {profile.maxHrSource === 'age' && ' (estimated from your age)'}. Beta blockers can keep your
        heart rate below them, so go by effort if you take one.
      </AppText>
      <TextButton label="Change heart rates" onPress={() => navigation.navigate('ProfileEditor')} />
    </SectionCard>
  );
}
