import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

function runQuery(
  connection: SQLiteDatabase,
  source: string,
  executeStatement: (statement: SQLiteStatement) => QueryResult,
): QueryResult {
  const statement = connection.prepareSync(source);
  try {
    const result = executeStatement(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Drizzle's Expo driver never finalizes a statement, and garbage collection does not either.
 * This client finalizes each one after reading its rows. It has only the methods that Drizzle calls.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  return {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runQuery(connection, source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runQuery(connection, source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  } as unknown as SQLiteDatabase;
}
