import type { SqlDatabase, SqlStatement } from '../../platform/types/storage';

type RowSource = Pick<SqlDatabase, 'queryRows'>;

export function buildPutContentStatement(fileId: string, bytes: Uint8Array): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO file_contents (id, bytes) VALUES (?, ?)',
    parameters: [fileId, bytes],
  };
}

export async function readFileContent(source: RowSource, fileId: string) {
  const rows = await source.queryRows<{ bytes: Uint8Array }>(
    'SELECT bytes FROM file_contents WHERE id = ?',
    [fileId],
  );
  return rows.at(0)?.bytes ?? null;
}

/** Lists the files in use whose content this device has. */
export async function listStoredFileIds(source: RowSource): Promise<string[]> {
  const rows = await source.queryRows<{ id: string }>(
    'SELECT id FROM file_contents INTERSECT SELECT id FROM retained_files',
  );
  return rows.map(row => row.id);
}

/** Lists the files in use whose content has not arrived from another device yet. */
export function listMissingFiles(source: RowSource) {
  return source.queryRows<{ id: string; byteLength: number }>(
    `SELECT DISTINCT id, body ->> '$.byteLength' AS byteLength FROM retained_files
     WHERE id NOT IN (SELECT id FROM file_contents)`,
  );
}
