import { readFileSync } from 'node:fs';

import { waitForReconciliation } from '@/lib/services/notifications';
import {
  addSampleRecords,
  createBackupBytes,
  readJournalState,
  restoreBytes,
} from '@/test/support/backupFiles';
import { createUnopenedDevice, damageHeader } from '@/test/support/damagedDevice';
import { createDraftPhoto, editBite } from '@/test/support/journalRecords';
import { createTestDevice, launchServices } from '@/test/support/testDevice';

import { injectFault } from './injectFault';

const CONFIRMED = { isReplacementConfirmed: true };

let source;
let damagedBytes;
let damagedFiles;
let backupBytes;
let backupState;

function expectDamagedJournalIsKept(device) {
  const files = Object.keys(damagedFiles).map((path) => [
    path,
    readFileSync(device.context.photoStorage.resolveUri(path), 'latin1'),
  ]);
  expect(() => device.sqlite.exec('pragma user_version')).toThrow('file is not a database');
  expect(Object.fromEntries(files)).toEqual(damagedFiles);
}

/** Returns which journal the next launch finds, or null when the restore has fewer calls. */
async function checkAttempt(failingCallIndex, faultOptions) {
  const device = await createUnopenedDevice(source, damagedBytes);
  const fault = injectFault(device, failingCallIndex, faultOptions);
  const [restore] = await Promise.allSettled([restoreBytes(device, backupBytes, CONFIRMED)]);
  await waitForReconciliation();
  fault.isEnabled = false;

  const [launch] = await Promise.allSettled([launchServices(device)]);
  expect(launch.status).toBe(restore.status);
  if (launch.status === 'rejected') {
    expectDamagedJournalIsKept(device);
    await restoreBytes(device, backupBytes, CONFIRMED);
  }
  expect(await readJournalState(device)).toEqual(backupState);
  await waitForReconciliation();
  device.sqlite.close();
  return fault.failedCall && (launch.status === 'rejected' ? 'damaged' : 'restored');
}

async function collectOutcomes(faultOptions) {
  const outcomes = new Set();
  for (let failingCallIndex = 0; ; failingCallIndex += 1) {
    const outcome = await checkAttempt(failingCallIndex, faultOptions);
    if (outcome === null) {
      return outcomes;
    }
    outcomes.add(outcome);
  }
}

beforeAll(async () => {
  source = await createTestDevice();
  const biteId = await addSampleRecords(source);
  backupBytes = await createBackupBytes(source);
  backupState = await readJournalState(source);
  await editBite(source, biteId, { photos: [createDraftPhoto(source)] });
  damagedFiles = (await readJournalState(source)).files;
  damagedBytes = damageHeader(source);
});

it.each([
  ['a failure', { isFatal: false }],
  ['a killed process', { isFatal: true }],
])(
  '%s at any call leaves the whole damaged journal or the whole restored one',
  async (_, faultOptions) => {
    expect(await collectOutcomes(faultOptions)).toEqual(new Set(['damaged', 'restored']));
  },
);
