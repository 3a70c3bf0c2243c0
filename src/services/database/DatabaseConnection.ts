export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes access and issues BEGIN and COMMIT. */
export interface DatabaseConnection {
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
