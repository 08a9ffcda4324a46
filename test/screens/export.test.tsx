import { screen } from '@testing-library/react-native';

import { addBite, addCheckIn } from '@/test/support/journalRecords';
import { advanceTimers, navigateBack, navigateTo, renderApp } from '@/test/support/renderApp';
import { readSharedText } from '@/test/support/sharedReport';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton, pressControl } from '@/test/support/userActions';

const PRINT_DURATION_MS = 5000;

describe('Export without bites', () => {
  beforeEach(() => renderApp({ initialUrl: '/export' }));

  it('disables Generate PDF', () => {
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });

  it('gives the reason', () => {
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

  function listExportedSites() {
    return readSharedText(device).match(/(?<=Bite site: )\w+/g);
  }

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

    expect(listExportedSites()).toEqual(['Arm']);
  });

  it('exports the bite that is picked', async () => {
    await pressButton(/^Arm · Mia/);
    await pressButton(/^Leg/);

    await pressButton('Generate PDF');

    expect(listExportedSites()).toEqual(['Leg']);
  });

  it.each([
    ['Mia, 2 bites', ['Neck', 'Arm']],
    ['No name given, 1 bite', ['Leg']],
  ])('exports the person "%s"', async (optionName, expectedSites) => {
    await pressControl('radio', 'One person');
    await pressControl('radio', optionName);

    await pressButton('Generate PDF');

    expect(listExportedSites()).toEqual(expectedSites);
  });

  it('exports all bites', async () => {
    await pressControl('radio', 'All bites');

    await pressButton('Generate PDF');

    expect(listExportedSites()).toEqual(['Neck', 'Arm', 'Leg']);
  });

  it('suggests fewer bites when an export of several fails', async () => {
    jest
      .spyOn(device.dependencies.pdfPrinter, 'printToFile')
      .mockRejectedValue(new Error('out of memory'));
    await pressControl('radio', 'All bites');

    await pressButton('Generate PDF');

    expect(screen.getByText(/export fewer bites at once/)).toBeOnTheScreen();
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
