import { randomBytes, randomUUID } from 'node:crypto';
import { groupConflicts } from '../../../src/domain/sync/groupConflicts';
import { webCipher } from '../../../src/platform/web/cipher';
import type { Session } from '../../../src/services/backend/createSession';
import { createSyncClient } from '../../../src/services/sync/createSyncClient';
import { setCurrentRecoveryCode } from '../../../src/services/sync/recoveryCodes';
import { createTestWorkspace } from '../createTestWorkspace';

export const RECOVERY_CODE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const cryptoPlatform = {
  cipher: webCipher,
  getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
};

type Connection = Pick<Session, 'callEndpoint'>;
type WorkspaceOptions = Parameters<typeof createTestWorkspace>[0];

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

/** Pass an earlier device's `database` and `clock` to simulate a restart. */
export async function openSyncDevice(connection: Connection, options?: WorkspaceOptions) {
  const context = await createTestWorkspace(options);
  const clientOptions = {
    replica: context.replica,
    platform: cryptoPlatform,
    callEndpoint: connection.callEndpoint,
    createId: () => randomUUID(),
  };
  return {
    ...context,
    clientOptions,
    client: createSyncClient(clientOptions),
    listConflicts: async () => groupConflicts(await context.workspace.listRecords('syncConflict')),
  };
}

/** Returns a new device with sync turned on under RECOVERY_CODE. */
export async function createLinkedDevice(connection: Connection, options?: WorkspaceOptions) {
  const device = await openSyncDevice(connection, options);
  await setCurrentRecoveryCode(device.replica, RECOVERY_CODE);
  await device.client.linkWithKnownCode();
  return device;
}

/** Syncs each device in order and then all but the last again, so that all hold the same data. */
export async function syncAll(devices: SyncDevice[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)]) await device.client.runRound();
}
