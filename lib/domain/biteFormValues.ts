// The initial values of the bite form for each way of opening it.
import type { BiteFormValues } from './biteSchema';
import type { BiteDetail, BiteLocation, RemovalMethod } from './entities';
import { selectBitePhotos } from './photo';

export const UNKNOWN_LOCATION: BiteLocation = {
  lat: null,
  lon: null,
  riskDistrictId: null,
  riskStatus: 'unknown',
  riskDatasetYear: null,
};

export function getNewBiteValues(now: Date, personName: string): BiteFormValues {
  return {
    personName,
    bittenAt: now,
    isBiteTimeUnknown: false,
    removedAt: null,
    bodySite: null,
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

/** For a tick that was just removed with a first-aid guide. */
export function getRemovedTickValues(
  now: Date,
  personName: string,
  removalMethod: RemovalMethod,
): BiteFormValues {
  return {
    ...getNewBiteValues(now, personName),
    isBiteTimeUnknown: true,
    removedAt: now,
    removalMethod,
  };
}

/** Copies only the person, times and location of `bite`. */
export function getAdditionalTickValues(bite: BiteDetail): BiteFormValues {
  const { lat, lon, riskDistrictId, riskStatus, riskDatasetYear } = bite;
  return {
    ...getNewBiteValues(new Date(bite.bittenAt), bite.personName ?? ''),
    isBiteTimeUnknown: bite.isBiteTimeUnknown,
    removedAt: bite.removedAt === null ? null : new Date(bite.removedAt),
    location: { lat, lon, riskDistrictId, riskStatus, riskDatasetYear },
    placeText: bite.placeText ?? '',
  };
}

export function getStoredBiteValues(bite: BiteDetail): BiteFormValues {
  return {
    ...getAdditionalTickValues(bite),
    bodySite: bite.bodySite,
    bodySiteText: bite.bodySiteText ?? '',
    removalMethod: bite.removalMethod,
    tickIntact: bite.tickIntact,
    photos: selectBitePhotos(bite.photos),
    note: bite.note,
  };
}
