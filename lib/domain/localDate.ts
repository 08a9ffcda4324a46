import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local calendar date of `time`, such as `2027-06-10`, for ids and file names. */
export function formatLocalIsoDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
