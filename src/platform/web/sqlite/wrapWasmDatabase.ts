import type { Database, PreparedStatement } from '@evolu/sqlite-wasm';
import type { SqlDatabase, SqlValue } from '../../types/storage';

interface CachedStatement {
  statement: PreparedStatement;
  columnNames: string[];
}

export function wrapWasmDatabase(database: Database): SqlDatabase {
  // Values are always bound, so the number of distinct statements is small.
  const statementsBySql = new Map<string, CachedStatement>();

  function prepareStatement(sql: string): CachedStatement {
    const statement = database.prepare(sql);
    const cached = {
      statement,
      columnNames: statement.columnCount ? statement.getColumnNames() : [],
    };
    statementsBySql.set(sql, cached);
    return cached;
  }

  function runStatement<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    const { statement, columnNames } = statementsBySql.get(sql) ?? prepareStatement(sql);
    try {
      if (parameters?.length) statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        const entries = columnNames.map((name, index) => [name, statement.get(index)]);
        rows.push(Object.fromEntries(entries));
      }
      statement.reset(true);
      return rows;
    } catch (error) {
      statementsBySql.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    queryRows: async (sql, parameters) => runStatement(sql, parameters),
    async executeBatch(statements) {
      database.transaction(() => {
        for (const { sql, parameters } of statements) runStatement(sql, parameters);
      });
    },
    async close() {
      // SQLite keeps the file open for as long as a statement is not finalized.
      statementsBySql.forEach(({ statement }) => statement.finalize());
      database.close();
    },
  };
}
