export type SqlValue = string | number | null | Uint8Array;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface SqlDatabase {
  /** BLOB columns are returned as Uint8Array. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction: all take effect, or none. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** Encrypted SQLite databases, by name. */
export interface DatabaseProvider {
  hasDatabase(name: string): Promise<boolean>;
  /** Creates the database if it is absent. `keyHex` is a raw 256-bit SQLCipher key. */
  openDatabase(name: string, keyHex: string): Promise<SqlDatabase>;
}
