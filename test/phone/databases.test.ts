import { beforeEach, expect, jest, test } from '@jest/globals';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { sqlCipherDatabaseProvider } from '../../src/platform/native/databases';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, exists: async () => true },
  ios: { excludeFromBackupKey: async () => undefined },
}));

const KEY_HEX = 'ab'.repeat(32);

const openDatabase = () => sqlCipherDatabaseProvider.openDatabase('workspace', KEY_HEX);

beforeEach(() => {
  jest.mocked(open).mockReset();
  jest.mocked(isSQLCipher).mockReturnValue(true);
});

test('a build without SQLCipher opens no database', async () => {
  jest.mocked(isSQLCipher).mockReturnValue(false);
  await expect(openDatabase()).rejects.toThrow('without SQLCipher');
  expect(open).not.toHaveBeenCalled();
});

test('the key is passed as a raw key, which SQLCipher does not stretch', async () => {
  await openDatabase();
  expect(open).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: `x'${KEY_HEX}'` }));
});

test('a BLOB column is returned as a Uint8Array', async () => {
  const rows = [{ id: 'scan', bytes: Uint8Array.of(1, 2).buffer }];
  jest.mocked(open).mockReturnValue({ execute: async () => ({ rows, rowsAffected: 0 }) });
  const database = await openDatabase();
  expect(await database.queryRows('SELECT id, bytes FROM files')).toStrictEqual([
    { id: 'scan', bytes: Uint8Array.of(1, 2) },
  ]);
});
