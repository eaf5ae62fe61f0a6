export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface Database {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

export interface DatabasePort {
  open: () => Promise<Database>;
  /** Keeps the present file, and has the next `open` start a new one. Gives the kept file's path. */
  setAside: () => Promise<string>;
  /** Deletes every file that has been set aside. */
  discardSetAside: () => Promise<void>;
}
