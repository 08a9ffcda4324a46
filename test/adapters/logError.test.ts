import { logError } from '@/lib/adapters/logError';
import { MissingRecordError } from '@/lib/db/missingRecordError';

afterEach(() => jest.restoreAllMocks());

it('logs the operation and the error name without the message', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

  logError('mutation', new TypeError('Failed query: insert into person, params: Mia'));

  expect(warnSpy.mock.calls).toEqual([['mutation failed with TypeError']]);
});

it("logs the name of one of the app's own errors", () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

  logError('mutation', new MissingRecordError('biteId', 'a1'));

  expect(warnSpy).toHaveBeenCalledWith('mutation failed with MissingRecordError');
});
