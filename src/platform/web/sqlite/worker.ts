import initializeSqlite from '@evolu/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { waitForFileHandles } from './waitForFileHandles';
import { wrapWasmDatabase } from './wrapWasmDatabase';

/** SQLite3 Multiple Ciphers adds this function, which the package's types omit. */
interface CipherApi {
  sqlite3mc_vfs_create(vfsName: string, makeDefault: number): number;
}

/** A database needs a pool slot for itself and one for its journal. */
const SLOTS_PER_DATABASE = 2;
/** Each page is one call to the file system, which costs more than encrypting it. */
const PAGE_SIZE_BYTES = 16_384;

async function openFilePool() {
  const [sqlite] = await Promise.all([initializeSqlite(), waitForFileHandles()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  (sqlite.capi as unknown as CipherApi).sqlite3mc_vfs_create('opfs-sahpool', 0);
  return { sqlite, pool };
}

const filePool = openFilePool();
const getFilePath = (name: string) => `/${name}.db`;

const workerApi = {
  async hasDatabase(name: string) {
    const { pool } = await filePool;
    return pool.getFileNames().includes(getFilePath(name));
  },
  async deleteDatabase(name: string) {
    const { pool } = await filePool;
    pool.unlink(getFilePath(name));
    pool.unlink(`${getFilePath(name)}-journal`);
  },
  async releaseFiles() {
    const opened = await filePool.catch(() => null);
    opened?.pool.pauseVfs();
  },
  async openDatabase(name: string, keyHex: string) {
    const { sqlite, pool } = await filePool;
    await pool.reserveMinimumCapacity(pool.getFileCount() + SLOTS_PER_DATABASE);
    const database = new sqlite.oo1.DB(
      `file:${getFilePath(name)}?vfs=multipleciphers-opfs-sahpool`,
    );
    database.exec(`
      PRAGMA cipher = 'sqlcipher';
      PRAGMA legacy = 4;
      PRAGMA legacy_page_size = ${PAGE_SIZE_BYTES};
      PRAGMA key = "x'${keyHex}'";
      PRAGMA temp_store = MEMORY;
    `);
    return proxy(wrapWasmDatabase(database));
  },
};

export type SqliteWorkerApi = typeof workerApi;

expose(workerApi);
