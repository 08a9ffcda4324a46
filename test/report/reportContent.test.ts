import { attachAnalysis } from '@/lib/services/analyses';
import { exportReport } from '@/lib/services/report';
import {
  addBite,
  addCheckIn,
  createDraftPhoto,
  createDraftPhotos,
  createImageFile,
  loadBites,
} from '@/test/support/journalRecords';
import { readSharedHtml, readSharedText } from '@/test/support/sharedReport';
import { createTestDevice, launchServices } from '@/test/support/testDevice';

const bittenAt = new Date('2027-06-01T09:00');
const removedAt = new Date('2027-06-02T05:00');
const DAY_3 = new Date('2027-06-04T19:00');
const DAY_7 = new Date('2027-06-08T19:00');

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

function exportAllBites() {
  return exportReport(
    device.context,
    loadBites(device).map(({ id }) => id),
  );
}

async function exportText() {
  await exportAllBites();
  return readSharedText(device);
}

async function exportHtml() {
  await exportAllBites();
  return readSharedHtml(device);
}

describe('the document', () => {
  beforeEach(() => addBite(device, { photos: createDraftPhotos(device, 1) }));

  it('opens with the title, the generation date and the disclaimer', async () => {
    expect(await exportText()).toMatch(
      /^Tick bite report Generated on 10 June 2027 · User-recorded, not a diagnosis/,
    );
  });

  it('is in the language of the app', async () => {
    await launchServices(device, 'de');

    expect(await exportText()).toMatch(/^Zeckenstich-Bericht Erstellt am 10. Juni 2027/);
  });

  it('has the closing head tag at which the printer inserts the margins', async () => {
    expect(await exportHtml()).toContain('</head>');
  });

  it('references no external resource', async () => {
    expect(await exportHtml()).not.toMatch(/href=|url\(|@import|src="(?!data:)/);
  });
});

describe('the summary', () => {
  it('names the person and the body site', async () => {
    await addBite(device, { personName: 'Mia', bodySite: 'knee-back', bodySiteText: 'Left' });

    expect(await exportText()).toContain('Mia Bite site: Behind the knee · Left');
  });

  it('states the days since the bite and the attachment time', async () => {
    await addBite(device, { bittenAt, removedAt, timeBasis: 'bitten' });

    expect(await exportText()).toContain('Since the bite 9 days Attachment time 20 h');
  });

  it('omits the attachment time when isBiteTimeUnknown is set', async () => {
    await addBite(device, { bittenAt, removedAt, timeBasis: 'found' });

    expect(await exportText()).toContain('Since it was found 9 days TBE');
  });

  it('names the risk district with its year', async () => {
    const location = {
      lat: null,
      lon: null,
      riskDistrictId: '08317',
      riskStatus: 'risk',
      riskDatasetYear: 2025,
    };
    await addBite(device, { location });

    expect(await exportText()).toMatch(/Ortenaukreis.*2025/);
  });

  it('does not say "No symptoms" without a check-in', async () => {
    await addBite(device);

    expect(await exportText()).toContain('Current symptoms (latest check-in) No check-in yet');
  });

  it('takes the current symptoms from the check-in with the latest time', async () => {
    const biteId = await addBite(device, { bittenAt });
    await addCheckIn(device, biteId, { at: DAY_7, severities: { headache: 1 } });
    await addCheckIn(device, biteId, { at: DAY_3 });

    expect(await exportText()).toContain(
      '(latest check-in) Symptoms noted 8 Jun 2027 · Day 7 Headache (mild)',
    );
  });

  it('keeps an earlier red level visible, with its date', async () => {
    const biteId = await addBite(device, { bittenAt });
    await addCheckIn(device, biteId, { at: DAY_3, severities: { fever: 2 } });
    await addCheckIn(device, biteId, { at: DAY_7 });

    expect(await exportText()).toContain(
      'Highest level See a doctor 4 Jun 2027 · Day 3 Fever (moderate)',
    );
  });
});

describe('the fields', () => {
  it('label bittenAt "Found" when isBiteTimeUnknown is set', async () => {
    await addBite(device, { bittenAt, timeBasis: 'found' });

    expect(await exportText()).toContain('Found 1 Jun 2027, 09:00');
  });

  it.each([
    [true, 'Yes'],
    [false, 'No'],
    [null, 'Unknown'],
  ])('show tickIntact %j as "%s"', async (tickIntact, expectedText) => {
    await addBite(device, { tickIntact });

    expect(await exportText()).toContain(`Came out whole ${expectedText} `);
  });

  it.each([
    ['nymph', 'Tick nymph · 81% confidence'],
    ['uncertain', 'Uncertain · May still be a tick'],
  ])('list the analysis label %s as the automatic estimate "%s"', async (label, expectedText) => {
    const biteId = await addBite(device);
    const { uri } = createImageFile(device);
    const analysis = { uri, label, confidence: 0.81, modelVersion: '1' };
    await attachAnalysis(device.context, biteId, analysis);

    expect(await exportText()).toContain(`Photo analysis (automatic estimate) ${expectedText}`);
  });
});

describe('the check-in table', () => {
  it('states the day, time, level, symptoms and rash diameter', async () => {
    const biteId = await addBite(device, { bittenAt });
    await addCheckIn(device, biteId, {
      at: DAY_7,
      severities: { expanding_rash: 2 },
      rashDiameter: '4,96',
    });

    expect(await exportText()).toContain(
      '7 8 Jun 2027, 19:00 Symptoms noted Expanding rash (moderate, 4.96 cm) 4.96 cm',
    );
  });

  it('uses the clinical German term for a stiff neck', async () => {
    await launchServices(device, 'de');
    await addCheckIn(device, await addBite(device), { severities: { stiff_neck: 1 } });

    expect(await exportText()).toContain('Nackensteifigkeit (leicht)');
  });
});

describe('the photos', () => {
  it.each([
    ['2027-06-04T10:00:00.000Z', 'Photos Day 3 4 Jun 2027'],
    ['2027-05-20T10:00:00.000Z', 'Photos 20 May 2027'],
  ])('caption takenAt %s as "%s"', async (takenAt, expectedText) => {
    await addBite(device, { bittenAt, photos: [{ ...createDraftPhoto(device), takenAt }] });

    expect(await exportText()).toContain(expectedText);
  });

  it('state how many are omitted', async () => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, 6) });
    await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 2) });

    expect(await exportText()).toContain('2 photos are not included');
  });
});

