import { screen } from '@testing-library/react-native';

import { addBite, addCheckIn } from '@/test/support/journalRecords';
import { advanceTimers, navigateBack, navigateTo, renderApp } from '@/test/support/renderApp';
import { readSharedSectionTitles } from '@/test/support/sharedReport';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton, pressControl } from '@/test/support/userActions';

const PRINT_DURATION_MS = 5000;

function listExportedSites(device) {
  return readSharedSectionTitles(device).map((title) => title.split(' · ')[1]);
}

describe('Export without bites', () => {
  beforeEach(() => renderApp({ initialUrl: '/export' }));

  it('disables Generate PDF', () => {
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });

  it('states that a report needs a bite', () => {
    expect(screen.getByText(/^Once you have recorded a bite/)).toBeOnTheScreen();
  });
});

describe('Export with bites', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice('2027-06-10T12:00');
    const redBiteId = await addBite(device, {
      personName: 'Mia',
      bodySite: 'arm',
      bittenAt: new Date('2027-06-01T09:00'),
    });
    await addCheckIn(device, redBiteId, { severities: { fever: 2 } });
    await addBite(device, { bodySite: 'leg', bittenAt: new Date('2027-06-05T09:00') });
    await addBite(device, { personName: 'Mia', bodySite: 'neck' });
    await renderApp({ device });
    await navigateTo('/export');
  });

  function delayPrinter() {
    const { pdfPrinter } = device.dependencies;
    const { printToFile } = pdfPrinter;
    pdfPrinter.printToFile = async (html) => {
      await new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS));
      return printToFile(html);
    };
  }

  it('exports the most urgent bite by default', async () => {
    await pressButton('Generate PDF');

    expect(listExportedSites(device)).toEqual(['Arm']);
  });

  it('exports the bite that is picked', async () => {
    await pressButton(/^Arm · Mia/);
    await pressButton(/^Leg/);

    await pressButton('Generate PDF');

    expect(listExportedSites(device)).toEqual(['Leg']);
  });

  it('states that one bite comes with the last three months', () => {
    expect(
      screen.getByText(/other entries and symptoms of the last three months/),
    ).toBeOnTheScreen();
  });

  it('starts "One person" with the person of the picked bite', async () => {
    await pressButton(/^Arm · Mia/);
    await pressButton(/^Leg/);

    await pressControl('radio', 'One person');

    expect(screen.getByRole('radio', { name: 'No name given, 1 bite' })).toBeChecked();
  });

  it('offers no year when all bites are of one year', async () => {
    await pressControl('radio', 'All bites');

    expect(screen.queryByRole('radio', { name: 'All years' })).toBeNull();
  });

  it.each([
    ['Mia, 2 bites', ['Arm', 'Neck']],
    ['No name given, 1 bite', ['Leg']],
  ])('exports the person "%s"', async (optionName, expectedSites) => {
    await pressControl('radio', 'One person');
    await pressControl('radio', optionName);

    await pressButton('Generate PDF');

    expect(listExportedSites(device)).toEqual(expectedSites);
  });

  it('exports all bites', async () => {
    await pressControl('radio', 'All bites');

    await pressButton('Generate PDF');

    expect(listExportedSites(device)).toEqual(['Arm', 'Neck', 'Leg']);
  });

  it('suggests fewer entries when an export of several fails', async () => {
    jest
      .spyOn(device.dependencies.pdfPrinter, 'printToFile')
      .mockRejectedValue(new Error('out of memory'));
    await pressControl('radio', 'All bites');

    await pressButton('Generate PDF');

    expect(screen.getByText(/export fewer entries at once/)).toBeOnTheScreen();
  });

  describe('while the printer runs', () => {
    beforeEach(async () => {
      delayPrinter();
      await pressButton('Generate PDF');
    });

    afterEach(() => advanceTimers(PRINT_DURATION_MS));

    it('shows the progress', () => {
      expect(screen.getByRole('progressbar', { name: 'Laying out the pages' })).toBeOnTheScreen();
    });

    it('opens no share sheet after the user has left the screen', async () => {
      await navigateBack();
      await advanceTimers(PRINT_DURATION_MS);

      expect(device.sharedFiles).toEqual([]);
    });

    it('locks the choices', () => {
      expect(screen.getByRole('radio', { name: 'All bites' })).toBeDisabled();
    });
  });
});

describe('Export after an improvement', () => {
  it('starts with the bite that has open advice', async () => {
    const device = await createTestDevice('2027-06-10T12:00');
    const biteId = await addBite(device, {
      personName: 'Mia',
      bittenAt: new Date('2027-06-01T09:00'),
    });
    await addCheckIn(device, biteId, {
      at: new Date('2027-06-08T19:00'),
      severities: { fever: 2 },
    });
    await addCheckIn(device, biteId);
    await addBite(device, { personName: 'Jonas' });

    await renderApp({ device, initialUrl: '/export' });

    expect(screen.getByRole('button', { name: /^Leg · Mia/ })).toBeOnTheScreen();
  });
});

describe('Export with bites of several years', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice('2027-06-10T12:00');
    await addBite(device, {
      personName: 'Mia',
      bodySite: 'arm',
      bittenAt: new Date('2026-12-31T23:30'),
    });
    await addBite(device, {
      personName: 'Mia',
      bodySite: 'neck',
      bittenAt: new Date('2027-01-01T00:30'),
    });
    await addBite(device, { personName: 'Jonas', bodySite: 'leg' });
    await renderApp({ device, initialUrl: '/export' });
    await pressControl('radio', 'All bites');
  });

  it('starts with all years', () => {
    expect(screen.getByRole('radio', { name: 'All years' })).toBeChecked();
  });

  it.each([
    ['2026', ['Arm']],
    ['2027', ['Leg', 'Neck']],
  ])('exports the bites whose recorded date is in %s', async (year, expectedSites) => {
    await pressControl('radio', year);

    await pressButton('Generate PDF');

    expect(listExportedSites(device)).toEqual(expectedSites);
  });

  it('states what the summary adds to a year', async () => {
    await pressControl('radio', '2026');

    expect(screen.getByText(/^Whatever the year/)).toBeOnTheScreen();
  });

  it('ignores the year for a person without a bite in it', async () => {
    await pressControl('radio', '2026');
    await pressControl('radio', 'One person');

    await pressButton('Generate PDF');

    expect(listExportedSites(device)).toEqual(['Leg']);
  });

  it('locks the year while the export runs', async () => {
    jest
      .spyOn(device.dependencies.fileSharer, 'shareFile')
      .mockReturnValue(new Promise(() => undefined));

    await pressButton('Generate PDF');

    expect(screen.getByRole('radio', { name: '2026' })).toBeDisabled();
  });
});
