import type { Replica } from '../workspace/openReplica';

/** Lists the codes that this device knows, the current one first. */
export async function listRecoveryCodes(replica: Replica): Promise<string[]> {
  return (await replica.readState('recoveryCodes')) ?? [];
}

/** Makes `code` the one that is shown, and that new backups are made under. */
export async function setCurrentRecoveryCode(replica: Replica, code: string): Promise<void> {
  const recoveryCodes = [...new Set([code, ...(await listRecoveryCodes(replica))])];
  await replica.writeState({ recoveryCodes });
}

/** Keeps `code`, which becomes the current one only when this device has no other. */
export async function addRecoveryCode(replica: Replica, code: string): Promise<void> {
  const recoveryCodes = [...new Set([...(await listRecoveryCodes(replica)), code])];
  await replica.writeState({ recoveryCodes });
}
