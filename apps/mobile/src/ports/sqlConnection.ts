export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  execute(statement: string, parameters: SqlValue[]): Promise<{ rows: unknown[]; changeCount: number }>;
  close(): Promise<void>;
}
