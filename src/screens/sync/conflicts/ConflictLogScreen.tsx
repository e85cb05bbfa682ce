import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DetailPage } from '../../../components/DetailPage';
import { EmptyState } from '../../../components/EmptyState';
import { PageList } from '../../../components/PageList';
import { QueryView } from '../../../components/QueryView';
import type { ConflictGroup } from '../../../domain/sync/groupConflicts';
import {
  useConflictLog,
  useDismissConflicts,
  useRestoreConflict,
} from '../../../hooks/queries/sync';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import type { LoggedConflict } from '../../../services/sync/loadConflictLog';
import { ConflictCard } from './ConflictCard';

export function ConflictLogScreen() {
  const { t } = useLocale();
  const { requestConfirmation, showSuccess } = useFeedback();
  const restore = useRestoreConflict();
  const dismiss = useDismissConflicts();

  const confirmReplacement = () =>
    requestConfirmation({
      title: t('sync.conflicts.replace.title'),
      message: t('sync.conflicts.replace.message'),
      confirmLabel: t('sync.conflicts.replace.action'),
    });

  async function restoreConflict({ group, current }: LoggedConflict) {
    if (current && !group.deletedParent && !(await confirmReplacement())) return;
    restore.mutate(group, { onSuccess: () => showSuccess(t('sync.conflicts.restored')) });
  }

  async function confirmDismissal(groups: ConflictGroup[]) {
    const isConfirmed = await requestConfirmation({
      title: t('sync.conflicts.dismiss.title'),
      message: t('sync.conflicts.dismiss.message', { count: groups.length }),
      confirmLabel: t('sync.conflicts.dismiss.action'),
      isDestructive: true,
    });
    if (isConfirmed) dismiss.mutate(groups);
  }

  return (
    <DetailPage title={t('sync.conflicts.title')}>
      <QueryView query={useConflictLog()}>
        {conflicts => (
          <PageList
            items={conflicts}
            gap={12}
            getKey={({ group }) => group.id}
            renderItem={conflict => (
              <ConflictCard
                conflict={conflict}
                onRestore={() => restoreConflict(conflict)}
                onDismiss={() => confirmDismissal([conflict.group])}
              />
            )}
            header={
              conflicts.length > 0 && (
                <AppText color="muted">{t('sync.conflicts.introduction')}</AppText>
              )
            }
            footer={
              conflicts.length > 1 && (
                <Button
                  variant="outline"
                  label={t('sync.conflicts.keepAll')}
                  onPress={() => confirmDismissal(conflicts.map(({ group }) => group))}
                />
              )
            }
            emptyState={
              <EmptyState
                icon={Check}
                title={t('sync.conflicts.empty.title')}
                message={t('sync.conflicts.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </DetailPage>
  );
}
