import { TurboModuleRegistry } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { loadTfliteModel } from '@/lib/adapters/tfliteModel';
import { INPUT_BYTE_LENGTH } from '@/lib/domain/classifier/modelShape';

jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/model.tflite' }) }),
  },
}));

const getNativeModule = jest.spyOn(TurboModuleRegistry, 'getEnforcing');
const pixels = new Uint8Array(INPUT_BYTE_LENGTH);

function installModel(overrides = {}) {
  const output = Uint8Array.of(1, 2, 3);
  const run = jest.fn(async () => [output.buffer]);
  loadTensorflowModel.mockResolvedValue({
    inputs: [{ dataType: 'uint8', shape: [1, 299, 299, 3] }],
    outputs: [{ dataType: 'uint8', shape: [1, 1, 1, 2048] }],
    run,
    ...overrides,
  });
  return { output, run };
}

beforeEach(() => {
  jest.clearAllMocks();
  getNativeModule.mockReturnValue({});
});

describe('loadTfliteModel', () => {
  it('loads the local copy of the asset on the CPU', async () => {
    installModel();

    await loadTfliteModel();

    expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///cache/model.tflite' }, []);
  });

  it('rejects when the native module is missing', async () => {
    installModel();
    getNativeModule.mockImplementation((name) => {
      throw new Error(`${name} could not be found`);
    });

    await expect(loadTfliteModel()).rejects.toThrow('NitroModules could not be found');
  });

  it.each([
    [{ inputs: [{ dataType: 'float32', shape: [1, 299, 299, 3] }] }, 'inputs[0] is float32'],
    [{ outputs: [{ dataType: 'uint8', shape: [1, 1001] }] }, 'outputs[0] is uint8[1,1001]'],
    [{ outputs: [] }, 'outputs[0] is missing'],
  ])('rejects a model with %j', async (overrides, message) => {
    installModel(overrides);

    await expect(loadTfliteModel()).rejects.toThrow(message);
  });

  it('passes the pixels as an ArrayBuffer', async () => {
    const { run } = installModel();
    const runInference = await loadTfliteModel();

    await runInference(pixels);

    expect(run.mock.lastCall[0][0]).toBe(pixels.buffer);
  });

  it('rejects an input of the wrong size', async () => {
    installModel();
    const runInference = await loadTfliteModel();

    await expect(runInference(new Uint8Array(12))).rejects.toThrow('buffer.byteLength is 12');
  });

  it('copies the output before the runtime reuses its buffer', async () => {
    const { output } = installModel();
    const runInference = await loadTfliteModel();

    const features = await runInference(pixels);
    output.fill(0);

    expect([...features]).toEqual([1, 2, 3]);
  });
});
