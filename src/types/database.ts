export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app calls. */
export interface DatabaseConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type OpenConnection = () => Promise<DatabaseConnection>;
