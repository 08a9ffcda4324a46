/** The model takes a square of packed 8-bit RGB pixels and returns 8-bit features. */
export const INPUT_SIZE = 299;
export const CHANNEL_COUNT = 3;
export const INPUT_SHAPE = [1, INPUT_SIZE, INPUT_SIZE, CHANNEL_COUNT];
export const INPUT_BYTE_LENGTH = INPUT_SIZE * INPUT_SIZE * CHANNEL_COUNT;
export const FEATURE_COUNT = 2048;
export const OUTPUT_SHAPE = [1, 1, 1, FEATURE_COUNT];
