import { cpSync, mkdtempSync } from 'node:fs';
import { dirname } from 'node:path';

import { createFakeDevice } from '@/dev/node/fakeDevice';

const PAGE_SIZE = 4096;

function overwritePage(device, pageNumber) {
  return device.sqlite.export().fill(0xff, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

/** Returns the bytes of a file that SQLite does not recognise. */
export function damageHeader(device) {
  return overwritePage(device, 1);
}

/** Returns the bytes of a file that opens, but whose table or index `name` cannot be read. */
export function damageRootPage(device, name) {
  const [{ values }] = device.sqlite.exec('select rootpage from sqlite_master where name = ?', [
    name,
  ]);
  return overwritePage(device, values[0][0]);
}

/** `user_version` is the big-endian integer at offset 60. */
export function setNewerVersion(device) {
  return device.sqlite.export().fill(99, 63, 64);
}

/** Returns a device with the photos of `source` and with `databaseBytes`, which it has not opened. */
export async function createUnopenedDevice(source, databaseBytes) {
  const directory = mkdtempSync(dirname(source.documentDirectory));
  const device = await createFakeDevice(directory, source.now, databaseBytes.slice());
  cpSync(source.documentDirectory, device.documentDirectory, { recursive: true });
  device.context = { ...device.dependencies, language: 'en', t: source.context.t };
  return device;
}