describe('user text', () => {
  it('keeps the characters and the line break of a note', async () => {
    await addBite(device, { note: 'Rötung <b>3,5 cm & "warm" 🙂\nzweite Zeile' });

    expect(await exportHtml()).toContain(
      '>Rötung &lt;b&gt;3,5 cm &amp; &quot;warm&quot; 🙂\nzweite Zeile<',
    );
  });

  it('is escaped in every field', async () => {
    const text = '</style><script>';
    const biteId = await addBite(device, {
      personName: text,
      bodySiteText: text,
      placeText: text,
      note: text,
    });
    await addCheckIn(device, biteId, { severities: { other: 1 }, otherText: text, note: text });
    await addBite(device);

    expect(await exportHtml()).not.toContain('<script');
  });
});

describe('a report of several bites', () => {
  beforeEach(async () => {
    await addBite(device, { personName: 'Mia', bodySite: 'arm', bittenAt });
    await addBite(device, { personName: 'Jonas', bodySite: 'leg', bittenAt: DAY_3 });
    await addBite(device, { personName: 'Mia', bodySite: 'neck', bittenAt: DAY_7 });
  });

  it('starts with an overview by person', async () => {
    const [overviewText] = (await exportText()).split('Bite site:');

    expect(overviewText).toMatch(/Overview .*Mia 2 bites .*Neck .*Arm .*Jonas 1 bite .*Leg/);
  });

  it('groups the bites by person, newest first', async () => {
    expect(await exportText()).toMatch(
      /Mia Bite site: Neck Bite 1 of 2 .*Mia Bite site: Arm Bite 2 of 2 .*Jonas Bite site: Leg/,
    );
  });
});
