import { DATASET_YEAR } from '@/lib/domain/risk/districts';

import { GENGENBACH } from './positions';
import { createTestDevice } from './testDevice';
import { pressButton, typeText } from './userActions';

/** Returns a device that gets its fix without delay, in the year after `DATASET_YEAR`. */
export async function createDeviceInGengenbach() {
  const device = await createTestDevice(`${DATASET_YEAR + 1}-06-10T12:00`);
  Object.assign(device.dependencies.positionProvider, { position: GENGENBACH, fixDelayMs: 0 });
  return device;
}

export async function pickKiel() {
  await pressButton('Choose a district');
  await typeText('District, city or state', 'kiel');
  await pressButton(/^Kiel/);
}
