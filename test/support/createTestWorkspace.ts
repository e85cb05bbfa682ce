import { randomUUID } from 'node:crypto';
import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import type { Plan } from '../../src/domain/plan/plan';
import type { SqlDatabase } from '../../src/platform/types/storage';
import { wrapWasmDatabase } from '../../src/platform/web/sqlite/wrapWasmDatabase';
import { createWorkspace } from '../../src/services/workspace/createWorkspace';
import { openReplica } from '../../src/services/workspace/openReplica';
import { createTestClock, type TestClock } from './createTestClock';

const PRO_PLAN: Plan = { tier: 'pro', expiresAt: null };

let sqliteModule: Promise<Sqlite3Static> | undefined;

export async function createMemoryDatabase(): Promise<SqlDatabase> {
  sqliteModule ??= import('@evolu/sqlite-wasm').then(({ default: initialize }) => initialize());
  return wrapWasmDatabase(new (await sqliteModule).oo1.DB(':memory:'));
}

interface TestWorkspaceOptions {
  plan?: Plan;
  clock?: TestClock;
  /** Pass an earlier workspace's database to simulate a restart. */
  database?: SqlDatabase;
  deviceId?: string;
}

export async function createTestWorkspace(options: TestWorkspaceOptions = {}) {
  const { plan = PRO_PLAN, clock = createTestClock(), deviceId = 'test-device' } = options;
  const database = options.database ?? (await createMemoryDatabase());
  const createId = () => randomUUID();
  const replica = await openReplica(database, clock, createId);
  const workspace = createWorkspace(replica, { deviceId, createId, getPlan: () => plan });
  return { workspace, replica, database, clock };
}
