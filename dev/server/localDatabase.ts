import { userInfo } from 'node:os';
import pg from 'pg';

export const MIGRATIONS_DIRECTORY = 'server/migrations';

/** The PostgreSQL server on which development and tests create their own databases. */
function getMaintenanceUrl(): string {
  const userName = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${userName}@localhost:5432/postgres`;
}

async function withMaintenanceClient(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getMaintenanceUrl(),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await withMaintenanceClient(async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${client.escapeIdentifier(databaseName)}`);
  });
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function dropDatabase(databaseName: string): Promise<void> {
  return withMaintenanceClient(client =>
    client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
