import { addBite, addCheckIn, createDraftPhoto } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import { readSharedPhotos, readSharedText } from '@/test/support/sharedReport';
import { createTestDevice } from '@/test/support/testDevice';
import { doubleTapButton, pressButton } from '@/test/support/userActions';

describe('acceptance check 11: Export PDF for a bite with 2 check-ins', () => {
  let device;
  let biteId;

  beforeEach(async () => {
    device = await createTestDevice('2027-06-10T12:00');
    biteId = await addBite(device, {
      timeBasis: 'bitten',
      bittenAt: new Date('2027-06-01T09:00'),
      removedAt: new Date('2027-06-01T12:00'),
      removalMethod: 'card',
      tickIntact: true,
      placeText: 'Garden',
      photos: [createDraftPhoto(device, { content: 'bite' })],
    });
    await addCheckIn(device, biteId, { at: new Date('2027-06-04T19:00') });
    await addCheckIn(device, biteId, {
      at: new Date('2027-06-08T19:00'),
      severities: { redness: 1 },
      photos: [createDraftPhoto(device, { content: 'redness' })],
    });
  });

  function openBite() {
    return renderApp({ device, initialUrl: `/bite/${biteId}` });
  }

  describe('after one tap', () => {
    beforeEach(async () => {
      await openBite();
      await pressButton('Export PDF');
    });

    it('opens a PDF in the share sheet', () => {
      expect(device.sharedFiles).toEqual([
        { uri: expect.stringMatching(/\.pdf$/), mimeType: 'application/pdf' },
      ]);
    });

    it('includes the bite fields', () => {
      expect(readSharedText(device)).toContain(
        'Bitten 1 Jun 2027, 09:00 Removed 1 Jun 2027, 12:00 Attachment time 3 h Removed with Card Came out whole Yes Place Garden',
      );
    });

    it('includes both check-ins', () => {
      expect(readSharedText(device)).toMatch(
        /4 Jun 2027, 19:00 No symptoms .*8 Jun 2027, 19:00 Symptoms noted Redness \(mild\)/,
      );
    });

    it('includes the photos', () => {
      expect(readSharedPhotos(device)).toMatchObject([{ content: 'bite' }, { content: 'redness' }]);
    });
  });

  it('prints once for a double tap', async () => {
    await openBite();

    await doubleTapButton('Export PDF');

    expect(device.sharedFiles).toHaveLength(1);
  });

  it('prints from the doctor panel of a red bite', async () => {
    await addCheckIn(device, biteId, { severities: { fever: 2 } });
    await openBite();

    await pressButton('Export PDF');

    expect(device.sharedFiles).toHaveLength(1);
  });

  it('offers a retry after a failure', async () => {
    jest
      .spyOn(device.dependencies.pdfPrinter, 'printToFile')
      .mockRejectedValueOnce(new Error('disk is full'));
    await openBite();
    await pressButton('Export PDF');

    await pressButton('Try again');

    expect(device.sharedFiles).toHaveLength(1);
  });
});
