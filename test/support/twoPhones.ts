import { addMinutes } from 'date-fns/addMinutes';

import { selectPersons } from '@/lib/db/personQueries';
import { getPersonValues } from '@/lib/domain/personSchema';
import { savePerson } from '@/lib/services/persons';

import { createBackupBytes, restoreBytes } from './backupFiles';

/** Both phones save a backup, and then each restores that of the other. */
export async function exchangeBackups(firstDevice, secondDevice) {
  const firstBytes = await createBackupBytes(firstDevice);
  const secondBytes = await createBackupBytes(secondDevice);
  await restoreBytes(firstDevice, secondBytes);
  await restoreBytes(secondDevice, firstBytes);
}

export function advanceClocks(devices, minuteCount) {
  for (const device of devices) {
    device.now = addMinutes(device.now, minuteCount);
  }
}

export function editPerson(device, name, values) {
  const person = selectPersons(device.context.database).find((other) => other.name === name);
  return savePerson(device.context, person.id, { ...getPersonValues(person, false), ...values });
}
