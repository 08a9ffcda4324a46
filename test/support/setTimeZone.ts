import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only a change to the original resets the date cache.
const realEnvironment = runInThisContext('process.env');
const defaultTimeZone = realEnvironment.TZ;

afterEach(() => setTimeZone(defaultTimeZone));

export function setTimeZone(timeZone) {
  realEnvironment.TZ = timeZone;
}
