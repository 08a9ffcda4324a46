import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';

import fc from 'fast-check';

import { sumChanges } from '@/lib/backup/countChanges';
import { selectJournalRecords } from '@/lib/db/journalRecordQueries';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import { groupBy } from '@/lib/domain/groupBy';
import {
  addAnalysis,
  createBackupBytes,
  flipBit,
  inspectBytes,
  readJournalState,
  restoreBytes,
  transferBackup,
} from '@/test/support/backupFiles';
import { addBite, addCheckIn, loadBites } from '@/test/support/journalRecords';
import { cloneDevice, createTestDevice, listPhotoPaths } from '@/test/support/testDevice';
import { advanceClocks } from '@/test/support/twoPhones';

import { applyEdit, EDIT_NAMES } from './phoneEdits';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const STEP_COUNT = 16;

/** Each pair edits one bite on both phones at the same instant, so `updatedAt` is equal. */
const CONFLICTING_EDITS = [
  ['editNote', 'moveBite'],
  ['editCheckIn', 'editCheckIn'],
  ['editCheckIn', 'moveBite'],
  ['changeBiteTime', 'addEarlyCheckIn'],
  ['addPhotos', 'addPhotos'],
  ['renamePerson', 'editDetails'],
];

const stepArbitrary = fc.record({
  isReversed: fc.boolean(),
  editNames: fc.oneof(
    fc.constantFrom(...CONFLICTING_EDITS),
    fc.constantFrom(...EDIT_NAMES, 'restoreBackup').map((name) => [name]),
  ),
  biteChoice: fc.nat(),
  choices: fc.tuple(fc.nat(), fc.nat()),
  delayMinutes: fc.constantFrom(0, 7),
});

async function runStep(phones, { isReversed, editNames, biteChoice, choices, delayMinutes }) {
  const devices = isReversed ? phones.toReversed() : phones;
  const bites = loadBites(devices[0]);
  const biteId = bites[biteChoice % bites.length]?.id;
  advanceClocks(devices, delayMinutes);
  for (const [index, name] of editNames.entries()) {
    await (name === 'restoreBackup'
      ? transferBackup(...devices)
      : applyEdit(devices[index], { name, biteId, choice: choices[index] }));
  }
}

/** Ids order records and decide ties, so a repeatable run needs repeatable ids. */
async function createPhone(idSeed) {
  const device = await createTestDevice('2027-06-01T12:00');
  let idCount = 0;
  device.context.createId = () =>
    createHash('md5')
      .update(`${idSeed} ${(idCount += 1)}`)
      .digest('hex');
  return device;
}

/** Returns two phones that shared a journal and then went through random steps. */
async function createPhones(seed) {
  const phones = [await createPhone(`A ${seed}`), await createPhone(`B ${seed}`)];
  const biteId = await addBite(phones[0], { personName: 'Mia' });
  await addBite(phones[0], { personName: 'Mia' });
  await addAnalysis(phones[0], await addBite(phones[0], { personName: 'Anna' }));
  advanceClocks(phones, 4 * 24 * 60);
  await addCheckIn(phones[0], biteId, { severities: { fever: 1 } });
  await transferBackup(...phones);

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await runStep(phones, step);
  }
  return phones;
}

/** The order of the symptom rows is unspecified. */
function listCheckIns(device) {
  const { checkIns } = selectJournalRecords(device.context.database);
  return checkIns.map((row) => ({ ...row, symptoms: new Set(row.symptoms) }));
}

/** Returns the records that a restore never removes, without the derived `currentLevel`. */
function listRecords(device) {
  const { doctorVisits, bites, photos, analyses } = selectJournalRecords(device.context.database);
  return [doctorVisits, bites, listCheckIns(device), photos, analyses]
    .flat()
    .map((row) => ({ ...row, currentLevel: undefined }));
}

/** Omits the settings and reminders, which belong to one phone. */
async function readRecords(device) {
  const { persons, files } = await readJournalState(device);
  const rows = [...persons, ...listRecords(device)];
  return { files, rowsById: Object.fromEntries(rows.map((row) => [row.id, row])) };
}

