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

  it('opens with the title, the generation date and the disclaimer', async () => {
    expect(await exportText()).toMatch(
      /^Tick bite report Generated on 10 June 2027 · User-recorded, not a diagnosis/,
    );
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
