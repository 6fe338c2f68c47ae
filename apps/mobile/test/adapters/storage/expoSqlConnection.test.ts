import { openDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlConnection } from '../../../src/adapters/storage/expoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let statement;
let connection;
beforeEach(async () => {
  statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn().mockResolvedValue() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  connection = await openExpoSqlConnection('concerts.db');
});

test('a statement binds its parameters and returns rows and the change count', async () => {
  statement.executeAsync.mockResolvedValue({ changes: 1, getAllAsync: async () => [{ id: 'a' }] });

  const result = await connection.execute('DELETE FROM events WHERE id = ? RETURNING id', ['a']);

  expect(statement.executeAsync).toHaveBeenCalledWith(['a']);
  expect(result).toEqual({ rows: [{ id: 'a' }], changeCount: 1 });
});

test('a failed statement is finalized and keeps its own error', async () => {
  statement.executeAsync.mockRejectedValue(new Error('disk full'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));

  await expect(connection.execute('DELETE FROM events', [])).rejects.toThrow('disk full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
