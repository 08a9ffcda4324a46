import { exportReport } from '@/lib/services/report';
import {
  addBite,
  addCheckIn,
  addDoctorVisit,
  createDraftPhotos,
} from '@/test/support/journalRecords';
import { exportAllBites, readSharedHtml, readSharedText } from '@/test/support/sharedReport';
import { createTestDevice, launchServices } from '@/test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

async function exportText() {
  await exportAllBites(device);
  return readSharedText(device);
}

async function exportHtml() {
  await exportAllBites(device);
  return readSharedHtml(device);
}

describe('the document', () => {
  beforeEach(() => addBite(device, { photos: createDraftPhotos(device, 1) }));

  it('opens with the title and the generation date', async () => {
    expect(await exportText()).toMatch(/^Tick bite report Generated on 10 June 2027/);
  });

  it('has the disclaimer of one bite only in the footer', async () => {
    expect((await exportText()).match(/User-recorded.*?diagnosis/g)).toEqual([
      'User-recorded in the Tickmark app. Not a diagnosis',
    ]);
  });

  it('repeats the disclaimer in the header and at each of two bites', async () => {
    await addBite(device);

    expect((await exportText()).match(/User-recorded, not a diagnosis/g)).toHaveLength(3);
  });

  it('is in the language of the app', async () => {
    await launchServices(device, 'de');

    expect(await exportText()).toMatch(/^Zeckenstich-Bericht Erstellt am 10. Juni 2027/);
  });

  it('references no external resource', async () => {
    expect(await exportHtml()).not.toMatch(/href=|url\((?!#)|@import|src="(?!data:)/);
  });
});

describe('the persons', () => {
  async function exportPersonNames() {
    return (await exportHtml()).match(/(?<=<h2[^>]*>)[^<]+/g);
  }

  let olderBiteId;

  beforeEach(async () => {
    olderBiteId = await addBite(device, {
      personName: 'Jonas',
      bittenAt: new Date('2027-06-01T09:00'),
    });
    await addBite(device, { personName: 'Mia' });
  });

  it('start with the one who has the newest bite', async () => {
    expect(await exportPersonNames()).toEqual(['Mia', 'Jonas']);
  });

  it('start with the one who has open advice', async () => {
    await addCheckIn(device, olderBiteId, { severities: { fever: 1 } });

    expect(await exportPersonNames()).toEqual(['Jonas', 'Mia']);
  });
});

describe('the report of one of two bites', () => {
  let biteId;
  let otherBiteId;

  beforeEach(async () => {
    biteId = await addBite(device);
    otherBiteId = await addBite(device, { bodySite: 'arm' });
  });

  async function exportBiteText() {
    await exportReport(device.context, [biteId]);
    return readSharedText(device);
  }

  it('has no course when its check-in table holds everything', async () => {
    await addCheckIn(device, biteId, { severities: { fever: 1, redness: 1 } });

    expect(await exportBiteText()).not.toContain('Course');
  });

  it('keeps the note among three check-ins without symptoms', async () => {
    await addCheckIn(device, biteId);
    await addCheckIn(device, biteId, { note: 'Scab came off' });
    await addCheckIn(device, biteId);

    expect(await exportBiteText()).toContain('No symptoms – Note on day 0 Scab came off');
  });

  it('has a course for a skin symptom of the other bite', async () => {
    await addCheckIn(device, otherBiteId, { severities: { redness: 1 } });

    expect(await exportBiteText()).toContain('Course');
  });

  it('has a course for a check-in that left it out', async () => {
    await addCheckIn(device, otherBiteId, { excludedBiteIds: [biteId] });

    expect(await exportBiteText()).toContain('Course');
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
    addDoctorVisit(device, biteId, { note: text });

    expect(await exportHtml()).not.toContain('<script');
  });

  it('has the note of a check-in of several bites once', async () => {
    await addBite(device);
    await addCheckIn(device, await addBite(device), { note: 'Slept badly' });

    expect((await exportText()).match(/Slept badly/g)).toHaveLength(1);
  });
});

describe('a report of a rash without a tick', () => {
  beforeEach(() => addBite(device, { timeBasis: 'noticed' }));

  it('names no bite in its text', async () => {
    expect(await exportText()).not.toMatch(/bite/i);
  });

  it('names no bite in its file name', async () => {
    await exportAllBites(device);

    expect(device.sharedFiles[0].uri).toMatch(/\/Rash-report-2027-06-10\.pdf$/);
  });
});
