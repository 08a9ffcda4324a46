// The initial values of the bite form for each way of opening it.
import type { BiteFormValues } from './biteSchema';
import { getBiteTime, getRemovalTime } from './biteTimes';
import type { BiteDetail, BiteLocation, RemovalMethod } from './entities';
import { selectBitePhotos } from './photo';
import { getEpochDay, type Time } from './recordedTime';

export const UNKNOWN_LOCATION: BiteLocation = {
  lat: null,
  lon: null,
  riskDistrictId: null,
  riskStatus: 'unknown',
  riskDatasetYear: null,
};

export function getNewBiteValues(bittenAt: Time, personName: string): BiteFormValues {
  return {
    personName,
    bittenAt,
    timeBasis: 'found',
    removedAt: null,
    bodySite: null,
    bodySide: null,
    bodyPin: null,
    bodySiteText: '',
    removalMethod: 'unknown',
    tickIntact: null,
    location: UNKNOWN_LOCATION,
    placeText: '',
    photos: [],
    analysis: null,
    note: '',
  };
}

/** What "The tick is out" states: the tick was found and removed at `now`. */
export function getRemovalValues(
  now: Date,
  removalMethod: RemovalMethod,
): Pick<BiteFormValues, 'bittenAt' | 'removedAt' | 'removalMethod'> {
  return { bittenAt: now, removedAt: now, removalMethod };
}

/** A removal that is added to a past bite starts on the day of that bite. */
export function getDefaultRemovalTime(bittenAt: Time, now: Date): Time {
  return getEpochDay(bittenAt) === getEpochDay(now) ? now : bittenAt;
}

/** Copies only the person, times and location of `bite`. */
export function getAdditionalTickValues(bite: BiteDetail): BiteFormValues {
  const { lat, lon, riskDistrictId, riskStatus, riskDatasetYear } = bite;
  return {
    ...getNewBiteValues(getBiteTime(bite), bite.personName ?? ''),
    timeBasis: bite.timeBasis,
    removedAt: getRemovalTime(bite),
    location: { lat, lon, riskDistrictId, riskStatus, riskDatasetYear },
    placeText: bite.placeText ?? '',
  };
}

export function getStoredBiteValues(bite: BiteDetail): BiteFormValues {
  return {
    ...getAdditionalTickValues(bite),
    bodySite: bite.bodySite,
    bodySide: bite.bodySide,
    bodyPin: bite.bodyPin,
    bodySiteText: bite.bodySiteText ?? '',
    removalMethod: bite.removalMethod,
    tickIntact: bite.tickIntact,
    photos: selectBitePhotos(bite.photos),
    note: bite.note,
  };
}
