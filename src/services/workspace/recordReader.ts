import type { WorkspaceRecord } from '../../domain/workspace/record';
import type { RecordKind, RecordsByKind } from '../../domain/workspace/recordKinds';
import type { FileContent } from '../../platform/types/files';
import type { SqlDatabase } from '../../platform/types/storage';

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
  /** Resolves null when the file is deleted, or when its content has not been synced yet. */
  readFile(fileId: string): Promise<FileContent | null>;
}

interface VersionRow {
  id: string;
  updated_at: number;
}

function buildCondition(kind: RecordKind, { courseId, examId }: RecordFilter = {}) {
  let condition = 'kind = ? AND is_deleted = 0';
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

/** Reads records through a cache, so that listing again after one edit parses one record. */
export function createRecordReader(database: SqlDatabase) {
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
      const [record] = await loadRecords(kind, 'kind = ? AND id = ? AND NOT is_deleted', [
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
    async readFile(fileId) {
      const file = await reader.getRecord('file', fileId);
      const [row] = await database.queryRows<{ bytes: Uint8Array }>(
        'SELECT bytes FROM file_contents WHERE id = ?',
        [fileId],
      );
      return file && row ? { name: file.name, mimeType: file.mimeType, bytes: row.bytes } : null;
    },
  };

  return { reader, clearCache: (kind: RecordKind) => cachesByKind.delete(kind) };
}
