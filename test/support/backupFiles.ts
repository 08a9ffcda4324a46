import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { preparePath } from '@/dev/node/directoryStorage';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectPersons } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import { attachAnalysis } from '@/lib/services/analyses';
import { createBackup } from '@/lib/services/createBackup';
import { openJournal } from '@/lib/services/openJournal';
import { inspectBackup, restoreBackup } from '@/lib/services/restoreBackup';

import { addBite, addCheckIn, addDoctorVisit, createDraftPhoto, loadBites } from './journalRecords';
import { listPhotoPaths } from './testDevice';

export const SAMPLE_NOTE = 'Rötung <b>3,5 cm & "warm" 🙂\nzweite Zeile';

export function addAnalysis(device, biteId) {
  const draft = createDraftPhoto(device, { content: 'analysed crop' });
  const result = { label: 'nymph', confidence: 0.8, modelVersion: '1', isSizeAnswered: false };
  return attachAnalysis(device.context, biteId, { ...draft, ...result });
}

/** Adds two bites, two check-ins and three images, with a row in every record table. */
export async function addSampleRecords(device) {
  const biteId = await addBite(device, {
    personName: 'Mia',
    bittenAt: new Date('2027-06-08T09:00'),
    removedAt: new Date('2027-06-08T18:30'),
    bodySite: 'knee-back',
    bodySide: 'left',
    bodyPin: { view: 'back', x: -17, y: 231 },
    timeBasis: 'bitten',
    bodySiteText: 'Left',
    removalMethod: 'card',
    tickIntact: true,
    location: {
      lat: 48.4044,
      lon: 8.0152,
      riskDistrictId: '08317',
      riskStatus: 'risk',
      riskDatasetYear: 2026,
    },
    placeText: 'Garden',
    note: SAMPLE_NOTE,
    photos: [{ ...createDraftPhoto(device, { content: 'bite photo' }), inverted: true }],
  });
  await addCheckIn(device, biteId, {
    severities: { expanding_rash: 1, other: 2 },
    rashDiameter: '5,5',
    otherText: 'Dizziness',
    photos: [createDraftPhoto(device, { content: 'rash photo' })],
  });
  await addCheckIn(device, biteId, { at: new Date('2027-06-09T08:00') });
  await addAnalysis(device, biteId);
  addDoctorVisit(device, biteId, { at: new Date('2027-06-09T10:00'), note: 'Wait and see' });
  await addBite(device, { bittenAt: new Date('2027-05-30T12:00'), removedAt: null });
  return biteId;
}

/** Returns every record, setting and photo byte of the journal. */
export async function readJournalState(device) {
  const { database, photoStorage } = device.context;
  const paths = await listPhotoPaths(device);
  return {
    bites: loadBites(device),
    persons: selectPersons(database),
    doctorVisits: selectDoctorVisits(database),
    settings: selectSettings(database),
    files: Object.fromEntries(
      paths.map((path) => [path, readFileSync(photoStorage.resolveUri(path), 'latin1')]),
    ),
  };
}

export async function createBackupBytes(device) {
  return readFileSync((await createBackup(device.context)).uri);
}

/** Puts `bytes` into the cache as the document picker's next selection, and returns the URI. */
export function selectDocument(device, bytes) {
  device.documentSelection = preparePath(join(device.cacheDirectory, `${randomUUID()}.zip`));
  writeFileSync(device.documentSelection, bytes);
  return device.documentSelection;
}

/** Creates a directory outside the app as the directory picker's next selection, and returns it. */
export function selectDirectory(device) {
  device.directorySelection = join(device.documentDirectory, '../picked');
  mkdirSync(device.directorySelection);
  return device.directorySelection;
}

/** Keeps the open database in `device.context`, as the app keeps it in its query cache. */
export function createRecoveryContext(device) {
  return {
    ...device.context,
    loadDatabase: async () => (device.context.database ??= await openJournal(device.dependencies)),
    resetConnection: () => delete device.context.database,
  };
}

export function inspectBytes(device, bytes) {
  return inspectBackup(createRecoveryContext(device), selectDocument(device, bytes));
}

export function restoreBytes(device, bytes, options) {
  return restoreBackup(createRecoveryContext(device), selectDocument(device, bytes), options);
}

export async function transferBackup(sourceDevice, targetDevice) {
  return restoreBytes(targetDevice, await createBackupBytes(sourceDevice));
}

/** Flips one bit at the first occurrence of `text`, such as the content of a fake image. */
export function flipBit(bytes, text) {
  const editedBytes = Buffer.from(bytes);
  editedBytes[bytes.indexOf(text)] ^= 1;
  return editedBytes;
}

/** Extracts `bytes`, and deflates the files that `editFiles` returns into a new zip. */
export function repackArchive(bytes, editFiles) {
  return Buffer.from(zipSync(editFiles({ ...unzipSync(bytes) })));
}

export function editManifest(bytes, mutateManifest) {
  return repackArchive(bytes, (files) => {
    const manifest = JSON.parse(strFromU8(files['journal.json']));
    mutateManifest(manifest);
    return { ...files, 'journal.json': strToU8(JSON.stringify(manifest)) };
  });
}
