import Database from 'lucide-react-native/icons/database';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { MEGABYTE } from '../../domain/common/fileLimits';
import { useSyncStorage } from '../../hooks/queries/sync';
import { useLocale } from '../../hooks/useLocale';
import { formatNumber } from '../../i18n/formatNumbers';

export function StorageRow() {
  const { t, language } = useLocale();
  const storage = useSyncStorage().data;
  const title = t('sync.storage.title');
  const formatMegabytes = (byteCount: number) =>
    formatNumber(Math.ceil((10 * byteCount) / MEGABYTE) / 10, language);
  const subtitle = storage
    ? t('sync.storage.usage', {
        used: formatMegabytes(storage.usedBytes),
        quota: formatMegabytes(storage.quotaBytes),
      })
    : t('sync.storage.unknown');
  return (
    <ListRow variant="flat" icon={Database} title={title} subtitle={subtitle}>
      {storage && (
        <ProgressBar
          className="mt-1.5"
          label={title}
          ratio={storage.usedBytes / storage.quotaBytes}
        />
      )}
    </ListRow>
  );
}
