import type { PropsWithChildren } from 'react';
import { Notice } from '../../components/Notice';
import { ConnectionError } from '../../contract/errors';
import { useSyncStatus } from '../../hooks/queries/sync';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { HeadlineCard } from './HeadlineCard';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCard({ children }: PropsWithChildren) {
  const { t } = useLocale();
  const { icon, title, waiting, lastSync } = useSyncSummary();
  const { phase, error, pendingDownloadCount, ...status } = useSyncStatus();
  const unreadableCount = status.unreadableRecordCount + status.unreadableFileCount;
  const failure =
    error instanceof ConnectionError ? t('sync.unreachable') : describeError(error, t);
  return (
    <>
      <HeadlineCard icon={icon} title={title} lines={[waiting, lastSync]}>
        {children}
      </HeadlineCard>
      {phase === 'failed' && <Notice tone="bad" message={failure} />}
      {phase === 'offline' && <Notice tone="surface" message={t('sync.offlineNote')} />}
      {pendingDownloadCount > 0 && (
        <Notice tone="surface" message={t('sync.filesToCome', { count: pendingDownloadCount })} />
      )}
      {unreadableCount > 0 && (
        <Notice tone="caution" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
    </>
  );
}
