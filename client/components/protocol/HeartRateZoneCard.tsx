import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { getRestingHeartRateNote } from '@/domain/profile/restingHeartRateNote';
import { getHeartRateProfile, getZoneStartRates } from '@/domain/scoring/heartRate';
import { formatZoneMinutes } from '@/domain/week/protocol';
import type { WeekSummary } from '@/domain/week/weekSummary';
import { useCurrentYear, useProfile } from '@/store/selectors';

export function HeartRateZoneCard({ summary }: { summary: WeekSummary }): ReactNode {
  const { z4Min, z5Min, hasHeartRateSamples } = summary;
  const navigation = useNavigation();
  const profile = useProfile();
  const heartRate = getHeartRateProfile(profile, useCurrentYear());
  const { z4Bpm, z5Bpm } = getZoneStartRates(heartRate);
  const zones = [
    { title: 'Zone 4', startBpm: z4Bpm, minutes: z4Min },
    { title: 'Zone 5', startBpm: z5Bpm, minutes: z5Min },
  ];
  const maximumNote = profile.maxHrSource === 'age' ? ' (estimated from your age)' : '';
  const sentences = [
    `These limits come from your resting heart rate of ${heartRate.restingHr} and your maximum of ${heartRate.maxHr}${maximumNote}.`,
    getRestingHeartRateNote(profile),
    'Beta blockers can keep your heart rate below these limits, so go by effort if you take one.',
  ];
  return (
    <SectionCard title="Heart-rate zones this week">
      {zones.map(({ title, startBpm, minutes }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={`From ${startBpm} beats a minute`}
          value={
            <AppText variant={hasHeartRateSamples ? 'monoValue' : 'body'}>
              {formatZoneMinutes(minutes, hasHeartRateSamples)}
            </AppText>
          }
        />
      ))}
      <AppText color="textMuted">{sentences.filter(Boolean).join(' ')}</AppText>
      <TextButton label="Change heart rates" onPress={() => navigation.navigate('ProfileEditor')} />
    </SectionCard>
  );
}
