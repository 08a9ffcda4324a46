import { encode } from 'jpeg-js';

import parameters from '@/assets/model/heads.json';
import { createClassifier, MODEL_LOAD_TIMEOUT_MS } from '@/lib/classifier/createClassifier';
import { ModelLoadError } from '@/lib/domain/classifier/modelLoadError';
import { FEATURE_COUNT, INPUT_BYTE_LENGTH, INPUT_SIZE } from '@/lib/domain/classifier/modelShape';

function encodeJpeg(size, getValue) {
  const data = Uint8Array.from({ length: size * size * 4 }, (_, offset) => getValue(offset));
  return encode({ width: size, height: size, data }, 95).data;
}

const STRIPED_JPEG = encodeJpeg(INPUT_SIZE, (offset) => offset % 200);
const DARK_JPEG = encodeJpeg(INPUT_SIZE, (offset) => (offset % 60 < 30 ? 0 : 50));

function createSubject(jpeg = STRIPED_JPEG) {
  const runInference = jest.fn(async () => new Uint8Array(FEATURE_COUNT).fill(1));
  const loadModel = jest.fn(async () => runInference);
  const renderJpeg = jest.fn(async () => ({ uri: 'resized.jpg' }));
  const deleteFile = jest.fn();
  const classifier = createClassifier({
    loadModel,
    imageProcessor: { renderJpeg },
    temporaryStorage: { readFile: async () => jpeg, deleteFile },
  });
  return { classifier, runInference, loadModel, renderJpeg, deleteFile };
}

describe('createClassifier', () => {
  it('does not load the model before its first use', () => {
    expect(createSubject().loadModel).not.toHaveBeenCalled();
  });

  it('loads the model once', async () => {
    const { classifier, loadModel } = createSubject();

    await Promise.all([
      classifier.classifyImage('first.jpg'),
      classifier.classifyImage('second.jpg'),
    ]);

    expect(loadModel).toHaveBeenCalledTimes(1);
  });

  it('rejects with ModelLoadError when the model does not load', async () => {
    const { classifier, loadModel } = createSubject();
    loadModel.mockRejectedValueOnce(new Error('Out of memory'));

    await expect(classifier.classifyImage('crop.jpg')).rejects.toThrow(ModelLoadError);
  });

  it('retries a failed load', async () => {
    const { classifier, loadModel } = createSubject();
    loadModel.mockRejectedValueOnce(new Error('Out of memory'));
    await Promise.allSettled([classifier.classifyImage('crop.jpg')]);

    await classifier.classifyImage('crop.jpg');

    expect(loadModel).toHaveBeenCalledTimes(2);
  });

  it('passes one full input for each view', async () => {
    const { classifier, runInference } = createSubject(DARK_JPEG);

    await classifier.classifyImage('crop.jpg');

    const byteLengths = runInference.mock.calls.map(([pixels]) => pixels.buffer.byteLength);
    expect(byteLengths).toEqual(Array(3).fill(INPUT_BYTE_LENGTH));
  });

  it('reports progress after each step', async () => {
    const onProgress = jest.fn();

    await createSubject(DARK_JPEG).classifier.classifyImage('crop.jpg', onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('returns the version of the heads', async () => {
    const { modelVersion } = await createSubject().classifier.classifyImage('crop.jpg');

    expect(modelVersion).toBe(parameters.modelVersion);
  });

  it('returns uncertain and the defect for a blank image', async () => {
    const { classifier } = createSubject(encodeJpeg(INPUT_SIZE, () => 180));

    expect(await classifier.classifyImage('crop.jpg')).toMatchObject({
      label: 'uncertain',
      defect: 'empty',
    });
  });

  it('rejects a resized image of the wrong size', async () => {
    const { classifier } = createSubject(encodeJpeg(8, () => 0));

    await expect(classifier.classifyImage('crop.jpg')).rejects.toThrow('8 × 8, expected 299 × 299');
  });

  it.each([
    ['succeeds', STRIPED_JPEG],
    ['fails', new Uint8Array(4)],
  ])('deletes only the resized copy when decoding %s', async (_outcome, jpeg) => {
    const { classifier, deleteFile } = createSubject(jpeg);

    await Promise.allSettled([classifier.classifyImage('crop.jpg')]);

    expect(deleteFile.mock.calls).toEqual([['resized.jpg']]);
  });

  it('runs concurrent analyses one after the other', async () => {
    const { classifier } = createSubject(DARK_JPEG);
    const events = [];

    await Promise.all(
      ['a', 'b'].map((uri) => classifier.classifyImage(uri, () => events.push(uri))),
    );

    expect(events.join('')).toBe('aaaabbbb');
  });

  it('analyses the next image after an unreadable one', async () => {
    const { classifier, renderJpeg } = createSubject();
    renderJpeg.mockRejectedValueOnce(new Error('Cannot decode'));

    await expect(classifier.classifyImage('broken.jpg')).rejects.toThrow('Cannot decode');
    await expect(classifier.classifyImage('crop.jpg')).resolves.toHaveProperty('label');
  });
});

describe('a model load that never settles', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function classifyUntilTimeout({ classifier, loadModel }) {
    loadModel.mockReturnValueOnce(new Promise(() => undefined));
    const onError = jest.fn();
    classifier.classifyImage('crop.jpg').catch(onError);
    await jest.advanceTimersByTimeAsync(MODEL_LOAD_TIMEOUT_MS);
    return onError;
  }

  it('rejects with ModelLoadError after MODEL_LOAD_TIMEOUT_MS', async () => {
    const onError = await classifyUntilTimeout(createSubject());

    expect(onError).toHaveBeenCalledWith(expect.any(ModelLoadError));
  });

  it('does not block the next analysis', async () => {
    const subject = createSubject();
    await classifyUntilTimeout(subject);

    await expect(subject.classifier.classifyImage('crop.jpg')).resolves.toHaveProperty('label');
  });
});
