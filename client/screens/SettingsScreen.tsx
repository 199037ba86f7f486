import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ImportToggles } from '@/components/import/ImportToggles';
import { ProtocolToggle } from '@/components/protocol/ProtocolToggle';
import { DeleteAllDialog } from '@/components/settings/DeleteAllDialog';
import { ProfileSummaryCard } from '@/components/settings/ProfileSummaryCard';
import { WeeklyTargetRow } from '@/components/target/WeeklyTargetRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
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
      <SectionCard title="Your data">
        <AppText color="textMuted">
          Your data stays on this phone. There is no backup, so save a report to keep a record.
        </AppText>
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title="Delete all data"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </SectionCard>
      {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </ScreenLayout>
  );
}
