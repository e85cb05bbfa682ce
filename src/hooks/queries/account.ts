import { accountEndpoints } from '../../contract/account';
import { syncEndpoints } from '../../contract/sync';
import { UserFacingError } from '../../services/userFacingError';
import { useAppServices } from '../useAppServices';
import { useAction } from './useAction';

export type DeletionScope = 'device' | 'everywhere' | 'account';

export function isKeyUnavailable(error: unknown): boolean {
  return error instanceof UserFacingError && error.messageKey === 'workspace.keyUnavailable';
}

/** The server goes first, so that a failed call leaves everything in place. */
export function useDeleteData(onBeforeClose: () => void) {
  const { session, launcher } = useAppServices();
  return useAction(async (scope: DeletionScope) => {
    if (scope === 'account') await session.callEndpoint(accountEndpoints.deleteAccount, {});
    if (scope === 'everywhere') await session.callEndpoint(syncEndpoints.deleteWorkspace, {});
    onBeforeClose();
    await launcher.deleteLocalWorkspace({ signsOut: scope === 'account' });
  });
}
