import { ConnectionError } from '../../contract/errors';
import type { DeviceServices } from '../createDeviceServices';
import type { Replica } from '../workspace/openReplica';
import { startSyncService, type SyncService } from './startSyncService';

/** Starts sync for the account at `address`, and triggers it whenever the server may be reachable again. */
export async function startAccountSync(
  services: DeviceServices,
  replica: Replica,
  address: string,
): Promise<SyncService> {
  const { platform, session, connectivityStore, createId } = services;
  const sync = await startSyncService({
    replica,
    platform,
    createId,
    canReachServer: () =>
      connectivityStore.getState().isOnline && !session.store.getState().isExpired,
    async callEndpoint(endpoint, input) {
      if (session.store.getState().account?.address !== address) {
        throw new ConnectionError(`Call to ${endpoint.path} was made after its account signed out`);
      }
      return session.callEndpoint(endpoint, input);
    },
  });

  const subscriptions = [
    connectivityStore.subscribe(({ isOnline }) => isOnline && sync.requestSync()),
    services.subscribeToForeground(isInForeground => isInForeground && sync.requestSync()),
    session.store.subscribe((_current, previous) => previous.isExpired && sync.requestSync()),
  ];
  return {
    ...sync,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      return sync.stop();
    },
  };
}
