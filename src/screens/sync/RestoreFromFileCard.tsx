import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePickBackup } from '../../hooks/queries/backup';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { ActionCard } from './ActionCard';
import { RestoreBackupDialog } from './RestoreBackupDialog';

export function RestoreFromFileCard({ onRestored }: { onRestored?(): void }) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const pickBackup = usePickBackup();

  function closeBackup() {
    void pickBackup.data?.input.release();
    pickBackup.reset();
  }

  function handleRestored() {
    closeBackup();
    showSuccess(t('sync.restore.done'));
    onRestored?.();
  }

  return (
    <ActionCard
      icon={ArchiveRestore}
      title={t('sync.restore.fromFile.title')}
      message={t('sync.restore.fromFile.message')}
    >
      {pickBackup.isError && <Notice tone="bad" message={describeError(pickBackup.error, t)} />}
      <Button
        variant="gold"
        label={t('sync.restore.fromFile.action')}
        isLoading={pickBackup.isPending}
        onPress={pickBackup.mutate}
      />
      {pickBackup.data && (
        <RestoreBackupDialog
          {...pickBackup.data}
          onRestored={handleRestored}
          onClose={closeBackup}
        />
      )}
    </ActionCard>
  );
}
