import { accountEndpoints } from '../../contract/account';
import { classroomEndpoints } from '../../contract/classroom';
import { syncEndpoints } from '../../contract/sync';
import { UserFacingError } from '../../services/userFacingError';
import { useAppServices } from '../useAppServices';
import { useFeedback } from '../useFeedback';
import { useLocale } from '../useLocale';
import { useAction } from './useAction';

export type DeletionScope = 'device' | 'everywhere' | 'account';

export function isKeyUnavailable(error: unknown): boolean {
  return error instanceof UserFacingError && error.messageKey === 'workspace.keyUnavailable';
}

export function useSignOut() {
  return useAction(useAppServices().session.signOut);
}

/** The server goes first, so that a failed call deletes nothing locally. */
export function useDeleteData() {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const { session, launcher } = useAppServices();
  return useAction(async (scope: DeletionScope) => {
    if (scope === 'account') await session.callEndpoint(accountEndpoints.deleteAccount, {});
    if (scope === 'everywhere') {
      await session.callEndpoint(classroomEndpoints.deleteAllSessions, {});
      await session.callEndpoint(syncEndpoints.deleteWorkspace, {});
    }
    await launcher.deleteLocalWorkspace({ signsOut: scope === 'account' });
    if (launcher.store.getState().status !== 'failed')
      showSuccess(t(`settings.deletion.${scope}.done`));
  });
}
