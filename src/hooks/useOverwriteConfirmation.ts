import { useState } from 'react';
import type { WorkspaceRecord } from '../domain/workspace/record';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/**
 * Returns a function that asks whether a form may replace `records`, if they have changed since it
 * opened, as by a sync. Such a save builds on the newer version, so no conflict would be logged.
 */
export function useOverwriteConfirmation(records: WorkspaceRecord[]): () => Promise<boolean> {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const revision = records.map(record => record.updatedAt).join();
  const [initialRevision] = useState(revision);
  return async () =>
    revision === initialRevision ||
    requestConfirmation({
      title: t('common.overwrite.title'),
      message: t('common.overwrite.message'),
      confirmLabel: t('common.overwrite.action'),
      isDestructive: true,
    });
}
