import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ConnectionError } from '../../contract/errors';
import { isBackupRecent } from '../../domain/sync/backupReminder';
import { useBackupState } from '../../hooks/queries/backup';
import { useConflictCount, useSyncStatus } from '../../hooks/queries/sync';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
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

/** A lost connection passes by itself, so only other failures are shown. */
function SyncFailureNotice() {
  const { t } = useLocale();
  const { phase, error } = useSyncStatus();
  if (phase !== 'failed' || error instanceof ConnectionError) return null;
  return <Notice tone="caution" title={t('sync.failedTitle')} message={describeError(error, t)} />;
}

/** On Courses: offers sync and backup while there is neither, and says when sync needs the user. */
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
      <SyncFailureNotice />
      <RemovedFromServerNotice />
      {isUnprotected && <ProtectionOffer />}
    </>
  );
}
