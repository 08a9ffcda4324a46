// Runs the gallery service through the picker adapter and expo-image-picker's own JavaScript.
import nativePicker from 'expo-image-picker/src/ExponentImagePicker';

import { imagePicker } from '@/lib/adapters/imagePicker';
import { pickGalleryPhotos } from '@/lib/services/gallery';
import { createImageFile } from '@/test/support/journalRecords';
import { createTestDevice, listCacheFiles } from '@/test/support/testDevice';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: jest.fn(),
}));

/** ImageUtils.swift merges the Exif, GPS and TIFF dictionaries. `DateTime` is the time of an edit. */
const IOS_EXIF = {
  DateTimeOriginal: '2027:06:08 09:30:15',
  DateTime: '2027:06:09 18:00:00',
  OffsetTimeOriginal: '+02:00',
  SubsecTimeOriginal: '482',
  ISOSpeedRatings: [64],
  GPSLatitude: 47.9,
};
/** ImageExporter.kt copies a fixed list of tags, which has no UTC offset. */
const ANDROID_EXIF = {
  DateTimeOriginal: '2027:06:08 09:30:15',
  DateTime: '2027:06:09 18:00:00',
  SubSecTimeOriginal: '482',
  ISOSpeedRatings: 64,
  GPSLatitude: 47.9,
};

let device;

function createAsset({ exif = null, ...image } = {}) {
  return { ...createImageFile(device, image), type: 'image', mimeType: 'image/jpeg', exif };
}

function pickAssets(assets, maxCount = 1) {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: assets === null, assets });
  return pickGalleryPhotos({ ...device.dependencies, imagePicker }, maxCount);
}

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

describe('pickGalleryPhotos with the device adapter', () => {
  it('requests EXIF data and at most maxCount images from the native module', async () => {
    await pickAssets(null, 3);

    expect(nativePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ exif: true, selectionLimit: 3, allowsMultipleSelection: true }),
    );
  });

  it.each([
    ['iOS', IOS_EXIF],
    ['Android', ANDROID_EXIF],
  ])('keeps only the capture time of the EXIF data from %s', async (_, exif) => {
    const asset = createAsset({ exif });

    const { photos } = await pickAssets([asset]);

    expect(photos).toEqual([
      { uri: asset.uri, takenAt: '2027-06-08T07:30:15.000Z', inverted: false, isFromGallery: true },
    ]);
  });

  it.each([
    ['an iOS image without metadata', {}],
    ['an Android image without metadata', { ImageWidth: 3000, ImageLength: 4000, Orientation: 0 }],
    ['an image whose metadata cannot be read', null],
    ['a camera whose clock was not set', { DateTimeOriginal: '0000:00:00 00:00:00' }],
    ['an image that has only the time of an edit', { DateTime: '2027:06:09 18:00:00' }],
  ])('sets takenAt to null for %s', async (_, exif) => {
    const { photos } = await pickAssets([createAsset({ exif })]);

    expect(photos).toMatchObject([{ takenAt: null }]);
  });

  it('returns no photo when the picker is cancelled', async () => {
    expect(await pickAssets(null)).toEqual({ photos: [], hasOversizedImage: false });
  });

  it('deletes the copy of an oversized image', async () => {
    await pickAssets([createAsset({ width: 16320, height: 12240 })]);

    expect(listCacheFiles(device)).toEqual([]);
  });
});
