import { type Remote, wrap } from 'comlink';
import type { DatabaseProvider, SqlDatabase } from '../../types/storage';
import type { SqliteWorkerApi } from './worker';

export function createWebDatabaseProvider(): DatabaseProvider {
  let worker: Remote<SqliteWorkerApi> | undefined;
  const getWorker = () => {
    worker ??= wrap(new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' }));
    return worker;
  };

  return {
    hasDatabase: name => getWorker().hasDatabase(name),
    async openDatabase(name, keyHex) {
      // Without this, a browser may evict the workspace when its disk is nearly full.
      void navigator.storage.persist();
      const remote = await getWorker().openDatabase(name, keyHex);
      // A plain object, because React's dev tooling reads arbitrary properties of a Comlink proxy.
      return {
        queryRows: (sql, parameters) => remote.queryRows(sql, parameters),
        executeBatch: statements => remote.executeBatch(statements),
        close: () => remote.close(),
      } as SqlDatabase;
    },
  };
}
