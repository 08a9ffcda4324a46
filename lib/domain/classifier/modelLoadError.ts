/** The model cannot run on this device. */
export class ModelLoadError extends Error {
  override readonly name = 'ModelLoadError';

  constructor(cause: unknown) {
    super('loadModel rejected or timed out', { cause });
  }
}
