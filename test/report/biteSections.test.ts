import { UNKNOWN_LOCATION } from '@/lib/domain/biteFormValues';
import { attachAnalysis } from '@/lib/services/analyses';
import {
  addBite,
  addCheckIn,
  createDraftPhoto,
  createDraftPhotos,
  createImageFile,
} from '@/test/support/journalRecords';
import {
  exportAllBites,
  readSharedPhotos,
  readSharedSections,
  readSharedSectionTitles,
} from '@/test/support/sharedReport';
import { createTestDevice } from '@/test/support/testDevice';

const bittenAt = new Date('2027-06-01T09:00');
const DAY_3 = new Date('2027-06-04T19:00');
const DAY_5 = new Date('2027-06-06T19:00');
const DAY_7 = new Date('2027-06-08T19:00');
const RASH = { severities: { expanding_rash: 2 }, rashDiameter: '6,5' };

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

async function exportSection() {
  await exportAllBites(device);
  return readSharedSections(device)[0];
}

describe('the order of the sections', () => {
  it('is skin symptoms, then whole-body symptoms, then newest first', async () => {
    const armBiteId = await addBite(device, { bittenAt, bodySite: 'arm' });
    await addBite(device, { bittenAt: DAY_3, bodySite: 'head' });
    await addCheckIn(device, armBiteId, { at: DAY_3, severities: { fever: 2, redness: 1 } });
    await addBite(device, { bittenAt: DAY_5, bodySite: 'neck' });
    await addBite(device, { bittenAt: DAY_7, bodySite: 'leg' });

    await exportAllBites(device);

    expect(readSharedSectionTitles(device)).toEqual([
      'Bite 1 · Arm',
      'Bite 2 · Head',
      'Bite 4 · Leg',
      'Bite 3 · Neck',
    ]);
  });
});

describe('the fields', () => {
  it('omit everything that is unknown', async () => {
    await addBite(device, { bittenAt, personName: 'Mia' });

    expect(await exportSection()).toBe('Bite 1 · Leg Mia Found 1 Jun 2027, 09:00 No check-in yet');
  });

  it('do not call a rash without a tick a bite', async () => {
    await addBite(device, { bittenAt, timeBasis: 'noticed' });

    expect(await exportSection()).toMatch(/^Rash 1 · Leg · No tick seen Rash noticed 1 Jun 2027/);
  });

  it.each([
    ['bitten', 'Removed 2 Jun 2027, 05:00 Attachment time 20 h'],
    ['found', 'Removed 2 Jun 2027, 05:00 No check-in yet'],
  ])('of timeBasis %s have "%s"', async (timeBasis, expectedText) => {
    await addBite(device, { bittenAt, removedAt: new Date('2027-06-02T05:00'), timeBasis });

    expect(await exportSection()).toContain(expectedText);
  });

  it('have one time for a tick that was removed when found', async () => {
    await addBite(device, { bittenAt, removedAt: bittenAt });

    expect(await exportSection()).toContain('Found and removed 1 Jun 2027, 09:00 No check-in yet');
  });

  it('have a time in the offset at which it was entered', async () => {
    await addBite(device, { bittenAt: { at: '2027-06-02T03:30:00.000Z', atOffset: -240 } });

    expect(await exportSection()).toContain('Found 1 Jun 2027, 23:30');
  });

  it.each([
    [true, 'Yes'],
    [false, 'No'],
  ])('have tickIntact %j as "%s"', async (tickIntact, expectedText) => {
    await addBite(device, { tickIntact });

    expect(await exportSection()).toContain(`Came out whole ${expectedText} No check-in yet`);
  });

  it('have the risk district with its year', async () => {
    const location = {
      lat: 48.4,
      lon: 8,
      riskDistrictId: '08317',
      riskStatus: 'risk',
      riskDatasetYear: 2025,
    };
    await addBite(device, { location });

    expect(await exportSection()).toContain(
      'risk Ortenaukreis · Inside designated TBE risk district (RKI list 2025)',
    );
  });

  it.each([
    [47.26921, 11.40412, '47.269° N, 11.404° E'],
    [-33.4489, -70.6693, '33.449° S, 70.669° W'],
  ])('have the position %d, %d abroad as "%s"', async (lat, lon, expectedText) => {
    await addBite(device, { location: { ...UNKNOWN_LOCATION, lat, lon, riskStatus: 'outside' } });

    expect(await exportSection()).toContain(`${expectedText} · Outside Germany`);
  });

  it.each([
    ['nymph', 'Tick (adult or nymph) · 81% confidence'],
    ['uncertain', 'Uncertain · May still be a tick'],
  ])('have the analysis label %s as the automatic estimate "%s"', async (label, expectedText) => {
    const biteId = await addBite(device);
    const { uri } = createImageFile(device);
    const analysis = { uri, label, confidence: 0.81, modelVersion: '1', isSizeAnswered: false };
    await attachAnalysis(device.context, biteId, analysis);

    expect(await exportSection()).toContain(`Photo analysis (automatic estimate) ${expectedText}`);
  });
});

