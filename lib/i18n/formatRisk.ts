import type { TFunction } from 'i18next';

import type { RecentPlace } from '@/lib/db/recentPlaceQueries';
import type { BiteLocation } from '@/lib/domain/entities';
import { getDistrict, hasAmbiguousName, type RiskDistrict } from '@/lib/domain/risk/districts';
import { isWholeDistrict, type Place } from '@/lib/domain/risk/places';
import type { RiskResult } from '@/lib/domain/risk/riskResult';

/** Adds the type where a city and a rural district have the same name. */
export function formatDistrictName(t: TFunction, district: RiskDistrict): string {
  const { name, isCity } = district;
  if (!hasAmbiguousName(district)) {
    return name;
  }
  return t(isCity ? 'risk.district.cityName' : 'risk.district.ruralName', { name });
}

/** Marks a rural district as one, unless its name does, as in `Ortenaukreis`. */
function formatParentDistrict(t: TFunction, district: RiskDistrict): string {
  const { name, isCity } = district;
  return isCity || /kreis|region/i.test(name)
    ? formatDistrictName(t, district)
    : t('risk.district.parentName', { name });
}

/** What tells `place` from its namesakes: its type or its municipality and district, and its state. */
export function listPlaceDetails(t: TFunction, place: Place): string[] {
  const { district, locality } = place;
  if (isWholeDistrict(place)) {
    return [t(district.isCity ? 'risk.district.city' : 'risk.district.rural'), district.state];
  }
  const municipalityName = locality?.municipalityName ?? district.name;
  return [
    ...(municipalityName === district.name ? [] : [municipalityName]),
    formatParentDistrict(t, district),
    ...(district.state === district.name ? [] : [district.state]),
  ];
}

export function formatRecentPlace(
  t: TFunction,
  { placeText, riskDistrictId, isOutside }: RecentPlace,
): string {
  const district = getDistrict(riskDistrictId);
  const parts = [
    placeText !== district?.name && placeText,
    district && formatParentDistrict(t, district),
    isOutside && t('risk.stored.abroad'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function formatResult(t: TFunction, { status, district }: RiskResult): string {
  const statusText = t(`risk.statuses.${status}`);
  return district ? `${statusText}: ${formatDistrictName(t, district)}` : statusText;
}

/** Rounds up, so that a position never reads as more accurate than it is. */
export function formatAccuracy(t: TFunction, accuracyMeters: number): string {
  const meters = Math.ceil(accuracyMeters);
  return meters < 1000
    ? t('risk.accuracy.meters', { meters })
    : t('risk.accuracy.kilometers', { kilometers: Math.ceil(meters / 1000) });
}

/** A stored result as the two lines of a row. Returns null when nothing was captured. */
export function describeStoredRisk(
  t: TFunction,
  { lat, riskDistrictId, riskStatus, riskDatasetYear }: BiteLocation,
): { title: string; subtitle: string } | null {
  if (riskStatus === 'unknown' && lat === null) {
    return null;
  }
  const district = getDistrict(riskDistrictId);
  const status = t(`risk.statuses.${riskStatus}`);
  const fallbackTitle = t(
    riskStatus === 'outside' && lat === null ? 'risk.stored.abroad' : 'risk.stored.position',
  );
  return {
    title: district ? formatDistrictName(t, district) : fallbackTitle,
    subtitle:
      riskDatasetYear === null
        ? status
        : t('risk.stored.statusWithYear', { status, year: riskDatasetYear }),
  };
}
