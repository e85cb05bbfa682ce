import { sumBy } from '../../domain/common/collections';
import { type Clock, toIsoDate } from '../../domain/common/time';
import {
  FREE_LIMITS,
  isProActive,
  type LimitedResource,
  type Plan,
  PlanLimitError,
} from '../../domain/plan/plan';
import type { RecordReader } from './recordReader';
import type { PendingChanges, Transaction } from './transaction';

export interface PlanLimitOptions {
  clock: Clock;
  deviceId: string;
  getPlan(): Plan;
}

/** The only enforcement of free-tier limits. Every transaction passes through it. */
export function createPlanLimits(
  reader: RecordReader,
  { clock, deviceId, getPlan }: PlanLimitOptions,
) {
  const getCurrentMonth = () => toIsoDate(clock.now()).slice(0, 7);
  const isUnlimited = () => isProActive(getPlan(), clock.now());

  async function getUsedCount(resource: LimitedResource): Promise<number> {
    if (resource === 'courses') return reader.countRecords('course');
    if (resource === 'questions') return reader.countRecords('question');
    const usages = await reader.listRecords('scanUsage');
    return sumBy(usages, usage => (usage.month === getCurrentMonth() ? usage.sheetCount : 0));
  }

  /** Throws PlanLimitError unless `requestedCount` more can be created. */
  async function assertCapacity(resource: LimitedResource, requestedCount: number): Promise<void> {
    if (requestedCount === 0 || isUnlimited()) return;
    const usedCount = await getUsedCount(resource);
    if (usedCount + requestedCount > FREE_LIMITS[resource]) {
      throw new PlanLimitError(resource, usedCount, requestedCount);
    }
  }

  async function countCreated(kind: 'course' | 'question', changes: PendingChanges) {
    const putIds = changes.putIdsByKind.get(kind);
    if (!putIds) return 0;
    const existing = await reader.listRecords(kind);
    return putIds.size - existing.filter(record => putIds.has(record.id)).length;
  }

  async function assertChangesAllowed(changes: PendingChanges): Promise<void> {
    if (isUnlimited()) return;
    await assertCapacity('courses', await countCreated('course', changes));
    await assertCapacity('questions', await countCreated('question', changes));
    await assertCapacity('monthlySheets', changes.scannedSheetCount);
  }

  async function recordScanUsage(transaction: Transaction, addedCount: number): Promise<void> {
    if (addedCount === 0) return;
    const month = getCurrentMonth();
    const id = `${month}:${deviceId}`;
    const previousCount = (await reader.getRecord('scanUsage', id))?.sheetCount ?? 0;
    transaction.putRecord('scanUsage', { id, month, sheetCount: previousCount + addedCount });
  }

  return { getUsedCount, assertCapacity, assertChangesAllowed, recordScanUsage };
}
