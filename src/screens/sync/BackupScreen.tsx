import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { isBackupRecent } from '../../domain/sync/backupReminder';
import { useBackupState, useExportBackup } from '../../hooks/queries/backup';
import { useSyncStatus } from '../../hooks/queries/sync';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocale } from '../../hooks/useLocale';
import { describeLastBackup } from './describeLastBackup';
import { HeadlineCard } from './HeadlineCard';
import { NewCodeDialog } from './recoveryCode/NewCodeDialog';
import { RecoveryCodeRow } from './recoveryCode/RecoveryCodeRow';
import { RestoreFromFileCard } from './RestoreFromFileCard';

function BackUpButton({ recoveryCode }: { recoveryCode: string | undefined }) {
  const { t } = useLocale();
  const exportBackup = useExportBackup();
  const [isMakingCode, setIsMakingCode] = useState(false);

  function startBackup(code: string | undefined) {
    setIsMakingCode(code === undefined);
    if (code !== undefined) exportBackup.mutate(code);
  }

  return (
    <>
      <Button
        label={t('sync.backup.action')}
        isLoading={exportBackup.isPending}
        onPress={() => startBackup(recoveryCode)}
      />
      {isMakingCode && (
        <NewCodeDialog onConfirmed={startBackup} onClose={() => setIsMakingCode(false)} />
      )}
    </>
  );
}

export function BackupScreen() {
  const { t, language } = useLocale();
  const { clock } = useAccountServices().workspace;
  const { pendingDownloadCount } = useSyncStatus();
  const query = useBackupState();
  const isRecent = isBackupRecent(query.data?.lastBackupAt ?? null, clock.now());
  return (
    <DetailPage title={t('sync.backup.title')}>
      <QueryView query={query}>
        {({ lastBackupAt, recoveryCodes }) => (
          <PageScroll>
            <HeadlineCard
              icon={isRecent ? Check : Archive}
              title={t(isRecent ? 'sync.backup.recent' : 'sync.backup.due')}
              lines={[describeLastBackup(lastBackupAt, t, language)]}
            >
              <BackUpButton recoveryCode={recoveryCodes.at(0)} />
            </HeadlineCard>
            {pendingDownloadCount > 0 && (
              <Notice
                tone="caution"
                message={t('sync.backup.missingFiles', { count: pendingDownloadCount })}
              />
            )}
            <RowGroup>
              <ListRow
                variant="flat"
                icon={FileLock}
                title={t('sync.backup.about.title')}
                subtitle={t('sync.backup.about.text')}
              />
              {recoveryCodes.length > 0 && <RecoveryCodeRow subtitle={t('sync.code.forBackup')} />}
            </RowGroup>
            <SectionHeading title={t('sync.restore.action')} />
            <RestoreFromFileCard />
          </PageScroll>
        )}
      </QueryView>
    </DetailPage>
  );
}
