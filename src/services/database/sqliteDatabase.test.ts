import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteDatabase } from './sqliteDatabase';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockCloseAsync = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async () => mockStatement,
    closeAsync: mockCloseAsync,
  });
});

test('each opening gets a connection of its own', async () => {
  await openSqliteDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('lellow.db', { useNewConnection: true });
});

test('a statement is finalized before its connection closes', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[1]] });
  const connection = await openSqliteDatabase();
  expect(await connection.query('select ?', [1])).toEqual([[1]]);
  await connection.close();
  expect(mockStatement.finalizeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    mockCloseAsync.mock.invocationCallOrder[0],
  );
});

test("a failed finalize does not hide the statement's error", async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  mockStatement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));
  const connection = await openSqliteDatabase();
  await expect(connection.query('insert', [])).rejects.toThrow('database or disk is full');
});
