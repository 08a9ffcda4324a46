import { UTCDateMini } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';

/** A UTC time with the offset, in minutes, at which it was entered. It is always shown in that offset. */
export interface RecordedTime {
  at: string;
  atOffset: number;
}

/** A Date is a time in the phone's current zone. */
export type Time = RecordedTime | Date;

/** Truncates a Date to the minute and fixes its offset. */
export function recordTime(time: Time): RecordedTime {
  return time instanceof Date
    ? { at: startOfMinute(time).toISOString(), atOffset: 0 - time.getTimezoneOffset() }
    : { at: time.at, atOffset: time.atOffset };
}

function getWallClockMs(time: Time): number {
  return time instanceof Date
    ? time.getTime() - time.getTimezoneOffset() * millisecondsInMinute
    : Date.parse(time.at) + time.atOffset * millisecondsInMinute;
}

/** Returns a date whose getters, and so `format`, give the date and time as they were entered. */
export function getWallClock(time: Time): Date {
  return new UTCDateMini(getWallClockMs(time));
}

/** Returns the calendar date of `time` as the number of days since 1 January 1970. */
export function getEpochDay(time: Time): number {
  return Math.floor(getWallClockMs(time) / millisecondsInDay);
}

/** Returns the local Date that a date picker shows for `time`. */
export function convertToPickerDate(time: Time): Date {
  // ISO text without its Z is parsed as local time.
  return new Date(new Date(getWallClockMs(time)).toISOString().replace('Z', ''));
}

/** A time that was entered in another zone is corrected in that zone. */
export function applyPickerDate(previousTime: Time, pickerDate: Date): Time {
  const { at, atOffset } = recordTime(previousTime);
  if (atOffset === recordTime(new Date(at)).atOffset) {
    return pickerDate;
  }
  const instantMs = getWallClockMs(pickerDate) - atOffset * millisecondsInMinute;
  return { at: startOfMinute(instantMs).toISOString(), atOffset };
}

/** Exceeds `previousUpdatedAt` even after the clock went back, so that a restore prefers the edit. */
export function getUpdateTime(now: Date, previousUpdatedAt?: string): string {
  const earliestMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
