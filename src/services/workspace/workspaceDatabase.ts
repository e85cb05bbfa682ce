import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { AppPlatform } from '../../platform/types';
import type { SqlDatabase } from '../../platform/types/storage';
import { UserFacingError } from '../userFacingError';

const KEY_BYTE_COUNT = 32;

type StoragePlatform = Pick<AppPlatform, 'secrets' | 'databases' | 'getRandomBytes'>;

/** Derived from the address, not the account id, so that a rebuilt server orphans no workspace. */
function getDatabaseName(accountAddress: string): string {
  return `workspace-${bytesToHex(sha256(utf8ToBytes(accountAddress))).slice(0, 32)}`;
}

const getSecretName = (databaseName: string) => `${databaseName}.key`;

async function getOrCreateKey(platform: StoragePlatform, databaseName: string): Promise<string> {
  const secretName = getSecretName(databaseName);
  const storedKey = await platform.secrets.getItem(secretName).catch((cause: unknown) => {
    throw new UserFacingError('workspace.keyUnavailable', {}, { cause });
  });
  if (storedKey !== null) return storedKey;

  // A new key could never open an existing database, and would replace the one that can.
  if (await platform.databases.hasDatabase(databaseName)) {
    throw new UserFacingError('workspace.keyUnavailable');
  }
  const newKey = bytesToHex(platform.getRandomBytes(KEY_BYTE_COUNT));
  await platform.secrets.setItem(secretName, newKey);
  return newKey;
}

/** Opens the account's encrypted database, creating it and its key on first use. */
export async function openWorkspaceDatabase(
  platform: StoragePlatform,
  accountAddress: string,
): Promise<SqlDatabase> {
  const databaseName = getDatabaseName(accountAddress);
  return platform.databases.openDatabase(
    databaseName,
    await getOrCreateKey(platform, databaseName),
  );
}

/** The database goes first: a database that is left without its key would block the next launch. */
export async function deleteWorkspaceDatabase(
  platform: StoragePlatform,
  accountAddress: string,
): Promise<void> {
  const databaseName = getDatabaseName(accountAddress);
  await platform.databases.deleteDatabase(databaseName);
  await platform.secrets.removeItem(getSecretName(databaseName));
}
