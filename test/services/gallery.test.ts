import { pickGalleryPhotos } from '@/lib/services/gallery';
import { selectGalleryImage } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

describe('pickGalleryPhotos', () => {
  it.each([
    ['2027:06:08 09:30:00', '2027-06-08T07:30:00.000Z'],
    ['0000:00:00 00:00:00', null],
    ['2030:01:01 00:00:00', null],
    [null, null],
  ])('maps the EXIF time %s to takenAt %s', async (exifDateTime, expectedTakenAt) => {
    selectGalleryImage(device, { exifDateTime });

    const { photos } = await pickGalleryPhotos(device.dependencies, 1);

    expect(photos[0].takenAt).toBe(expectedTakenAt);
  });

  it('rejects an image above 65 megapixels and keeps the others', async () => {
    selectGalleryImage(device, { width: 16320, height: 12240 });
    selectGalleryImage(device);

    expect(await pickGalleryPhotos(device.dependencies, 2)).toEqual({
      photos: [expect.anything()],
      hasOversizedImage: true,
    });
  });
});
