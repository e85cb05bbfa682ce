import { type Remote, wrap } from 'comlink';
import type { DatabaseProvider, SqlDatabase } from '../../types/storage';
import { createTabLock } from './createTabLock';
import type { SqliteWorkerApi } from './worker';

export function createWebDatabaseProvider(): DatabaseProvider {
  let running: { worker: Worker; api: Remote<SqliteWorkerApi> } | null = null;

  function getWorkerApi(): Remote<SqliteWorkerApi> {
    if (!running) {
      const worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
      running = { worker, api: wrap(worker) };
    }
    return running.api;
  }

  async function stopWorker(): Promise<void> {
    await running?.api.releaseFiles();
    running?.worker.terminate();
    running = null;
  }

  return {
    tabLock: createTabLock(stopWorker),
    hasDatabase: name => getWorkerApi().hasDatabase(name),
    deleteDatabase: name => getWorkerApi().deleteDatabase(name),
    async openDatabase(name, keyHex) {
      // Without this, a browser may evict the workspace when its disk is nearly full.
      void navigator.storage.persist();
      const remote = await getWorkerApi().openDatabase(name, keyHex);
      // A plain object, because React's dev tooling reads arbitrary properties of a Comlink proxy.
      return {
        queryRows: (sql, parameters) => remote.queryRows(sql, parameters),
        executeBatch: statements => remote.executeBatch(statements),
        close: () => remote.close(),
      } as SqlDatabase;
    },
  };
}
