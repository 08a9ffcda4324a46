import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectDefaultPersonName, selectPersons } from '@/lib/db/personQueries';
import { getPersonValues, UNNAMED_PERSON_KEY } from '@/lib/domain/personSchema';
import { deleteBite } from '@/lib/services/bites';
import { deletePerson, savePerson } from '@/lib/services/persons';
import { setUpFamily } from '@/test/support/familyJournal';
import {
  addBite,
  addDoctorVisit,
  addPerson,
  editBite,
  loadBite,
} from '@/test/support/journalRecords';

let device;
let biteIds;
let annaId;
let miaId;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
  annaId = loadBite(device, biteIds.anna).personId;
  miaId = loadBite(device, biteIds.arm).personId;
});

function editPerson(personKey, values) {
  savePerson(device.context, personKey, { ...getPersonValues(null, false), ...values });
}

function listNames() {
  return selectPersons(device.context.database).map(({ name }) => name);
}

describe('savePerson', () => {
  it('renames the default person without adding a second one', () => {
    editPerson(annaId, { personName: 'Anna', isDefault: true });

    editPerson(annaId, { personName: 'Hanna', isDefault: true });

    expect(listNames()).toEqual(['Mia', 'Hanna']);
  });

  it('gives a name to the bites of the unnamed person', async () => {
    const biteId = await addBite(device);

    editPerson(UNNAMED_PERSON_KEY, { personName: 'Tom' });

    expect(loadBite(device, biteId).personName).toBe('Tom');
  });
});

describe('renaming Anna to "mia"', () => {
  beforeEach(() => {
    addDoctorVisit(device, biteIds.anna);
    editPerson(miaId, { personName: 'Mia', birthDate: '2020-03-03' });
    editPerson(annaId, { personName: 'mia', tbeVaccination: 'none', isDefault: true });
  });

  it('leaves one person with the details of both', () => {
    expect(selectPersons(device.context.database)).toMatchObject([
      { id: miaId, name: 'Mia', birthDate: '2020-03-03', tbeVaccination: 'none' },
    ]);
  });

  it('moves the bites', () => {
    expect(loadBite(device, biteIds.anna).personId).toBe(miaId);
  });

  it('moves the visits', () => {
    expect(selectDoctorVisits(device.context.database, miaId)).toHaveLength(1);
  });

  it('moves the default', () => {
    expect(selectDefaultPersonName(device.context.database)).toBe('Mia');
  });
});

describe('a person whose last bite is deleted', () => {
  it('stays when they have a date of birth', async () => {
    editPerson(annaId, { personName: 'Anna', birthDate: '1990-01-01' });

    await deleteBite(device.context, biteIds.anna);

    expect(listNames()).toContain('Anna');
  });

  it('can be deleted although they have a visit', async () => {
    addDoctorVisit(device, biteIds.anna);
    await deleteBite(device.context, biteIds.anna);

    deletePerson(device.context, annaId);

    expect(listNames()).toEqual(['Mia']);
  });
});

it("keeps a person without bites when another person's bite is deleted", async () => {
  addPerson(device, { personName: 'Tom' });

  await deleteBite(device.context, biteIds.anna);

  expect(listNames()).toEqual(['Mia', 'Tom']);
});

describe('giving a bite to another person', () => {
  function listVisitPersonIds() {
    return selectDoctorVisits(device.context.database).map(({ personId }) => personId);
  }

  it("moves the visits along with the person's only bite", async () => {
    addDoctorVisit(device, biteIds.anna);

    await editBite(device, biteIds.anna, { personName: 'Hanna' });

    expect(listVisitPersonIds()).toEqual([loadBite(device, biteIds.anna).personId]);
  });

  it('leaves a visit from before the bite', async () => {
    addDoctorVisit(device, biteIds.anna, { at: new Date('2027-05-01T09:00') });

    await editBite(device, biteIds.anna, { personName: 'Hanna' });

    expect(listVisitPersonIds()).toEqual([annaId]);
  });

  it('leaves the visits of a person with other bites', async () => {
    addDoctorVisit(device, biteIds.arm);

    await editBite(device, biteIds.arm, { personName: 'Anna' });

    expect(listVisitPersonIds()).toEqual([miaId]);
  });
});
