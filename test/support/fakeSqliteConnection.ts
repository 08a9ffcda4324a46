import { File } from 'expo-file-system';
import initSqlJs from 'sql.js';

function prepareStatement(sqlite, source) {
  function executeStatement(parameters, convertRow) {
    const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(source, parameters);
    const rows = values.map((row) => convertRow(row, columns));
    return { changes: sqlite.getRowsModified(), getAllSync: () => rows };
  }

  return {
    executeSync: (parameters) =>
      executeStatement(parameters, (row, columns) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      ),
    executeForRawResultSync: (parameters) => executeStatement(parameters, (row) => row),
    finalizeSync: () => undefined,
  };
}

/** Stands in for `openDatabaseAsync`: sql.js on a file of expo-file-system, written on closing. */
export async function openFakeConnection(fileName, _options, directoryUri) {
  const file = new File(directoryUri, fileName);
  if (!file.exists) {
    file.create({ intermediates: true });
  }
  const sqlite = new (await initSqlJs()).Database(await file.bytes());
  let hasCommitted = false;
  return {
    prepareSync: (source) => {
      hasCommitted ||= source === 'commit';
      return prepareStatement(sqlite, source);
    },
    closeAsync: async () => {
      if (hasCommitted) {
        file.write(sqlite.export());
      }
      sqlite.close();
    },
  };
}
