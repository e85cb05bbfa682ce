import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { isBackupRecent } from '../../domain/sync/backupReminder';
import { useBackupState } from '../../hooks/queries/backup';
import { useConflictCount, useSyncStatus } from '../../hooks/queries/sync';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { ActionCard } from './ActionCard';
import { ConflictLogRow } from './conflicts/ConflictLogRow';
import { RemovedFromServerNotice } from './RemovedFromServerNotice';

function ProtectionOffer() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <ActionCard
      icon={ShieldAlert}
      title={t('sync.reminder.title')}
      message={t('sync.reminder.message')}
    >
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="gold"
          size="compact"
          className="grow"
          label={t('sync.reminder.backUp')}
          onPress={() => navigation.navigate('Backup')}
        />
        <Button
          size="compact"
          className="grow"
          label={t('sync.reminder.setUpSync')}
          onPress={() => navigation.navigate('Sync')}
        />
      </View>
    </ActionCard>
  );
}

/** On Courses: offers sync and backup while there is neither, and points to unsettled conflicts. */
export function BackupReminder() {
  const { clock } = useAccountServices().workspace;
  const { isEnabled } = useSyncStatus();
  const backupState = useBackupState().data;
  const conflictCount = useConflictCount();
  const isUnprotected =
    !isEnabled &&
    backupState !== undefined &&
    !isBackupRecent(backupState.lastBackupAt, clock.now());
  return (
    <>
      {conflictCount > 0 && (
        <RowGroup>
          <ConflictLogRow />
        </RowGroup>
      )}
      <RemovedFromServerNotice />
      {isUnprotected && <ProtectionOffer />}
    </>
  );
}
