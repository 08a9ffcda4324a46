import type { TFunction } from 'i18next';

import { countBitesAndRashes, type TimeBasisFields } from '@/lib/domain/rashRecords';

/** 3 bites, 1 rash, or 2 bites and 1 rash */
export function formatRecordCount(t: TFunction, records: TimeBasisFields[]): string {
  const { biteCount, rashCount } = countBitesAndRashes(records);
  const bites = t('terms.biteCount', { count: biteCount });
  if (rashCount === 0) {
    return bites;
  }
  const rashes = t('journal.rashCount', { count: rashCount });
  return biteCount === 0 ? rashes : t('journal.bitesAndRashes', { bites, rashes });
}

/** Mia, or Mia (3 bites) */
export function formatPersonRecords(
  t: TFunction,
  personName: string | null,
  records: TimeBasisFields[],
): string {
  const recordCount = formatRecordCount(t, records);
  if (personName === null) {
    return recordCount;
  }
  return records.length === 1 ? personName : `${personName} (${recordCount})`;
}
