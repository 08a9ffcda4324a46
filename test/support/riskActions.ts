import { screen } from '@testing-library/react-native';

import { DATASET_YEAR } from '@/lib/domain/risk/districts';

import { GENGENBACH } from './positions';
import { advanceTimers } from './renderApp';
import { tapElement } from './tapElement';
import { createTestDevice } from './testDevice';
import { pressButton, typeText } from './userActions';

/** Returns a device that gets its fix without delay, in the year after `DATASET_YEAR`. */
export async function createDeviceInGengenbach() {
  const device = await createTestDevice(`${DATASET_YEAR + 1}-06-10T12:00`);
  Object.assign(device.dependencies.positionProvider, { position: GENGENBACH, fixDelayMs: 0 });
  return device;
}

export async function searchPlace(query) {
  await pressButton('Find a place');
  await typeText('Town, village or district', query);
}

/** Picks the first row with the title `name`. */
export async function pickPlace(name) {
  await searchPlace(name);
  tapElement(screen.getAllByRole('button', { name: new RegExp(`^${name},`) })[0]);
  await advanceTimers();
}
