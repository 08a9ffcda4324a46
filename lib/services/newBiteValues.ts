import { selectBiteDetail } from '@/lib/db/biteDetailQueries';
import { selectDefaultPersonName } from '@/lib/db/personQueries';
import {
  getAdditionalTickValues,
  getNewBiteValues,
  getRemovedTickValues,
} from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import { parseRemovalMethod } from '@/lib/domain/removalMethod';

import type { ServiceContext } from './serviceContext';

export type NewBiteParameters = Partial<
  Record<'removalMethod' | 'sourceBiteId' | 'timeBasis', string>
>;

/** Returns null when `sourceBiteId` names a deleted bite. */
export function loadNewBiteValues(
  { database, getCurrentTime }: ServiceContext,
  parameters: NewBiteParameters,
): BiteFormValues | null {
  if (parameters.sourceBiteId !== undefined) {
    const sourceBite = selectBiteDetail(database, parameters.sourceBiteId);
    return sourceBite && getAdditionalTickValues(sourceBite);
  }
  const personName = selectDefaultPersonName(database);
  if (parameters.timeBasis === 'noticed') {
    return { ...getNewBiteValues(getCurrentTime(), personName), timeBasis: 'noticed' };
  }
  const removalMethod = parseRemovalMethod(parameters.removalMethod);
  return removalMethod
    ? getRemovedTickValues(getCurrentTime(), personName, removalMethod)
    : getNewBiteValues(getCurrentTime(), personName);
}
