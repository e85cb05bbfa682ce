import { Mutex } from 'async-mutex';
import type { Clock } from '../../domain/common/time';
import type { RecordKind } from '../../domain/workspace/recordKinds';
import type { Unsubscribe } from '../../platform/types/base';
import type { SqlDatabase, SqlStatement } from '../../platform/types/storage';
import {
  buildLocalStateStatements,
  type LocalState,
  type LocalStateUpdate,
  readLocalState,
} from './localState';
import { migrateWorkspace } from './migrations';
import {
  createTransaction,
  type PendingChanges,
  PURGE_STATEMENTS,
  type Transaction,
} from './transaction';

/** The last group of a UUID. Every record's version repeats the id, so it is kept short. */
const REPLICA_ID_LENGTH = 12;

export interface WorkspaceChange {
  affectsKind(kind: RecordKind): boolean;
}

/** This device's copy of a workspace, below the plan's limits. Sync and restores write to it. */
export interface Replica {
  id: string;
  clock: Clock;
  /** Write to it directly only inside `runWrite`. */
  database: SqlDatabase;
  queryRows: SqlDatabase['queryRows'];
  /** Runs `work` while no other write runs, commits `changes` atomically and notifies listeners. */
  runWrite<Value>(
    work: (transaction: Transaction, changes: PendingChanges) => Value | Promise<Value>,
  ): Promise<Value>;
  /** Commits `statements` atomically. They must not change the content of a live record. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  readState<Name extends keyof LocalState>(name: Name): Promise<LocalState[Name] | null>;
  writeState(update: LocalStateUpdate): Promise<void>;
  subscribeToChanges(listener: (change: WorkspaceChange) => void): Unsubscribe;
  close(): Promise<void>;
}

async function getOrCreateReplicaId(database: SqlDatabase, createId: () => string) {
  const storedId = await readLocalState(database, 'replicaId');
  if (storedId) return storedId;
  const replicaId = createId().slice(-REPLICA_ID_LENGTH);
  await database.executeBatch(buildLocalStateStatements({ replicaId }));
  return replicaId;
}

export async function openReplica(
  database: SqlDatabase,
  clock: Clock,
  createId: () => string,
): Promise<Replica> {
  await migrateWorkspace(database);
  const id = await getOrCreateReplicaId(database, createId);
  const writeMutex = new Mutex();
  const listeners = new Set<(change: WorkspaceChange) => void>();

  function notifyListeners({ hasCascade, changedKinds }: PendingChanges): void {
    if (!hasCascade && changedKinds.size === 0) return;
    const affectsKind = (kind: RecordKind) => hasCascade || changedKinds.has(kind);
    listeners.forEach(listener => listener({ affectsKind }));
  }

  const executeBatch = (statements: SqlStatement[]) =>
    writeMutex.runExclusive(() => database.executeBatch(statements));

  return {
    id,
    clock,
    database,
    executeBatch,
    queryRows: (sql, parameters) => database.queryRows(sql, parameters),
    readState: name => readLocalState(database, name),
    writeState: update => executeBatch(buildLocalStateStatements(update)),

    runWrite: work =>
      writeMutex.runExclusive(async () => {
        const { transaction, changes } = createTransaction(clock.now(), id);
        const value = await work(transaction, changes);
        if (changes.hasDeletion) changes.statements.push(...PURGE_STATEMENTS);
        if (changes.statements.length > 0) await database.executeBatch(changes.statements);
        notifyListeners(changes);
        return value;
      }),

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => writeMutex.runExclusive(() => database.close()),
  };
}
