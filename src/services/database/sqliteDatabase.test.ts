import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteDatabase } from './sqliteDatabase';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => mockStatement });
});

test('each opening gets a connection of its own', async () => {
  await openSqliteDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('lellow.db', { useNewConnection: true });
});

test('a statement is finalized after its rows are read', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([[1]]);
  mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync });
  mockStatement.finalizeAsync.mockResolvedValue(undefined);
  await (await openSqliteDatabase()).query('select ?', [1]);
  expect(mockStatement.finalizeAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    getAllAsync.mock.invocationCallOrder[0],
  );
});

test("a failed finalize does not hide the statement's error", async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  mockStatement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));
  const connection = await openSqliteDatabase();
  await expect(connection.query('insert', [])).rejects.toThrow('database or disk is full');
});
