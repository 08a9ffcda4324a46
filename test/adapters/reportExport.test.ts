// Runs the export service through the device adapters, down to the mocked native modules.
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSharer } from '@/lib/adapters/fileSharer';
import { pdfPrinter } from '@/lib/adapters/pdfPrinter';
import { temporaryStorage } from '@/lib/adapters/temporaryStorage';
import { exportReport } from '@/lib/services/report';
import { addBite } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_CONTENT = '%PDF-1.4';
const printedFile = new File(Paths.cache, 'Print/3f2a.pdf');

let context;
let biteId;

beforeEach(async () => {
  shareAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async () => {
    printedFile.create({ intermediates: true, overwrite: true });
    printedFile.write(PDF_CONTENT);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
  const device = await createTestDevice('2027-06-10T12:00');
  biteId = await addBite(device);
  context = { ...device.context, pdfPrinter, fileSharer, temporaryStorage };
});

describe('exportReport with the device adapters', () => {
  it('prints the report on A4', async () => {
    await exportReport(context, [biteId]);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
      html: expect.stringContaining('Bite 1 · Leg'),
      width: 595,
      height: 842,
    });
  });

  it('sets the margins with the mechanism of the platform', async () => {
    await exportReport(context, [biteId]);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: { margins: { top: 40, right: 40, bottom: 40, left: 40 } },
        android: { html: expect.stringContaining('@page { margin: 40pt; }') },
      }),
    );
  });

  it('shares a PDF with a dated name', async () => {
    await exportReport(context, [biteId]);

    expect(shareAsync).toHaveBeenCalledWith(
      `${Paths.cache.uri}Exports/Tick-bite-report-2027-06-10.pdf`,
      {
        mimeType: 'application/pdf',
      },
    );
  });

  it('keeps the shared file after the share sheet has closed', async () => {
    await exportReport(context, [biteId]);

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe(PDF_CONTENT);
  });

  it('leaves no copy in the directory of the printer', async () => {
    await exportReport(context, [biteId]);

    expect(printedFile.exists).toBe(false);
  });

  it('shares nothing when the native printer rejects', async () => {
    printToFileAsync.mockRejectedValue(new Error('ERR_PDF_NOT_RENDERED'));

    await expect(exportReport(context, [biteId])).rejects.toThrow('ERR_PDF_NOT_RENDERED');

    expect(shareAsync).not.toHaveBeenCalled();
  });
});
