import { selectBiteDetail } from '@/lib/db/biteDetailQueries';
import { selectDefaultPersonName } from '@/lib/db/personQueries';
import { getAdditionalTickValues, getNewBiteValues } from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';

import type { ServiceContext } from './serviceContext';

export type NewBiteParameters = Partial<Record<'sourceBiteId' | 'timeBasis', string>>;

/** Returns null when `sourceBiteId` names a deleted bite. */
export function loadNewBiteValues(
  { database, getCurrentTime }: ServiceContext,
  parameters: NewBiteParameters,
): BiteFormValues | null {
  if (parameters.sourceBiteId !== undefined) {
    const sourceBite = selectBiteDetail(database, parameters.sourceBiteId);
    return sourceBite && getAdditionalTickValues(sourceBite);
  }
  const values = getNewBiteValues(getCurrentTime(), selectDefaultPersonName(database));
  return parameters.timeBasis === 'noticed' ? { ...values, timeBasis: 'noticed' } : values;
}
