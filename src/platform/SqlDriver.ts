export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
