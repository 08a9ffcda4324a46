import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Bite } from './entities';
import { getEpochDay, recordTime, type RecordedTime, type Time } from './recordedTime';

export const WATCH_PERIOD_DAYS = 42;
/** The removal time defaults to about the bite time, so a shorter interval says nothing. */
const MIN_ATTACHMENT_MINUTES = 15;

export type BiteTimeFields = Pick<Bite, 'bittenAt' | 'bittenAtOffset'>;

export function getBiteTime({ bittenAt, bittenAtOffset }: BiteTimeFields): RecordedTime {
  return { at: bittenAt, atOffset: bittenAtOffset };
}

export function getRemovalTime({ removedAt, removedAtOffset }: Bite): RecordedTime | null {
  return removedAt === null || removedAtOffset === null
    ? null
    : { at: removedAt, atOffset: removedAtOffset };
}

/** Day 0 is the bite's own calendar date. */
export function getDayOffset(bite: BiteTimeFields, time: Time): number {
  return getEpochDay(time) - getEpochDay(getBiteTime(bite));
}

export function hasWatchEnded(bite: BiteTimeFields, time: Time): boolean {
  return getDayOffset(bite, time) > WATCH_PERIOD_DAYS;
}

/** A bite is watched from `bittenAt` to the end of day `WATCH_PERIOD_DAYS`. */
export function isWatched(bite: BiteTimeFields, time: Time): boolean {
  return !hasWatchEnded(bite, time) && bite.bittenAt <= recordTime(time).at;
}

/** Returns null when the start or the end is unknown, and below `MIN_ATTACHMENT_MINUTES`. */
export function getAttachmentMinutes({
  bittenAt,
  removedAt,
  timeBasis,
}: Pick<Bite, 'bittenAt' | 'removedAt' | 'timeBasis'>): number | null {
  if (timeBasis !== 'bitten' || removedAt === null) {
    return null;
  }
  const minutes = differenceInMinutes(removedAt, bittenAt);
  return minutes < MIN_ATTACHMENT_MINUTES ? null : minutes;
}
