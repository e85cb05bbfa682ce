import type { Database, PreparedStatement } from '@evolu/sqlite-wasm';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../types/storage';

function runStatements(database: Database, statements: SqlStatement[]): void {
  const preparedBySql = new Map<string, PreparedStatement>();
  try {
    for (const { sql, parameters } of statements) {
      const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
      preparedBySql.set(sql, prepared);
      if (parameters?.length) prepared.bind(parameters);
      prepared.stepReset();
    }
  } finally {
    preparedBySql.forEach(prepared => prepared.finalize());
  }
}

export function wrapWasmDatabase(database: Database): SqlDatabase {
  return {
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      return database.selectObjects(sql, parameters?.length ? parameters : undefined) as Row[];
    },
    async executeBatch(statements) {
      database.transaction(() => runStatements(database, statements));
    },
    close: async () => database.close(),
  };
}
