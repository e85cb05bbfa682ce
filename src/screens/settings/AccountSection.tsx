import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { type DeletionScope, useDeleteData, useSignOut } from '../../hooks/queries/account';
import { useSyncStatus } from '../../hooks/queries/sync';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { DeleteWorkspaceDialog } from './DeleteWorkspaceDialog';

export function AccountSection() {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const { isEnabled: isSyncEnabled, waitingCount } = useSyncStatus();
  const signOut = useSignOut();
  const deleteData = useDeleteData();
  const [isChoosingScope, setIsChoosingScope] = useState(false);

  async function confirmSignOut() {
    const sentences: string[] = [t('settings.signOut.message')];
    if (isSyncEnabled && waitingCount > 0) {
      sentences.push(t('settings.signOut.waiting', { count: waitingCount }));
    }
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: sentences.join(' '),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) signOut.mutate();
  }

  async function confirmDeletion(scope: DeletionScope) {
    setIsChoosingScope(false);
    const isConfirmed = await requestConfirmation({
      title: t(`settings.deletion.${scope}.title`),
      message: t(`settings.deletion.${scope}.message`),
      confirmLabel: t('common.delete'),
      requiredText: t('settings.deletion.confirmationWord'),
      isDestructive: true,
    });
    if (isConfirmed) deleteData.mutate(scope);
  }

  return (
    <>
      <SectionHeading title={t('settings.account')} />
      <RowGroup>
        <ListRow variant="flat" icon={LogOut} title={t('auth.signOut')} onPress={confirmSignOut} />
        <ListRow
          variant="flat"
          icon={Trash}
          title={t('settings.deletion.deleteWorkspace')}
          onPress={() => setIsChoosingScope(true)}
        />
        <ListRow
          variant="flat"
          icon={UserX}
          title={t('settings.deletion.deleteAccount')}
          onPress={() => confirmDeletion('account')}
        />
      </RowGroup>
      {isChoosingScope && (
        <DeleteWorkspaceDialog
          onChoose={confirmDeletion}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </>
  );
}
