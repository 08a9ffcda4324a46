import { addDays } from 'date-fns/addDays';

import { exportReport } from '@/lib/services/report';
import {
  addBite,
  addCheckIn,
  addDoctorVisit,
  createDraftPhotos,
} from '@/test/support/journalRecords';
import {
  readSharedPhotos,
  readSharedSectionTitles,
  readSharedText,
} from '@/test/support/sharedReport';
import { createTestDevice } from '@/test/support/testDevice';

const TWO_YEARS_AGO = new Date('2025-06-01T09:00');
const ONE_YEAR_AGO = new Date('2026-06-01T09:00');
const THREE_MONTHS_AGO = new Date('2027-03-10T00:00');

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

function addArmBite(bittenAt, values) {
  return addBite(device, { personName: 'Mia', bodySite: 'arm', bittenAt, ...values });
}

/** Adds a bite with a check-in on day 7, and returns the id of the bite. */
async function addCheckedBite(bittenAt, severities) {
  const biteId = await addArmBite(bittenAt);
  await addCheckIn(device, biteId, { at: addDays(bittenAt, 7), severities });
  return biteId;
}

async function exportText(biteId) {
  await exportReport(device.context, [biteId]);
  return readSharedText(device);
}

describe('the report of a new bite', () => {
  let biteId;

  beforeEach(async () => {
    biteId = await addBite(device, { personName: 'Mia', bodySite: 'leg' });
  });

  it('lists the person’s bite of three months ago', async () => {
    await addArmBite(THREE_MONTHS_AGO);

    expect(await exportText(biteId)).toContain('1 Arm 10 Mar 2027');
  });

  it('omits a bite that is one day older', async () => {
    await addArmBite(addDays(THREE_MONTHS_AGO, -1));

    expect(await exportText(biteId)).not.toContain('Arm');
  });

  it('counts the omitted bites', async () => {
    await addArmBite(ONE_YEAR_AGO);

    expect(await exportText(biteId)).toContain('1 other entry, older than three months');
  });

  it('has a recent symptom of an older bite', async () => {
    await addCheckedBite(addDays(THREE_MONTHS_AGO, -1), { swelling: 1 });

    expect(await exportText(biteId)).toContain('Swelling (mild) 1 Arm');
  });

  it('has no section for another bite', async () => {
    await addArmBite(THREE_MONTHS_AGO);

    await exportReport(device.context, [biteId]);

    expect(readSharedSectionTitles(device)).toEqual(['Bite 2 · Leg']);
  });

  it('has no photo of another bite', async () => {
    await addArmBite(THREE_MONTHS_AGO, { photos: createDraftPhotos(device, 1) });

    await exportReport(device.context, [biteId]);

    expect(readSharedPhotos(device)).toEqual([]);
  });

  it('has open advice from two years ago', async () => {
    await addCheckedBite(TWO_YEARS_AGO, { expanding_rash: 3 });

    expect(await exportText(biteId)).toMatch(
      /See a doctor promptly .* 8 Jun 2025 Expanding rash .*? 1 Arm/,
    );
  });

  it('omits advice from two years ago that a visit closed', async () => {
    const oldBiteId = await addCheckedBite(TWO_YEARS_AGO, { expanding_rash: 3 });
    addDoctorVisit(device, oldBiteId, { at: addDays(TWO_YEARS_AGO, 8) });

    expect(await exportText(biteId)).not.toContain('2025');
  });

  it('has a recent visit from before the bite', async () => {
    addDoctorVisit(device, biteId, { at: THREE_MONTHS_AGO });

    expect(await exportText(biteId)).toContain('Doctor’s visit 10 Mar 2027');
  });
});

describe('the report of an old bite', () => {
  it.each([[{ headache: 1 }], [{}]])(
    'does not call %j the latest when it omits a later check-in',
    async (severities) => {
      const biteId = await addCheckedBite(TWO_YEARS_AGO, severities);
      await addCheckedBite(ONE_YEAR_AGO, { fatigue: 1 });

      expect(await exportText(biteId)).not.toContain('Latest');
    },
  );

  it('has the open advice of a later year', async () => {
    const biteId = await addArmBite(TWO_YEARS_AGO);
    await addCheckedBite(ONE_YEAR_AGO, { fever: 2 });

    expect(await exportText(biteId)).toMatch(/See a doctor promptly .* 8 Jun 2026 Fever/);
  });
});

describe.each([
  ['Mia', 'Jonas'],
  ['Mia', ''],
  ['', 'Jonas'],
])('the report of personName "%s"', (personName, otherName) => {
  it(`is unchanged by the records of personName "${otherName}"`, async () => {
    const biteId = await addBite(device, { personName });
    const expectedText = await exportText(biteId);

    const otherBiteId = await addBite(device, { personName: otherName });
    addDoctorVisit(device, otherBiteId, { at: THREE_MONTHS_AGO });
    await addCheckIn(device, otherBiteId, { severities: { fever: 2 } });

    expect(await exportText(biteId)).toBe(expectedText);
  });
});
