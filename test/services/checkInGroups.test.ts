import { selectGroupRows } from '@/lib/db/checkInQueries';
import { deleteBite } from '@/lib/services/bites';
import { deleteCheckIn } from '@/lib/services/checkIns';
import { setUpFamily } from '@/test/support/familyJournal';
import { addBite, addCheckIn, editBite, loadBite } from '@/test/support/journalRecords';
import { countRows, failNextStatement } from '@/test/support/testDevice';

let device;
let biteIds;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
});

function listCoveredIds(groupId) {
  return selectGroupRows(device.context.database, groupId).map(({ biteId }) => biteId);
}

function mapBites(getValue) {
  return Object.values(biteIds).map((biteId) => getValue(loadBite(device, biteId)));
}

describe('a check-in for a person with three bites', () => {
  it('applies a fever to each of their bites, and to no other', async () => {
    await addCheckIn(device, biteIds.arm, { severities: { fever: 2 } });

    expect(mapBites((bite) => bite.currentLevel)).toEqual(['red', 'red', 'red', 'green']);
  });

  it('applies a skin symptom to its own bite only', async () => {
    await addCheckIn(device, biteIds.arm, { severities: { redness: 1 } });

    expect(mapBites((bite) => bite.currentLevel)).toEqual(['green', 'yellow', 'green', 'green']);
  });

  it('completes the reminder of each covered bite', async () => {
    await addCheckIn(device, biteIds.arm, { excludedBiteIds: [biteIds.leg] });

    expect(mapBites((bite) => bite.reminders[0].status)).toEqual([
      'done',
      'done',
      'scheduled',
      'scheduled',
    ]);
  });

  it('omits a bite that is later than its time', async () => {
    const laterId = await addBite(device, { personName: 'Mia' });

    const groupId = await addCheckIn(device, biteIds.arm, { at: new Date('2027-06-03T12:00') });

    expect(listCoveredIds(groupId)).not.toContain(laterId);
  });

  it('covers only the source bite once the watch has ended', async () => {
    device.now = new Date('2027-07-14T12:00');

    expect(listCoveredIds(await addCheckIn(device, biteIds.arm))).toEqual([biteIds.arm]);
  });

  it('writes no row when one statement fails', async () => {
    failNextStatement(device, 'insert into "symptom_entry"');

    await addCheckIn(device, biteIds.arm, { severities: { fever: 2 } }).catch(jest.fn());

    expect(countRows(device, 'check_in')).toBe(0);
  });
});

describe('a stored check-in with three bites', () => {
  let groupId;

  beforeEach(async () => {
    groupId = await addCheckIn(device, biteIds.arm, { severities: { fever: 2 } });
  });

  it('is edited for each bite', async () => {
    await addCheckIn(device, biteIds.leg, { groupId, severities: { headache: 1 } });

    expect(mapBites((bite) => bite.currentLevel)).toEqual(['yellow', 'yellow', 'yellow', 'green']);
  });

  it('gains no bite from an edit', async () => {
    await addBite(device, { personName: 'Mia', bittenAt: new Date('2027-06-02T12:00') });

    await addCheckIn(device, biteIds.leg, { groupId, note: 'Edited' });

    expect(listCoveredIds(groupId)).toHaveLength(3);
  });

  it('is deleted for each bite', async () => {
    await deleteCheckIn(device.context, groupId);

    expect(countRows(device, 'check_in')).toBe(0);
  });

  it('loses only the row of a deleted bite', async () => {
    await deleteBite(device.context, biteIds.arm);

    expect(listCoveredIds(groupId)).toEqual([biteIds.head, biteIds.leg]);
  });

  it('loses a bite that is given to another person', async () => {
    await editBite(device, biteIds.arm, { personName: 'Anna' });

    expect(listCoveredIds(groupId)).toEqual([biteIds.head, biteIds.leg]);
  });

  it('stays on a bite that is given to another person', async () => {
    await editBite(device, biteIds.arm, { personName: 'Anna' });

    expect(loadBite(device, biteIds.arm).checkIns).toMatchObject([{ level: 'red' }]);
  });
});

it('treats the bites without a name as one person', async () => {
  const unnamedIds = [await addBite(device), await addBite(device)];

  expect(listCoveredIds(await addCheckIn(device, unnamedIds[0]))).toEqual(unnamedIds);
});
