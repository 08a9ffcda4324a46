import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSharer } from '@/lib/adapters/fileSharer';
import { imagePicker } from '@/lib/adapters/imagePicker';
import { imageProcessor } from '@/lib/adapters/imageProcessor';
import { pdfPrinter } from '@/lib/adapters/pdfPrinter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///report.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IMAGE = { uri: 'file:///a.jpg', width: 800, height: 600 };
const CANCELLATION = { canceled: true, assets: null };

beforeEach(() => jest.clearAllMocks());

describe('imagePicker', () => {
  beforeEach(() => launchImageLibraryAsync.mockResolvedValue(CANCELLATION));

  it.each([
    [1, false],
    [3, true],
  ])('requests up to %i unedited images', async (selectionLimit, allowsMultipleSelection) => {
    await imagePicker.pickImages(selectionLimit);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection,
      selectionLimit,
      exif: true,
    });
  });

  it('returns no image on cancellation', async () => {
    expect(await imagePicker.pickImages(1)).toEqual([]);
  });

  it.each([
    [{ DateTimeOriginal: '2027:06:10 14:05:33', GPSLatitude: 48.1 }, '2027:06:10 14:05:33'],
    [{ DateTimeOriginal: 0 }, null],
    [null, null],
  ])('keeps only the capture time of the EXIF data %j', async (exif, exifDateTime) => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...IMAGE, exif }] });

    expect(await imagePicker.pickImages(1)).toEqual([{ ...IMAGE, exifDateTime }]);
  });
});

describe('imageProcessor', () => {
  function createFakeContext() {
    const image = {
      width: 4000,
      height: 3000,
      saveAsync: jest.fn(async () => ({ ...IMAGE, base64: null })),
      release: jest.fn(),
    };
    const context = {
      edits: [],
      crop: (crop) => context.edits.push({ crop }),
      resize: (resize) => context.edits.push({ resize }),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
  }

  function renderJpeg(planEdits = () => []) {
    return imageProcessor.renderJpeg('file:///source.heic', { planEdits, quality: 0.8 });
  }

  it('plans edits from the decoded size', async () => {
    createFakeContext();
    const planEdits = jest.fn(() => []);

    await renderJpeg(planEdits);

    expect(planEdits).toHaveBeenCalledWith({ width: 4000, height: 3000 });
  });

  it('applies edits in order', async () => {
    const { context } = createFakeContext();
    const edits = [
      { crop: { originX: 0, originY: 0, width: 448, height: 448 } },
      { resize: { width: 224 } },
    ];

    await renderJpeg(() => edits);

    expect(context.edits).toEqual(edits);
  });

  it('re-encodes an image that needs no edit, which drops its metadata', async () => {
    const { image } = createFakeContext();

    await renderJpeg();

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('returns the URI and size of the saved file', async () => {
    createFakeContext();

    expect(await renderJpeg()).toEqual(IMAGE);
  });

  it('releases every native object when saving fails', async () => {
    const { context, image } = createFakeContext();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(renderJpeg()).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe('pdfPrinter', () => {
  const html = '<html><head></head><body></body></html>';
  const expectedMarginOptions = Platform.select({
    ios: { html, margins: { top: 40, right: 40, bottom: 40, left: 40 } },
    android: {
      html: '<html><head><style>@page { margin: 40pt; }</style></head><body></body></html>',
    },
  });

  it('prints on A4 with the margin mechanism of the platform', async () => {
    await pdfPrinter.printToFile(html);

    expect(printToFileAsync).toHaveBeenCalledWith({
      ...expectedMarginOptions,
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('returns the URI of the PDF', async () => {
    expect(await pdfPrinter.printToFile(html)).toBe('file:///report.pdf');
  });
});

describe('fileSharer', () => {
  it('passes the MIME type to the share sheet', async () => {
    await fileSharer.shareFile('file:///report.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
  });
});
