import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '@/lib/adapters/openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const notes = sqliteTable('notes', { id: integer(), body: text() });
const ROWS = [
  { id: 1, body: 'first' },
  { id: 2, body: 'second' },
];

let statements;

/** Like expo-sqlite's statement, it reads rows lazily and throws once it is finalized. */
function createFakeStatement(source) {
  const statement = {
    isFinalized: false,
    executeSync: (parameters) => executeStatement(parameters, ROWS),
    executeForRawResultSync: (parameters) => executeStatement(parameters, ROWS.map(Object.values)),
    finalizeSync() {
      statement.isFinalized = true;
    },
  };

  function executeStatement(parameters, rows) {
    if (source === 'invalid') {
      throw new Error('constraint failed');
    }
    statement.parameters = parameters;
    return { changes: 2, lastInsertRowId: 7, getAllSync: () => readRows(rows) };
  }

  function readRows(rows) {
    if (statement.isFinalized) {
      throw new Error('statement.isFinalized is true');
    }
    return rows;
  }

  statements.push(statement);
  return statement;
}

beforeEach(() => {
  statements = [];
  openDatabaseAsync
    .mockReset()
    .mockImplementation(async () => ({ prepareSync: createFakeStatement, closeAsync: jest.fn() }));
});

describe('openDatabase', () => {
  it('opens the database in the directory that is excluded from backup', async () => {
    await openDatabase('tickmark.db');

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'tickmark.db',
      { useNewConnection: true },
      expect.stringContaining(`${Paths.document.uri}journal`),
    );
  });

  it('closes the earlier connection to the same file', async () => {
    await openDatabase('tickmark.db');
    const firstConnection = await openDatabaseAsync.mock.results[0].value;

    await openDatabase('tickmark.db');

    expect(firstConnection.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('succeeds when called again after a failure', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(openDatabase('tickmark.db')).rejects.toThrow('disk I/O error');
    await expect(openDatabase('tickmark.db')).resolves.toHaveProperty('select');
  });
});

describe('the opened database', () => {
  let database;

  beforeEach(async () => {
    database = await openDatabase('tickmark.db');
  });

  describe.each([
    ['select().all()', () => database.select().from(notes).all(), ROWS],
    ['select().get()', () => database.select().from(notes).get(), ROWS[0]],
    ['all(sql)', () => database.all(sql`select * from notes`), ROWS],
    ['get(sql)', () => database.get(sql`select * from notes`), ROWS[0]],
    ['delete().run()', () => database.delete(notes).run(), { changes: 2, lastInsertRowId: 7 }],
  ])('%s', (_queryName, runQuery, expectedResult) => {
    it('returns the result', () => {
      expect(runQuery()).toEqual(expectedResult);
    });

    it('finalizes its statement', () => {
      runQuery();

      expect(statements).toMatchObject([{ isFinalized: true }]);
    });
  });

  it.each([
    ['select', () => database.select().from(notes).where(eq(notes.id, 2)).all()],
    ['delete', () => database.delete(notes).where(eq(notes.id, 2)).run()],
  ])('binds the parameters of a %s', (_queryName, runQuery) => {
    runQuery();

    expect(statements).toMatchObject([{ parameters: [2] }]);
  });

  it('finalizes BEGIN, the failed statement and ROLLBACK', () => {
    expect(() => database.transaction((transaction) => transaction.run(sql`invalid`))).toThrow();

    expect(statements.map(({ isFinalized }) => isFinalized)).toEqual([true, true, true]);
  });
});
