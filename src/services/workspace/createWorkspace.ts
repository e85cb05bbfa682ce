import { Mutex } from 'async-mutex';
import type { Clock } from '../../domain/common/time';
import type { LimitedResource } from '../../domain/plan/plan';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { Unsubscribe } from '../../platform/types/base';
import type { SqlDatabase } from '../../platform/types/storage';
import { migrateWorkspace } from './migrations';
import { createPlanLimits, type PlanLimitOptions } from './planLimits';
import { createRecordReader, type RecordReader } from './recordReader';
import { createTransaction, type Transaction } from './transaction';

export interface WorkspaceChange {
  affectsKind(kind: RecordKind): boolean;
}

export interface Workspace extends RecordReader {
  clock: Clock;
  createId(): string;
  /**
   * Runs `work` while no other write runs, then commits its writes atomically. Nothing is written
   * if `work` throws or a plan limit is exceeded. Calls must not be nested.
   */
  runTransaction<Value>(work: (transaction: Transaction) => Value | Promise<Value>): Promise<Value>;
  /** Throws PlanLimitError now, so that a limit is reported before long work starts. */
  assertCapacity(resource: LimitedResource, requestedCount: number): Promise<void>;
  getUsedCount(resource: LimitedResource): Promise<number>;
  subscribeToChanges(listener: (change: WorkspaceChange) => void): Unsubscribe;
  close(): Promise<void>;
}

export interface WorkspaceOptions extends PlanLimitOptions {
  database: SqlDatabase;
  createId(): string;
}

export async function createWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { database, clock, createId } = options;
  await migrateWorkspace(database);

  const { reader } = createRecordReader(database);
  const planLimits = createPlanLimits(reader, options);
  const writeMutex = new Mutex();
  const listeners = new Set<(change: WorkspaceChange) => void>();

  return {
    ...reader,
    clock,
    createId,
    assertCapacity: planLimits.assertCapacity,
    getUsedCount: planLimits.getUsedCount,

    runTransaction: work =>
      writeMutex.runExclusive(async () => {
        const { transaction, changes } = createTransaction(clock.now());
        const value = await work(transaction);
        await planLimits.assertChangesAllowed(changes);
        await planLimits.recordScanUsage(transaction, changes.scannedSheetCount);
        await database.executeBatch(changes.statements);

        const affectsKind = (kind: RecordKind) =>
          changes.hasCascade || changes.changedKinds.has(kind);
        listeners.forEach(listener => listener({ affectsKind }));
        return value;
      }),

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => writeMutex.runExclusive(() => database.close()),
  };
}
