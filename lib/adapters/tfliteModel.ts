import { Asset } from 'expo-asset';
import { TurboModuleRegistry } from 'react-native';
import type * as FastTflite from 'react-native-fast-tflite';

import modelAssetId from '@/assets/model/inception-v3-features.tflite';
import type { RunInference } from '@/lib/classifier/extractFeatures';
import { INPUT_BYTE_LENGTH, INPUT_SHAPE, OUTPUT_SHAPE } from '@/lib/domain/classifier/modelShape';

/** The package throws on import without its native module, and Metro treats that as fatal. */
function requireFastTflite(): typeof FastTflite {
  TurboModuleRegistry.getEnforcing('NitroModules');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would run before the check.
  return require('react-native-fast-tflite') as typeof FastTflite;
}

/** In an Android release build an asset is a resource, which the package cannot open by its id. */
async function getModelFileUri(): Promise<string> {
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) {
    throw new Error('localUri of the model asset is null');
  }
  return localUri;
}

function checkTensor(name: string, tensor: FastTflite.Tensor | undefined, shape: number[]): void {
  const actual = tensor ? `${tensor.dataType}[${tensor.shape.join()}]` : 'missing';
  const expected = `uint8[${shape.join()}]`;
  if (actual !== expected) {
    throw new Error(`${name} is ${actual}, expected ${expected}`);
  }
}

export async function loadTfliteModel(): Promise<RunInference> {
  const { loadTensorflowModel } = requireFastTflite();
  // An empty delegate list selects the CPU.
  const model = await loadTensorflowModel({ url: await getModelFileUri() }, []);
  checkTensor('inputs[0]', model.inputs[0], INPUT_SHAPE);
  checkTensor('outputs[0]', model.outputs[0], OUTPUT_SHAPE);

  return async ({ buffer }) => {
    // The runtime ignores an input of the wrong size and still returns a result.
    if (buffer.byteLength !== INPUT_BYTE_LENGTH) {
      throw new Error(`buffer.byteLength is ${buffer.byteLength}, expected ${INPUT_BYTE_LENGTH}`);
    }
    const [output] = await model.run([buffer]);
    if (!output) {
      throw new Error('model.run returned no output');
    }
    // The next run overwrites the output buffer.
    return new Uint8Array(output).slice();
  };
}
