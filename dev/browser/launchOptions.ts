import { consumePreviewOptions } from './previewOptions';

/** Import this before expo-router, which copies the address on import and later writes it back. */
export const LAUNCH_OPTIONS = consumePreviewOptions();
