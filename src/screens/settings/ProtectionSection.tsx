import Archive from 'lucide-react-native/icons/archive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Tag } from '../../components/Tag';
import { useBackupState } from '../../hooks/queries/backup';
import { useConflictCount } from '../../hooks/queries/sync';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { ConflictLogRow } from '../sync/conflicts/ConflictLogRow';
import { describeLastBackup } from '../sync/describeLastBackup';
import { useSyncSummary } from '../sync/useSyncSummary';

export function ProtectionSection() {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const summary = useSyncSummary();
  const backupState = useBackupState().data;
  const conflictCount = useConflictCount();
  return (
    <>
      <SectionHeading title={t('settings.protection')} />
      <RowGroup>
        <ListRow
          variant="flat"
          icon={RefreshCw}
          title={t('sync.title')}
          subtitle={summary.detail}
          trailing={<Tag label={summary.title} tone={summary.tone} />}
          onPress={() => navigation.navigate('Sync')}
        />
        {conflictCount > 0 && <ConflictLogRow />}
        <ListRow
          variant="flat"
          icon={Archive}
          title={t('sync.backup.title')}
          subtitle={backupState && describeLastBackup(backupState.lastBackupAt, t, language)}
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </>
  );
}
