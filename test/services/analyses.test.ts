import { readFakeImage } from '@/dev/node/fakeImages';
import { attachAnalysis, deleteAnalysis } from '@/lib/services/analyses';
import { deleteBite } from '@/lib/services/bites';
import { renderCrop } from '@/lib/services/imageRendering';
import { addAnalysedPhoto } from '@/lib/services/photos';
import {
  addBite,
  createDraftPhoto,
  createDraftPhotos,
  createImageFile,
  loadBite,
} from '@/test/support/journalRecords';
import {
  countRows,
  createTestDevice,
  failNextStatement,
  listCacheFiles,
  listPhotoPaths,
} from '@/test/support/testDevice';

const RESULT = { label: 'nymph', confidence: 0.82, modelVersion: 'test-1', isSizeAnswered: true };

let device;
let analysis;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00:45');
  analysis = { ...RESULT, uri: createImageFile(device, { width: 900, height: 900 }).uri };
});

describe('an analysis that is attached to a bite', () => {
  let biteId;

  beforeEach(async () => {
    biteId = await addBite(device);
    await attachAnalysis(device.context, biteId, analysis);
  });

  it('stores the result with the current minute', () => {
    expect(loadBite(device, biteId).analyses).toMatchObject([
      { ...RESULT, at: '2027-06-10T10:00:00.000Z' },
    ]);
  });

  it('has its own file in the photo directory', async () => {
    expect(await listPhotoPaths(device)).toEqual([loadBite(device, biteId).analyses[0].imageUri]);
  });

  it('leaves only the draft in the cache', () => {
    expect(listCacheFiles(device)).toHaveLength(1);
  });

  it.each([
    ['deleteAnalysis', () => deleteAnalysis(device.context, loadBite(device, biteId).analyses[0])],
    ['deleteBite', () => deleteBite(device.context, biteId)],
  ])('has its row and its file deleted by %s', async (_, deleteRecord) => {
    await deleteRecord();

    expect(countRows(device, 'analysis')).toBe(0);
    expect(await listPhotoPaths(device)).toEqual([]);
  });
});

describe('attachAnalysis', () => {
  it('stores no file when biteId is unknown', async () => {
    await expect(attachAnalysis(device.context, 'unknown', analysis)).rejects.toThrow();

    expect(await listPhotoPaths(device)).toEqual([]);
  });
});

describe('addAnalysedPhoto', () => {
  it.each([
    [5, 'saved'],
    [6, 'savedWithoutPhoto'],
  ])('with %d stored photos returns %s', async (photoCount, expectedOutcome) => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, photoCount) });
    const photo = createDraftPhoto(device);

    const outcome = await addAnalysedPhoto(device.context, biteId, { photo, analysis });

    expect(outcome).toBe(expectedOutcome);
    expect(countRows(device, 'photo')).toBe(6);
    expect(countRows(device, 'analysis')).toBe(1);
  });

  it('stores no photo when the analysis cannot be inserted', async () => {
    const biteId = await addBite(device);
    const photo = createDraftPhoto(device);
    failNextStatement(device, 'insert into "analysis"');

    await expect(addAnalysedPhoto(device.context, biteId, { photo, analysis })).rejects.toThrow();

    expect(countRows(device, 'photo')).toBe(0);
    expect(await listPhotoPaths(device)).toEqual([]);
  });
});

describe('when the analysis of a new bite cannot be inserted', () => {
  let values;

  beforeEach(async () => {
    values = { analysis, photos: createDraftPhotos(device, 1) };
    failNextStatement(device, 'insert into "analysis"');
    await expect(addBite(device, values)).rejects.toThrow();
  });

  it('stores no bite', () => {
    expect(countRows(device, 'bite')).toBe(0);
  });

  it('leaves no file in the photo directory', async () => {
    expect(await listPhotoPaths(device)).toEqual([]);
  });

  it('saves the same input on retry', async () => {
    expect(loadBite(device, await addBite(device, values))).toMatchObject({
      analyses: [RESULT],
      photos: [expect.anything()],
    });
  });
});

describe('renderCrop', () => {
  it('crops the original pixels before it limits the size', async () => {
    const { uri } = createImageFile(device, { width: 6000, height: 8000 });
    const selection = { frameEdge: 300, transform: { scale: 2, offsetX: 0, offsetY: 0 } };

    const crop = await renderCrop(device.dependencies, uri, selection);

    expect(readFakeImage(crop.uri).encoding.edits).toEqual([
      { crop: { originX: 1500, originY: 2500, width: 3000, height: 3000 } },
      { resize: { width: 2048 } },
    ]);
  });
});
