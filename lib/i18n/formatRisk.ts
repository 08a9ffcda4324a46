import type { TFunction } from 'i18next';

import type { BiteLocation } from '@/lib/domain/entities';
import { getDistrict, hasAmbiguousName, type RiskDistrict } from '@/lib/domain/risk/districts';
import type { RiskResult } from '@/lib/domain/risk/riskResult';

/** Adds the type where a city and a rural district have the same name. */
export function formatDistrictName(t: TFunction, district: RiskDistrict): string {
  const { name, isCity } = district;
  if (!hasAmbiguousName(district)) {
    return name;
  }
  return t(isCity ? 'risk.district.cityName' : 'risk.district.ruralName', { name });
}

export function formatDistrictType(t: TFunction, { isCity }: RiskDistrict): string {
  return t(isCity ? 'risk.district.city' : 'risk.district.rural');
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
  return {
    title: district ? formatDistrictName(t, district) : t('risk.stored.position'),
    subtitle:
      riskDatasetYear === null
        ? status
        : t('risk.stored.statusWithYear', { status, year: riskDatasetYear }),
  };
}
