import { sqlite } from '../sqlite';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

beforeEach(() => jest.clearAllMocks());

it('returns the rows of a statement as arrays', async () => {
  mockStatement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  const connection = await sqlite.openDatabase('user.db');

  const rows = await connection.executeStatement('SELECT ?, ?', ['WO-1042', 2]);

  expect(rows).toEqual([['WO-1042', 2]]);
});

it('finalizes a statement that fails', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await sqlite.openDatabase('user.db');

  await expect(connection.executeStatement('VACUUM', [])).rejects.toThrow('disk is full');

  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});
