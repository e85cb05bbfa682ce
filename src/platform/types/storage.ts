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

interface TabLockRequest {
  /** Asks the tab that holds the lock to give it up. */
  takesOver: boolean;
  /** Called when another tab takes over. It must close every database before it resolves. */
  onTakeover(): Promise<void>;
}

export interface TabLock {
  /** Resolves false when another tab holds the lock. */
  acquireLock(request: TabLockRequest): Promise<boolean>;
}

/** Encrypted SQLite databases, by name. */
export interface DatabaseProvider {
  hasDatabase(name: string): Promise<boolean>;
  /** Creates the database if it is absent. `keyHex` is a raw 256-bit SQLCipher key. */
  openDatabase(name: string, keyHex: string): Promise<SqlDatabase>;
  /** The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
  /** In a browser, the other methods may be called only by the tab that holds this. */
  tabLock?: TabLock;
}
