import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectDefaultPersonName, selectPersons } from '@/lib/db/personQueries';
import { createBackupBytes, restoreBytes, transferBackup } from '@/test/support/backupFiles';
import {
  addBite,
  addDoctorVisit,
  addPerson,
  editBite,
  loadBite,
  loadBites,
} from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';
import { advanceClocks, editPerson, exchangeBackups } from '@/test/support/twoPhones';

let phoneA;
let phoneB;

function listPersons(device) {
  return selectPersons(device.context.database);
}

function listNames(device) {
  return listPersons(device)
    .map(({ name }) => name)
    .sort();
}

beforeEach(async () => {
  phoneA = await createTestDevice('2027-06-10T12:00');
  phoneB = await createTestDevice('2027-06-10T12:01');
});

describe('the same name under two ids', () => {
  beforeEach(async () => {
    addPerson(phoneA, { personName: 'Mia', birthDate: '2022-03-03' });
    addPerson(phoneB, {
      personName: 'MIA ',
      tbeVaccination: 'complete',
      lastDoseYear: '2026',
      isDefault: true,
    });
    await addBite(phoneA, { personName: 'Mia' });
    addDoctorVisit(phoneB, await addBite(phoneB, { personName: 'Mia' }));
  });

  it('becomes the same person on both phones', async () => {
    await exchangeBackups(phoneA, phoneB);

    expect(listPersons(phoneB)).toEqual(listPersons(phoneA));
  });

  it('keeps the details of both', async () => {
    await transferBackup(phoneA, phoneB);

    expect(listPersons(phoneB)).toMatchObject([
      { name: 'Mia', birthDate: '2022-03-03', tbeVaccination: 'complete', lastDoseYear: 2026 },
    ]);
  });

  it('takes the later of two birth dates', async () => {
    editPerson(phoneB, 'MIA', { birthDate: '2022-03-30' });

    await transferBackup(phoneB, phoneA);

    expect(listPersons(phoneA)).toMatchObject([{ birthDate: '2022-03-30' }]);
  });

  it('holds the bites and visits of both', async () => {
    await transferBackup(phoneA, phoneB);
    const [{ id: personId }] = listPersons(phoneB);

    expect([...loadBites(phoneB), ...selectDoctorVisits(phoneB.context.database)]).toMatchObject([
      { personId },
      { personId },
      { personId },
    ]);
  });

  it('stays the default person', async () => {
    await transferBackup(phoneA, phoneB);

    expect(selectDefaultPersonName(phoneB.context.database)).toBe('Mia');
  });

  it('does not count a changed id as an added person or an updated bite', async () => {
    expect((await transferBackup(phoneA, phoneB)).counts).toMatchObject({
      persons: { added: 0, updated: 1, unchanged: 0 },
      bites: { added: 1, updated: 0, unchanged: 1 },
    });
  });

  it('keeps its bites together when it is renamed and the backup is restored again', async () => {
    const bytes = await createBackupBytes(phoneB);
    await restoreBytes(phoneA, bytes);
    editPerson(phoneA, 'Mia', { personName: 'Mia K.' });

    await restoreBytes(phoneA, bytes);

    expect(loadBites(phoneA).map(({ personName }) => personName)).toEqual(['Mia K.', 'Mia K.']);
  });
});

describe('two persons whom both phones know', () => {
  let myaBiteId;

  beforeEach(async () => {
    await addBite(phoneA, { personName: 'Mia' });
    myaBiteId = await addBite(phoneA, { personName: 'Mya' });
    await transferBackup(phoneA, phoneB);
    advanceClocks([phoneA, phoneB], 60);
  });

  it("apply a rename on one phone to the other phone's new bite", async () => {
    editPerson(phoneA, 'Mya', { personName: 'Lena' });
    const biteId = await addBite(phoneB, { personName: 'Mya' });

    await transferBackup(phoneB, phoneA);

    expect(loadBite(phoneA, biteId).personName).toBe('Lena');
  });

  it('absorb a new person of the other phone after a rename to that name', async () => {
    editPerson(phoneA, 'Mya', { personName: 'Lena' });
    await addBite(phoneB, { personName: 'Lena' });

    await transferBackup(phoneA, phoneB);

    expect(listNames(phoneB)).toEqual(['Lena', 'Mia']);
  });

  it('become one on both phones after a merge on one', async () => {
    editPerson(phoneA, 'Mya', { birthDate: '2022-03-03' });
    await transferBackup(phoneA, phoneB);
    editPerson(phoneA, 'Mya', { personName: 'Mia' });

    await exchangeBackups(phoneA, phoneB);

    expect([listNames(phoneA), listNames(phoneB)]).toEqual([['Mia'], ['Mia']]);
  });

  it('keep a detail that the other phone added to the merged person', async () => {
    editPerson(phoneA, 'Mya', { personName: 'Mia' });
    editPerson(phoneB, 'Mya', { birthDate: '2022-03-03' });

    await transferBackup(phoneA, phoneB);

    expect(listPersons(phoneB)).toContainEqual(
      expect.objectContaining({ birthDate: '2022-03-03' }),
    );
  });

  it("stay two when one phone moves a person's only bite and the other adds one", async () => {
    await editBite(phoneA, myaBiteId, { personName: 'Mia' });
    const biteId = await addBite(phoneB, { personName: 'Mya' });

    await transferBackup(phoneA, phoneB);

    expect(loadBite(phoneB, biteId).personName).toBe('Mya');
  });

  it('stay two when each phone renames another of them to the same name', async () => {
    editPerson(phoneA, 'Mya', { personName: 'Lena' });
    editPerson(phoneB, 'Mia', { personName: 'Lena' });

    await transferBackup(phoneA, phoneB);

    expect(listNames(phoneB)).toEqual(['Lena', 'Lena']);
  });
});

describe('a restore', () => {
  it('adds a person who has only a name', async () => {
    addPerson(phoneA, { personName: 'Jonas' });

    await transferBackup(phoneA, phoneB);

    expect(listNames(phoneB)).toEqual(['Jonas']);
  });

  it('keeps two spellings that format 1 stored as two persons', async () => {
    await addBite(phoneA, { personName: 'Anna Lena' });
    await addBite(phoneA, { personName: 'Other' });
    phoneA.sqlite.run("update person set name = 'Annalena' where name = 'Other'");

    await transferBackup(phoneA, phoneB);

    expect(listNames(phoneB)).toEqual(['Anna Lena', 'Annalena']);
  });
});
