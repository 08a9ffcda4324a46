import { logError } from '@/lib/adapters/logError';

it('logs the operation and the error name without the message', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

  logError('mutation', new TypeError('Failed query: insert into person, params: Mia'));

  expect(warnSpy.mock.calls).toEqual([['mutation failed with TypeError']]);
});
