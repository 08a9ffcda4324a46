import initSqlJs, { type Database as SqliteConnection } from 'sql.js';

import type { DatabaseFiles } from '@/lib/dependencies';
import { DATABASE_FILE_NAME } from '@/lib/domain/storagePaths';

interface MemoryDatabases {
  /** Creates the database when it is missing. */
  openConnection: (fileName: string) => SqliteConnection;
  databaseFiles: DatabaseFiles;
}

/** In-memory SQLite databases by file name. `databaseFile` is the content of `DATABASE_FILE_NAME`. */
export async function createMemoryDatabases(databaseFile?: Uint8Array): Promise<MemoryDatabases> {
  const { Database } = await initSqlJs();
  const connections = new Map([[DATABASE_FILE_NAME, new Database(databaseFile)]]);
  return {
    openConnection: (fileName) => {
      const connection = connections.get(fileName) ?? new Database();
      connections.set(fileName, connection);
      return connection;
    },
    databaseFiles: {
      hasFile: async (fileName) => connections.has(fileName),
      deleteFile: async (fileName) => {
        connections.get(fileName)?.close();
        connections.delete(fileName);
      },
      renameFile: async (fileName, newFileName) => {
        const connection = connections.get(fileName);
        if (!connection || connections.has(newFileName)) {
          throw new Error(`fileName ${fileName} is missing, or newFileName ${newFileName} exists`);
        }
        connections.delete(fileName);
        connections.set(newFileName, new Database(connection.export()));
        connection.close();
      },
    },
  };
}
