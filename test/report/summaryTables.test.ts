import { addBite, addCheckIn, addDoctorVisit } from '@/test/support/journalRecords';
import { exportAllBites, readSharedHtml, readSharedSummary } from '@/test/support/sharedReport';
import { createTestDevice } from '@/test/support/testDevice';

const bittenAt = new Date('2027-06-01T09:00');
const DAY_3 = new Date('2027-06-04T19:00');
const DAY_5 = new Date('2027-06-06T19:00');
const DAY_7 = new Date('2027-06-08T19:00');

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

async function exportSummary() {
  await exportAllBites(device);
  return readSharedSummary(device);
}

describe('the body figure', () => {
  it('has a numbered marker at the pin', async () => {
    await addBite(device, { bodyPin: { view: 'back', x: -17, y: 262 } });

    await exportAllBites(device);

    expect(readSharedHtml(device)).toMatch(/Front.*translate\(-17 262\).*>1<\/text>.*Back/s);
  });

  it.each([
    ['neck', 'Hollow marker: only the body site is known. 1 bite'],
    ['leg', 'Without a side, both are marked.'],
    ['other', '1 entry is not numbered here.'],
  ])('has a legend for bodySite %s without a pin', async (bodySite, expectedText) => {
    await addBite(device, { bodySite });

    expect(await exportSummary()).toContain(expectedText);
  });
});

describe('the table of bites', () => {
  it('has the site, the date, its age and the removal', async () => {
    await addBite(device, { bittenAt, bodySide: 'left', removalMethod: 'card', tickIntact: false });

    expect(await exportSummary()).toContain(
      'No. Body site Found Days ago Removal 1 Left leg 1 Jun 2027 9 Card · not whole',
    );
  });

  it('numbers bites of the same minute in the order of entry', async () => {
    await addBite(device, { bodySite: 'neck' });
    await addBite(device, { bodySite: 'arm' });
    await addBite(device, { bodySite: 'torso' });

    expect(await exportSummary()).toMatch(/1 Neck .* 2 Arm .* 3 Torso/);
  });

  it('has only the bite with a skin symptom in bold', async () => {
    await addBite(device, { bodySite: 'neck' });
    await addCheckIn(device, await addBite(device), { severities: { fever: 1, redness: 1 } });

    await exportAllBites(device);

    expect(readSharedHtml(device).match(/<tr class="emphasis">.*?<\/tr>/gs)).toEqual([
      expect.stringContaining('Leg'),
    ]);
  });

  it('has no removal column when no removal is known', async () => {
    await addBite(device);

    expect(await exportSummary()).not.toContain('Removal');
  });

  it('labels each date when the values of timeBasis differ', async () => {
    await addBite(device, { bittenAt, timeBasis: 'bitten' });
    await addBite(device, { bittenAt: DAY_3, timeBasis: 'noticed' });

    expect(await exportSummary()).toMatch(/1 Jun 2027 Bitten .* 4 Jun 2027 Rash noticed/);
  });

  it('does not count a rash without a tick as a bite', async () => {
    await addBite(device);
    await addBite(device, { timeBasis: 'noticed' });

    expect(await exportSummary()).toContain('1 bite and 1 rash (no tick seen)');
  });
});

describe('the course', () => {
  let firstBiteId;
  let secondBiteId;

  beforeEach(async () => {
    firstBiteId = await addBite(device, { bittenAt });
    secondBiteId = await addBite(device, { bittenAt });
  });

  async function exportCourseRows() {
    return (await exportSummary()).split(/Whole body Skin (?:Checked no. )?/)[1];
  }

  it('is absent without a check-in', async () => {
    expect(await exportSummary()).not.toContain('Course');
  });

  it('has one row for a check-in of several bites', async () => {
    await addCheckIn(device, secondBiteId, { at: DAY_7, severities: { fever: 2, redness: 1 } });

    expect(await exportCourseRows()).toBe(
      '8 Jun 2027 See a doctor Fever (moderate) 2 Redness (mild)',
    );
  });

  it('has one row for the same entries in separate check-ins of one day', async () => {
    const input = { at: DAY_7, severities: { fever: 2 }, note: 'Slept badly' };
    await addCheckIn(device, firstBiteId, { ...input, excludedBiteIds: [secondBiteId] });
    await addCheckIn(device, secondBiteId, { ...input, excludedBiteIds: [firstBiteId] });

    expect(await exportCourseRows()).toBe(
      '8 Jun 2027 See a doctor Fever (moderate) – Note Slept badly',
    );
  });

  it('has one row for consecutive days without symptoms', async () => {
    await addCheckIn(device, firstBiteId, { at: DAY_3 });
    await addCheckIn(device, firstBiteId, { at: DAY_7 });

    expect(await exportCourseRows()).toBe('4 Jun to 8 Jun 2027 No symptoms Checked on 2 days');
  });

  it('keeps the note of a day without symptoms', async () => {
    await addCheckIn(device, firstBiteId, { at: DAY_3 });
    await addCheckIn(device, firstBiteId, { at: DAY_7, note: 'Scab came off' });

    expect(await exportCourseRows()).toContain('8 Jun 2027 No symptoms – – Note Scab came off');
  });

  it('has a visit between the check-ins around it', async () => {
    await addCheckIn(device, firstBiteId, { at: DAY_3 });
    await addCheckIn(device, firstBiteId, { at: DAY_7 });
    addDoctorVisit(device, firstBiteId, { at: DAY_5 });

    expect(await exportCourseRows()).toMatch(/^4 Jun 2027 .* 6 Jun 2027 Doctor’s visit 8 Jun 2027/);
  });

  it('names the checked bites when one was left out', async () => {
    await addCheckIn(device, secondBiteId, { at: DAY_7, excludedBiteIds: [firstBiteId] });

    expect(await exportCourseRows()).toBe('8 Jun 2027 No symptoms – – 2');
  });
});
