import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/lib/dependencies';

/** Only Android reads `mimeType`. iOS derives the type from the file extension. */
export const fileSharer: FileSharer = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
