import { Notice } from '../../components/Notice';
import { useSyncStatus } from '../../hooks/queries/sync';
import { useLocale } from '../../hooks/useLocale';

export function RemovedFromServerNotice() {
  const { t } = useLocale();
  if (!useSyncStatus().isRemovedFromServer) return null;
  return (
    <Notice tone="caution" title={t('sync.removed.title')} message={t('sync.removed.message')} />
  );
}
