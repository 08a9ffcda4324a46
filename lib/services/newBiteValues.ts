import { selectBiteDetail } from '@/lib/db/biteDetailQueries';
import { getAdditionalTickValues, getNewBiteValues } from '@/lib/domain/biteFormValues';
import type { BiteFormValues } from '@/lib/domain/biteSchema';

import { loadPersonProfiles } from './personProfiles';
import type { ServiceContext } from './serviceContext';

export type NewBiteParameters = Partial<Record<'sourceBiteId' | 'timeBasis', string>>;

/** Returns the name of the default person, or else of the only person. The unnamed person counts as one. */
function loadPreselectedName(context: ServiceContext): string {
  const profiles = loadPersonProfiles(context);
  const profile = profiles.length === 1 ? profiles[0] : profiles.find(({ isDefault }) => isDefault);
  return profile?.person?.name ?? '';
}

/** Returns null when `sourceBiteId` names a deleted bite. */
export function loadNewBiteValues(
  context: ServiceContext,
  parameters: NewBiteParameters,
): BiteFormValues | null {
  if (parameters.sourceBiteId !== undefined) {
    const sourceBite = selectBiteDetail(context.database, parameters.sourceBiteId);
    return sourceBite && getAdditionalTickValues(sourceBite);
  }
  const values = getNewBiteValues(context.getCurrentTime(), loadPreselectedName(context));
  return parameters.timeBasis === 'noticed' ? { ...values, timeBasis: 'noticed' } : values;
}
