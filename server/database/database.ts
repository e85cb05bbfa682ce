import pg from 'pg';
import type { Logger } from 'pino';
import type * as z from 'zod';

/** Each query states its row schema and how many rows it expects. */
export interface Queryable {
  queryRows<Row>(schema: z.ZodType<Row>, sql: string, parameters?: unknown[]): Promise<Row[]>;
  queryOptional<Row>(
    schema: z.ZodType<Row>,
    sql: string,
    parameters?: unknown[],
  ): Promise<Row | null>;
  queryOne<Row>(schema: z.ZodType<Row>, sql: string, parameters?: unknown[]): Promise<Row>;
  /** Returns the number of rows affected. */
  execute(sql: string, parameters?: unknown[]): Promise<number>;
}

export interface Database extends Queryable {
  pool: pg.Pool;
  runTransaction<Value>(work: (transaction: Queryable) => Promise<Value>): Promise<Value>;
  close(): Promise<void>;
}

const statementNamesBySql = new Map<string, string>();

/** Names `sql`, so that PostgreSQL parses and plans it once for each connection. */
function toPreparedStatement(sql: string, values?: unknown[]): pg.QueryConfig {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return { name, text: sql, values };
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  const queryRows: Queryable['queryRows'] = async (schema, sql, parameters) => {
    const { rows } = await client.query(toPreparedStatement(sql, parameters));
    return rows.map(row => schema.parse(row));
  };
  return {
    queryRows,
    async queryOptional(schema, sql, parameters) {
      const rows = await queryRows(schema, sql, parameters);
      if (rows.length > 1) throw new Error(`Expected at most 1 row, got ${rows.length}: ${sql}`);
      return rows[0] ?? null;
    },
    async queryOne(schema, sql, parameters) {
      const rows = await queryRows(schema, sql, parameters);
      if (rows.length !== 1) throw new Error(`Expected 1 row, got ${rows.length}: ${sql}`);
      return rows[0];
    },
    async execute(sql, parameters) {
      const { rowCount } = await client.query(toPreparedStatement(sql, parameters));
      return rowCount ?? 0;
    },
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // An unhandled 'error' event ends the process, and a checked-out client emits its own.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return {
    ...createQueryable(pool),
    pool,
    close: () => pool.end(),
    async runTransaction(work) {
      const client = await pool.connect();
      let isConnectionBroken = false;
      try {
        await client.query('BEGIN');
        const value = await work(createQueryable(client));
        await client.query('COMMIT');
        return value;
      } catch (error) {
        await client.query('ROLLBACK').catch(() => {
          isConnectionBroken = true;
        });
        throw error;
      } finally {
        client.release(isConnectionBroken);
      }
    },
  };
}
