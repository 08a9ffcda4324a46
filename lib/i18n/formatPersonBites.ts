import type { TFunction } from 'i18next';

/** Mia, or Mia (3 bites) */
export function formatPersonBites(
  t: TFunction,
  personName: string | null,
  biteCount: number,
): string {
  const bites = t('terms.biteCount', { count: biteCount });
  if (personName === null) {
    return bites;
  }
  return biteCount === 1 ? personName : `${personName} (${bites})`;
}
