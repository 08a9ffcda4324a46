import { MissingRecordError } from '@/lib/db/missingRecordError';
import { deleteDoctorVisit, updateDoctorVisit } from '@/lib/services/doctorVisits';
import { loadBiteFollowUp, loadJournalOverview } from '@/lib/services/followUp';
import { refreshReminders } from '@/lib/services/notifications';
import { setUpFamily } from '@/test/support/familyJournal';
import { addBite, addCheckIn, addDoctorVisit, loadBite } from '@/test/support/journalRecords';

let device;
let biteIds;

beforeEach(async () => {
  ({ device, biteIds } = await setUpFamily());
  await addCheckIn(device, biteIds.arm, {
    severities: { expanding_rash: 1 },
    excludedBiteIds: [biteIds.leg],
  });
});

function listJournalUrgencies() {
  return loadJournalOverview(device.context).personAdvice.map(({ urgency }) => urgency);
}

function getRowAdviceLevel(biteId) {
  return loadJournalOverview(device.context).bites.find(({ id }) => id === biteId).adviceLevel;
}

function countBiteAdvice(biteId) {
  return loadBiteFollowUp(device.context, biteId).openAdvice.length;
}

describe('the advice for an expanding rash on 4 June at 19:05', () => {
  it('stays open after a check-in without symptoms', async () => {
    device.now = new Date('2027-06-08T19:05');

    await addCheckIn(device, biteIds.arm);

    expect(listJournalUrgencies()).toEqual(['doctorVisit']);
  });

  it('gives way to more urgent advice of the same person', async () => {
    await addCheckIn(device, biteIds.head, {
      at: new Date('2027-06-03T12:00'),
      severities: { fever: 2 },
    });

    expect(listJournalUrgencies()).toEqual(['doctorPromptly']);
  });

  it.each([
    ['2027-07-16T23:59', 1],
    ['2027-07-17T00:00', 0],
  ])('at %s has %i Journal entries', (localTime, expectedCount) => {
    device.now = new Date(localTime);

    expect(listJournalUrgencies()).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-06-04T19:04', 1],
    ['2027-06-04T19:05', 0],
  ])('after a visit at %s has %i Journal entries', (localTime, expectedCount) => {
    addDoctorVisit(device, biteIds.arm, { at: new Date(localTime) });

    expect(listJournalUrgencies()).toHaveLength(expectedCount);
  });

  it("stays open after another person's visit", () => {
    addDoctorVisit(device, biteIds.anna);

    expect(listJournalUrgencies()).toHaveLength(1);
  });

  it('reopens when its visit is deleted', () => {
    deleteDoctorVisit(device.context, addDoctorVisit(device, biteIds.arm));

    expect(listJournalUrgencies()).toHaveLength(1);
  });

  it('marks the row of each bite of its person', () => {
    expect(Object.values(biteIds).map(getRowAdviceLevel)).toEqual([
      'yellow',
      'yellow',
      'yellow',
      null,
    ]);
  });

  it('does not mark the row of a bite whose watch had ended', async () => {
    const bittenAt = new Date('2027-04-01T12:00');

    expect(getRowAdviceLevel(await addBite(device, { personName: 'Mia', bittenAt }))).toBeNull();
  });

  it('marks no row after a visit', () => {
    addDoctorVisit(device, biteIds.arm);

    expect(getRowAdviceLevel(biteIds.arm)).toBeNull();
  });

  it('shows a year later in each bite that the person had under watch', () => {
    device.now = new Date('2028-06-04T12:00');

    expect(Object.values(biteIds).map(countBiteAdvice)).toEqual([1, 1, 1, 0]);
  });

  it.each([
    ['2027-06-20T12:00', 1],
    ['2028-06-04T12:00', 0],
  ])('shows in a new bite at %s %i times', async (localTime, expectedCount) => {
    device.now = new Date(localTime);

    expect(countBiteAdvice(await addBite(device, { personName: 'Mia' }))).toBe(expectedCount);
  });
});

describe("a doctor's visit", () => {
  it('changes no level and no reminder', () => {
    const expectedBite = loadBite(device, biteIds.leg);

    addDoctorVisit(device, biteIds.leg);

    expect(loadBite(device, biteIds.leg)).toEqual(expectedBite);
  });

  it('cannot lie in the future', () => {
    expect(() => addDoctorVisit(device, biteIds.arm, { at: new Date('2027-06-05T09:00') })).toThrow(
      'timeInFuture',
    );
  });

  it('cannot be edited after its deletion', () => {
    const visitId = addDoctorVisit(device, biteIds.arm);
    deleteDoctorVisit(device.context, visitId);

    expect(() => updateDoctorVisit(device.context, visitId, { at: null, note: '' })).toThrow(
      MissingRecordError,
    );
  });
});

describe('a Journal page of one bite, a year later', () => {
  let newestId;

  beforeEach(async () => {
    device.now = new Date('2028-06-04T12:00');
    newestId = await addBite(device, { personName: 'Tom', bittenAt: new Date('2028-01-04T12:00') });
    refreshReminders(device.context);
  });

  function listPageIds() {
    return loadJournalOverview(device.context, 1).bites.map(({ id }) => id);
  }

  it('omits the older bites', () => {
    expect(listPageIds()).toEqual([newestId]);
  });

  it('includes an older bite with recent advice', async () => {
    await addCheckIn(device, biteIds.anna, { severities: { facial_weakness: 1 } });

    expect(listPageIds()).toEqual([newestId, biteIds.anna]);
  });
});
