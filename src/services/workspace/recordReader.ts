import type { WorkspaceRecord } from '../../domain/workspace/record';
import type { RecordKind, RecordsByKind } from '../../domain/workspace/recordKinds';
import type { FileContent } from '../../platform/types/files';
import type { SqlDatabase } from '../../platform/types/storage';
import { readFileContent } from './fileContents';

export interface RecordFilter {
  courseId?: string;
  examId?: string;
}

/** Returned records are shared and must not be mutated. An unchanged record keeps its identity. */
export interface RecordReader {
  getRecord<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordsByKind[Kind] | null>;
  /** The order is unspecified. */
  listRecords<Kind extends RecordKind>(
    kind: Kind,
    filter?: RecordFilter,
  ): Promise<RecordsByKind[Kind][]>;
  countRecords(kind: RecordKind, filter?: RecordFilter): Promise<number>;
  /** False for a record that this device has never had. */
  isRecordDeleted(kind: RecordKind, id: string): Promise<boolean>;
  /** Resolves null when the file is deleted, or when its content has not been synced yet. */
  readFile(fileId: string): Promise<FileContent | null>;
}

interface VersionRow {
  id: string;
  updated_at: number;
}

function buildCondition(kind: RecordKind, { courseId, examId }: RecordFilter = {}) {
  let condition = `kind = ? AND state = 'live'`;
  const parameters: string[] = [kind];
  if (courseId !== undefined) {
    condition += ' AND course_id = ?';
    parameters.push(courseId);
  }
  if (examId !== undefined) {
    condition += ' AND exam_id = ?';
    parameters.push(examId);
  }
  return { condition, parameters };
}

/**
 * Reads records through a cache, so that listing again after one edit parses one record. Every new
 * version has a greater `updatedAt`, also one from sync or a backup, which marks an entry as stale.
 */
export function createRecordReader(database: SqlDatabase): RecordReader {
  const cachesByKind = new Map<RecordKind, Map<string, WorkspaceRecord>>();

  async function loadRecords<Kind extends RecordKind>(
    kind: Kind,
    condition: string,
    parameters: string[],
  ): Promise<RecordsByKind[Kind][]> {
    const cache = cachesByKind.get(kind) ?? new Map<string, WorkspaceRecord>();
    cachesByKind.set(kind, cache);

    const versions = await database.queryRows<VersionRow>(
      `SELECT id, updated_at FROM records WHERE ${condition}`,
      parameters,
    );
    const staleIds = versions
      .filter(row => cache.get(row.id)?.updatedAt !== row.updated_at)
      .map(row => row.id);
    if (staleIds.length > 0) {
      const rows = await database.queryRows<VersionRow & { body: string | null }>(
        `SELECT id, updated_at, body FROM records
         WHERE kind = ? AND id IN (SELECT value FROM json_each(?))`,
        [kind, JSON.stringify(staleIds)],
      );
      for (const row of rows) {
        if (row.body === null) cache.delete(row.id);
        else cache.set(row.id, Object.assign(JSON.parse(row.body), { updatedAt: row.updated_at }));
      }
    }
    return versions.flatMap(row => cache.get(row.id) ?? []) as RecordsByKind[Kind][];
  }

  const reader: RecordReader = {
    async getRecord(kind, id) {
      const [record] = await loadRecords(kind, `kind = ? AND id = ? AND +state = 'live'`, [
        kind,
        id,
      ]);
      return record ?? null;
    },
    listRecords(kind, filter) {
      const { condition, parameters } = buildCondition(kind, filter);
      return loadRecords(kind, condition, parameters);
    },
    async countRecords(kind, filter) {
      const { condition, parameters } = buildCondition(kind, filter);
      const [row] = await database.queryRows<{ record_count: number }>(
        `SELECT count(*) AS record_count FROM records WHERE ${condition}`,
        parameters,
      );
      return row.record_count;
    },
    async isRecordDeleted(kind, id) {
      const tombstones = await database.queryRows(
        `SELECT 1 FROM records WHERE kind = ? AND id = ? AND state <> 'live'`,
        [kind, id],
      );
      return tombstones.length > 0;
    },
    async readFile(fileId) {
      const file = await reader.getRecord('file', fileId);
      const bytes = await readFileContent(database, fileId);
      return file && bytes && { name: file.name, mimeType: file.mimeType, bytes };
    },
  };

  return reader;
}
