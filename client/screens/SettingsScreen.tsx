import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ImportToggles } from '@/components/import/ImportToggles';
import { ProtocolToggle } from '@/components/protocol/ProtocolToggle';
import { ProfileSummaryCard } from '@/components/settings/ProfileSummaryCard';
import { YourDataCard } from '@/components/settings/YourDataCard';
import { WeeklyTargetRow } from '@/components/target/WeeklyTargetRow';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title="Settings" />}>
      <ProfileSummaryCard onEdit={() => navigation.navigate('ProfileEditor')} />
      <SectionCard title="Tracking" gap="md">
        <WeeklyTargetRow />
        <ImportToggles />
        <ProtocolToggle />
      </SectionCard>
      <SectionCard title="Help" gap="md">
        <ListRow
          icon="information-outline"
          title="About Briskweek"
          subtitle="MET-hours, zones and the trial"
          onPress={() => navigation.navigate('About', {})}
        />
        <ListRow
          icon="account-heart-outline"
          title="Safety advice"
          subtitle="When to stop, and who to call"
          onPress={() => navigation.navigate('About', { section: 'safety' })}
        />
        <ListRow
          icon="replay"
          title="Repeat the introduction"
          subtitle="Your workouts are kept"
          onPress={() => navigation.navigate('OnboardingReplay')}
        />
        <ListRow
          icon="cog-outline"
          title="Technical details"
          subtitle="For when something is not working"
          onPress={() => navigation.navigate('TechnicalDetails')}
        />
      </SectionCard>
      <YourDataCard />
    </ScreenLayout>
  );
}
