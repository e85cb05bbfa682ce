import { bytesToHex } from '@noble/hashes/utils.js';
import { isRefusedWith } from '../../contract/errors';
import { syncEndpoints, syncRefusals, type WrappedSyncKey } from '../../contract/sync';
import type { AppPlatform } from '../../platform/types';
import type { Session } from '../backend/createSession';
import { UserFacingError } from '../userFacingError';
import { buildLocalStateStatements } from '../workspace/localState';
import type { Replica } from '../workspace/openReplica';
import { PURGE_STATEMENTS } from '../workspace/transaction';
import { type BlobCodec, createBlobCodec } from './blobCodec';
import type { ShouldPause } from './fileTransfers';
import { KEY_BYTE_COUNT, unwrapSyncKey, wrapSyncKey } from './keys';
import { resetSyncProgress } from './pullRecords';
import { listRecoveryCodes, setCurrentRecoveryCode } from './recoveryCodes';
import { syncFiles } from './syncFiles';
import { syncRecords } from './syncRecords';

const MAX_CONCURRENT_TRANSFERS = 4;

export interface SyncClientOptions {
  replica: Replica;
  platform: Pick<AppPlatform, 'cipher' | 'getRandomBytes'>;
  callEndpoint: Session['callEndpoint'];
  createId(): string;
}

/** `needsNewCode` when the account has no synced workspace, and `needsExistingCode` when it has. */
type LinkOutcome = 'linked' | 'needsNewCode' | 'needsExistingCode';

interface RoundControls {
  onProgress?(): void;
  shouldPauseFiles?: ShouldPause;
}

/** Links a replica to the account's workspace on the server, and syncs it when asked. */
export function createSyncClient({ replica, platform, callEndpoint, createId }: SyncClientOptions) {
  const { cipher } = platform;
  let codec: BlobCodec | null = null;
  let concurrency = MAX_CONCURRENT_TRANSFERS;

  async function tryLink(remote: WrappedSyncKey, recoveryCode: string): Promise<boolean> {
    const syncLink = await unwrapSyncKey(cipher, remote, recoveryCode);
    if (!syncLink) return false;
    codec = null;
    await setCurrentRecoveryCode(replica, recoveryCode);
    await resetSyncProgress(replica, { syncLink, lastSyncedAt: null, isRemovedFromServer: null });
    return true;
  }

  async function linkNewWorkspace(recoveryCode: string): Promise<LinkOutcome> {
    const syncKeyHex = bytesToHex(platform.getRandomBytes(KEY_BYTE_COUNT));
    const proposed = await wrapSyncKey(
      cipher,
      { workspaceId: createId(), syncKeyHex },
      recoveryCode,
    );
    // If another device has just created the workspace, the server answers with that one.
    const remote = await callEndpoint(syncEndpoints.createWorkspace, proposed);
    return (await tryLink(remote, recoveryCode)) ? 'linked' : 'needsExistingCode';
  }

  /** Turns sync on if a recovery code that this device already has is enough. */
  async function linkWithKnownCode(): Promise<LinkOutcome> {
    const { workspace: remote } = await callEndpoint(syncEndpoints.getWorkspace, {});
    const knownCodes = await listRecoveryCodes(replica);
    if (!remote) return knownCodes.length > 0 ? linkNewWorkspace(knownCodes[0]) : 'needsNewCode';
    for (const code of knownCodes) {
      if (await tryLink(remote, code)) return 'linked';
    }
    return 'needsExistingCode';
  }

  async function linkWithEnteredCode(recoveryCode: string): Promise<void> {
    const { workspace: remote } = await callEndpoint(syncEndpoints.getWorkspace, {});
    if (!remote) throw new UserFacingError('sync.errors.nothingSynced');
    if (!(await tryLink(remote, recoveryCode))) throw new UserFacingError('sync.errors.wrongCode');
  }

  function removeLink({ isRemovedFromServer = false } = {}): Promise<void> {
    return replica.executeBatch([
      ...buildLocalStateStatements({ syncLink: null, isRemovedFromServer }),
      ...PURGE_STATEMENTS,
    ]);
  }

  /** Syncs records and then files. Calls must not overlap. */
  async function runRound({
    onProgress = () => undefined,
    shouldPauseFiles = () => false,
  }: RoundControls = {}) {
    const link = await replica.readState('syncLink');
    if (!link) return { unreadableFileCount: 0 };
    codec ??= await createBlobCodec(cipher, link);
    const connection = { replica, workspaceId: link.workspaceId, codec, callEndpoint, onProgress };
    try {
      await syncRecords(connection);
      const outcome = await syncFiles(connection, { concurrency, shouldPause: shouldPauseFiles });
      concurrency = Math.min(concurrency + 1, MAX_CONCURRENT_TRANSFERS);
      return outcome;
    } catch (error) {
      // On a slow link, concurrent chunks all time out where one alone would not.
      concurrency = 1;
      // A server response alone never deletes this device's copy.
      if (isRefusedWith(error, syncRefusals.workspaceGone)) {
        await removeLink({ isRemovedFromServer: true });
      }
      throw error;
    }
  }

  return { linkWithKnownCode, linkWithEnteredCode, removeLink, runRound };
}
