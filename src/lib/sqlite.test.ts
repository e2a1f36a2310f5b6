import { openDatabaseAsync } from 'expo-sqlite';

import { MAX_STATEMENT_COUNT, openSqlConnection } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Each statement returns its latest parameters as its only row, or fails for `['fail']`. */
async function openConnection() {
  const statements = [];
  const listOpenSql = () => statements.filter(({ isOpen }) => isOpen).map(({ sql }) => sql);
  async function prepareAsync(sql) {
    const statement = { sql, isOpen: true, params: [] };
    statements.push(statement);
    return {
      async executeAsync(params) {
        if (params[0] === 'fail') throw new Error('constraint failed');
        statement.params = params;
        return { getAllAsync: async () => [statement.params] };
      },
      async finalizeAsync() {
        statement.isOpen = false;
      },
    };
  }
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync, closeAsync: async () => {} });
  return { connection: await openSqlConnection('test.db'), statements, listOpenSql };
}

it('prepares a repeated statement once', async () => {
  const { connection, statements } = await openConnection();

  await connection.getAllAsync('SELECT ?', [1]);
  const rows = await connection.getAllAsync('SELECT ?', [2]);

  expect(rows).toEqual([[2]]);
  expect(statements).toHaveLength(1);
});

it('gives concurrent runs of one statement their own cursors', async () => {
  const { connection, listOpenSql } = await openConnection();
  await connection.getAllAsync('SELECT ?', [0]);

  const results = await Promise.all([1, 2].map((id) => connection.getAllAsync('SELECT ?', [id])));

  expect(results).toEqual([[[1]], [[2]]]);
  expect(listOpenSql()).toEqual(['SELECT ?']);
});

it('finalizes a statement that fails', async () => {
  const { connection, listOpenSql } = await openConnection();

  await expect(connection.runAsync('SELECT ?', ['fail'])).rejects.toThrow('constraint failed');

  expect(listOpenSql()).toEqual([]);
});

it('finalizes the least recently used statement beyond MAX_STATEMENT_COUNT', async () => {
  const { connection, statements } = await openConnection();
  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1)
    await connection.getAllAsync(`SELECT ${index}`, []);

  await connection.getAllAsync('SELECT 0', []);
  await connection.getAllAsync('SELECT -1', []);

  expect(statements.filter(({ isOpen }) => !isOpen).map(({ sql }) => sql)).toEqual(['SELECT 1']);
});

it('finalizes every statement on closing', async () => {
  const { connection, listOpenSql } = await openConnection();
  await connection.getAllAsync('SELECT 1', []);
  await connection.getAllAsync('SELECT 2', []);

  await connection.closeAsync();

  expect(listOpenSql()).toEqual([]);
});