describe('the check-in table', () => {
  let biteId;

  beforeEach(async () => {
    biteId = await addBite(device, { bittenAt });
  });

  it('has the day, time, level, symptoms and the unrounded diameter', async () => {
    await addCheckIn(device, biteId, { ...RASH, at: DAY_7, rashDiameter: '4,96' });

    expect(await exportSection()).toContain(
      '7 8 Jun 2027, 19:00 Symptoms noted Expanding rash (moderate, 4.96 cm)',
    );
  });

  it('has one row for three consecutive check-ins without symptoms', async () => {
    await addCheckIn(device, biteId, { at: DAY_3 });
    await addCheckIn(device, biteId, { at: DAY_5 });
    await addCheckIn(device, biteId, { at: DAY_7 });

    expect(await exportSection()).toContain(
      '3–7 4 Jun to 8 Jun 2027 No symptoms 3 check-ins: day 3, 5, 7',
    );
  });

  it('has no date range for check-ins of one day', async () => {
    await addCheckIn(device, biteId, { at: DAY_3 });
    await addCheckIn(device, biteId, { at: DAY_3 });
    await addCheckIn(device, biteId, { at: DAY_3 });

    expect(await exportSection()).toContain('Symptoms 3 4 Jun 2027 No symptoms');
  });
});

describe('the photos', () => {
  function createPhotoAt(takenAt, content = 'skin') {
    return { ...createDraftPhoto(device, { content }), takenAt: takenAt?.toISOString() ?? null };
  }

  it.each([
    [DAY_3, /Leg Day 3 4 Jun 2027$/],
    [new Date('2027-05-20T12:00'), /Leg 20 May 2027$/],
    [null, /Leg Day 0 1 Jun 2027\* \* Date of the entry/],
  ])('caption takenAt %j as %s', async (takenAt, expectedPattern) => {
    await addBite(device, { bittenAt, photos: [createPhotoAt(takenAt)] });

    expect(await exportSection()).toMatch(expectedPattern);
  });

  it('have the skin symptoms of their check-in', async () => {
    const biteId = await addBite(device, { bittenAt });
    await addCheckIn(device, biteId, { ...RASH, at: DAY_7, photos: [createPhotoAt(DAY_7)] });

    expect(await exportSection()).toContain('Day 7 8 Jun 2027 Expanding rash (moderate, 6.5 cm)');
  });

  it('lack the symptoms of a check-in of another date', async () => {
    const biteId = await addBite(device, { bittenAt });
    await addCheckIn(device, biteId, { ...RASH, at: DAY_7, photos: [createPhotoAt(DAY_3)] });

    expect(await exportSection()).toMatch(/Day 3 4 Jun 2027$/);
  });

  describe('of a bite, a rash and five later check-in photos without symptoms', () => {
    beforeEach(async () => {
      const biteId = await addBite(device, { bittenAt, photos: [createPhotoAt(bittenAt, 'bite')] });
      await addCheckIn(device, biteId, {
        ...RASH,
        at: DAY_3,
        photos: [createPhotoAt(DAY_3, 'rash')],
      });
      await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 4) });
      await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 1) });
      await exportAllBites(device);
    });

    it('include the rash, in time order', () => {
      expect(readSharedPhotos(device).slice(0, 2)).toMatchObject([
        { content: 'bite' },
        { content: 'rash' },
      ]);
    });

    it('state how many are omitted', () => {
      expect(readSharedSections(device)[0]).toContain('1 photo is not included');
    });
  });
});