function listRecordIds(device) {
  return listRecords(device).map(({ id }) => id);
}

function listCheckInContents(device) {
  return listCheckIns(device).map(({ id, at, note, symptoms }) => ({ id, at, note, symptoms }));
}

function listInconsistentGroups(device) {
  const rows = loadBites(device).flatMap(({ personId, checkIns }) =>
    checkIns.map(({ groupId, biteId, at, note, updatedAt, symptoms }) => {
      const wholeBody = symptoms
        .filter((symptom) => !isSkinSymptom(symptom))
        .map(({ code, severity }) => [code, severity]);
      return {
        groupId,
        biteId,
        sharedText: JSON.stringify([personId, at, note, updatedAt, wholeBody]),
      };
    }),
  );
  return [...groupBy(rows, ({ groupId }) => groupId).values()].filter(
    (group) =>
      new Set(group.map(({ sharedText }) => sharedText)).size > 1 ||
      new Set(group.map(({ biteId }) => biteId)).size < group.length,
  );
}

async function deletePhotoFiles(device) {
  for (const path of await listPhotoPaths(device)) {
    rmSync(device.context.photoStorage.resolveUri(path));
  }
}

describe.each(SEEDS)('after random edits on two phones (seed %i)', (seed) => {
  let phoneA;
  let phoneB;
  let bytesA;
  /** A copy of `phoneB` that has restored `bytesA`. No test changes one of the three phones. */
  let mergedPhone;
  let summary;

  beforeAll(async () => {
    [phoneA, phoneB] = await createPhones(seed);
    bytesA = await createBackupBytes(phoneA);
    mergedPhone = await cloneDevice(phoneB);
    summary = await restoreBytes(mergedPhone, bytesA);
  });

  it('restoring twice equals restoring once', async () => {
    const phone = await cloneDevice(mergedPhone);

    await restoreBytes(phone, bytesA);

    expect(await readJournalState(phone)).toEqual(await readJournalState(mergedPhone));
  });

  it('exchanging backups gives both the same records', async () => {
    const phone = await cloneDevice(phoneA);

    await transferBackup(phoneB, phone);

    expect(await readRecords(phone)).toEqual(await readRecords(mergedPhone));
  });

  it('sending the merged journal back gives both the same records', async () => {
    const phone = await cloneDevice(phoneA);

    await transferBackup(mergedPhone, phone);

    expect(await readRecords(phone)).toEqual(await readRecords(mergedPhone));
  });

  it('a restore yields the records of both', () => {
    expect(new Set(listRecordIds(mergedPhone))).toEqual(
      new Set([phoneA, phoneB].flatMap(listRecordIds)),
    );
  });

  it('each check-in row holds what was saved on one of them', () => {
    expect([phoneA, phoneB].flatMap(listCheckInContents)).toEqual(
      expect.arrayContaining(listCheckInContents(mergedPhone)),
    );
  });

  it('the rows of each group agree', () => {
    expect(listInconsistentGroups(mergedPhone)).toEqual([]);
  });

  it('no check-in precedes its bite', () => {
    expect(
      loadBites(mergedPhone).filter(({ bittenAt, checkIns }) => checkIns[0]?.at < bittenAt),
    ).toEqual([]);
  });

  it('the preview equals the result', async () => {
    expect(await inspectBytes(phoneB, bytesA)).toEqual(summary);
  });

  it('a second preview counts nothing as added or updated', async () => {
    const { counts } = await inspectBytes(mergedPhone, bytesA);

    expect(sumChanges(counts, 'added') + sumChanges(counts, 'updated')).toBe(0);
  });

  it('an intact backup repairs missing files and a damaged analysis image', async () => {
    const phone = await cloneDevice(phoneB);
    const bytes = await createBackupBytes(mergedPhone);
    await deletePhotoFiles(phone);
    await restoreBytes(phone, flipBit(bytes, 'analysed crop'));

    await restoreBytes(phone, bytes);

    expect(await readRecords(phone)).toEqual(await readRecords(mergedPhone));
  });
});
