import {
  ANDROID_DATABASE_PATH,
  type DB,
  IOS_LIBRARY_PATH,
  isSQLCipher,
  open,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { DatabaseProvider, SqlDatabase, SqlValue } from '../types/storage';
import { deleteIfPresent } from './fileSystem';

const DATABASE_DIRECTORY = `${Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH}/workspaces`;

const getFileName = (name: string) => `${name}.db`;
const getFilePath = (name: string) => `${DATABASE_DIRECTORY}/${getFileName(name)}`;

async function prepareDirectory(): Promise<void> {
  if (!(await BlobUtil.fs.exists(DATABASE_DIRECTORY))) await BlobUtil.fs.mkdir(DATABASE_DIRECTORY);
  // The key never leaves this device, so a restored copy could not be opened. Android's manifest
  // excludes the app from backups.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(DATABASE_DIRECTORY);
}

function wrapConnection(connection: DB): SqlDatabase {
  return {
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(sql, parameters);
      for (const row of rows) {
        for (const column in row) {
          const value = row[column];
          if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
        }
      }
      return rows as Row[];
    },
    async executeBatch(statements) {
      if (statements.length === 0) return;
      await connection.executeBatch(
        statements.map(({ sql, parameters }) => (parameters?.length ? [sql, parameters] : [sql])),
      );
    },
    close: () => connection.closeAsync(),
  };
}

export const sqlCipherDatabaseProvider: DatabaseProvider = {
  hasDatabase: name => BlobUtil.fs.exists(getFilePath(name)),
  async deleteDatabase(name) {
    for (const suffix of ['', '-journal', '-wal', '-shm']) {
      await deleteIfPresent(getFilePath(name) + suffix);
    }
  },
  async openDatabase(name, keyHex) {
    // Plain SQLite accepts a key and ignores it.
    if (!isSQLCipher())
      throw new Error('op-sqlite was built without SQLCipher; see "op-sqlite" in package.json');
    await prepareDirectory();
    return wrapConnection(
      open({
        name: getFileName(name),
        location: DATABASE_DIRECTORY,
        encryptionKey: `x'${keyHex}'`,
      }),
    );
  },
};
