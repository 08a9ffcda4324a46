import { openJournal } from '@/lib/services/openJournal';
import { createTestDevice } from '@/test/support/testDevice';

afterEach(() => jest.useRealTimers());

describe('openJournal', () => {
  it('rejects when the database has not opened after 15 s', async () => {
    const { dependencies } = await createTestDevice();
    jest.useFakeTimers();

    const result = openJournal({ ...dependencies, openDatabase: () => new Promise(jest.fn()) });
    await Promise.allSettled([result, jest.advanceTimersByTimeAsync(15_000)]);

    await expect(result).rejects.toThrow('openDatabase exceeded timeoutMs 15000');
  });

  it('logs a failure to list the photo files', async () => {
    const device = await createTestDevice();
    device.dependencies.photoStorage.listPaths = () => Promise.reject(new Error('EIO'));

    await openJournal(device.dependencies);

    expect(device.loggedOperationNames).toEqual(['deleteUnreferencedFiles']);
  });
});
