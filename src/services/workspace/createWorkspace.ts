import type { Clock } from '../../domain/common/time';
import type { LimitedResource } from '../../domain/plan/plan';
import type { Unsubscribe } from '../../platform/types/base';
import type { Replica, WorkspaceChange } from './openReplica';
import { createPlanLimits, type PlanLimitOptions } from './planLimits';
import { createRecordReader, type RecordReader } from './recordReader';
import type { Transaction } from './transaction';

export type { WorkspaceChange };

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

interface WorkspaceOptions extends Omit<PlanLimitOptions, 'clock'> {
  createId(): string;
}

/** The interface through which the user's own work reads and writes `replica`. */
export function createWorkspace(replica: Replica, options: WorkspaceOptions): Workspace {
  const { clock } = replica;
  const reader = createRecordReader(replica.database);
  const planLimits = createPlanLimits(reader, { ...options, clock });

  return {
    ...reader,
    clock,
    createId: options.createId,
    assertCapacity: planLimits.assertCapacity,
    getUsedCount: planLimits.getUsedCount,
    subscribeToChanges: replica.subscribeToChanges,
    close: replica.close,

    runTransaction: work =>
      replica.runWrite(async (transaction, changes) => {
        const value = await work(transaction);
        await planLimits.assertChangesAllowed(changes);
        await planLimits.recordScanUsage(transaction, changes.scannedSheetCount);
        return value;
      }),
  };
}
