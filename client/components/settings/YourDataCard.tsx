import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { formatBackupDate } from '@/components/backup/formatBackupDate';
import { CorruptionNotice } from '@/components/startup/CorruptionNotice';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useSettings } from '@/store/selectors';

import { DeleteAllDialog } from './DeleteAllDialog';

export function YourDataCard(): ReactNode {
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <>
      <CorruptionNotice />
      <SectionCard title="Your data" gap="md">
        <AppText color="textMuted">
          Nothing leaves your phone unless you send it. A backup brings your history to a new phone.
        </AppText>
        <ListRow
          icon="content-save-outline"
          title="Save a backup"
          subtitle={
            lastBackupAt ? `Last backup: ${formatBackupDate(lastBackupAt)}` : 'No backup yet'
          }
          onPress={() => navigation.navigate('SaveBackup')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          subtitle="Adds to what is on this phone"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title="Delete all data"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
        {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
      </SectionCard>
    </>
  );
}
