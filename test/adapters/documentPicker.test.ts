import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from '@/lib/adapters/documentPicker';
import { temporaryStorage } from '@/lib/adapters/temporaryStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const IOS_INBOX_URI = new File(Paths.cache, '../tmp/app.tickmark.journal-Inbox/a.zip').uri;
const CACHE_COPY_URI = new File(Paths.cache, 'DocumentPicker/a.zip').uri;

function writeFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return uri;
}

/** Creates the files that the native modules create. */
async function simulateNativePicker({ copyToCacheDirectory }) {
  const sourceUri = Platform.OS === 'ios' ? writeFile(IOS_INBOX_URI) : 'content://downloads/1';
  const uri = copyToCacheDirectory ? writeFile(CACHE_COPY_URI) : sourceUri;
  return { canceled: false, assets: [{ uri }] };
}

beforeEach(() => getDocumentAsync.mockReset().mockImplementation(simulateNativePicker));

describe('documentPicker', () => {
  it.each(['application/zip', 'application/x-zip-compressed', 'application/octet-stream'])(
    'offers a file reported as %s',
    async (mimeType) => {
      await documentPicker.pickDocument();

      expect(getDocumentAsync.mock.lastCall[0].type).toContain(mimeType);
    },
  );

  it('returns a readable local copy', async () => {
    expect(await temporaryStorage.readFile(await documentPicker.pickDocument())).toEqual(BYTES);
  });

  it('returns a copy that deleteAllFiles removes', async () => {
    const uri = await documentPicker.pickDocument();

    await temporaryStorage.deleteAllFiles();

    expect(new File(uri).exists).toBe(false);
  });

  it('leaves no copy in the tmp directory', async () => {
    await documentPicker.pickDocument();

    expect(new File(IOS_INBOX_URI).exists).toBe(false);
  });

  it('leaves no copy in the tmp directory when moving it fails', async () => {
    const moveFile = jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('ENOSPC'));

    await Promise.allSettled([documentPicker.pickDocument()]);
    moveFile.mockRestore();

    expect(new File(IOS_INBOX_URI).exists).toBe(false);
  });

  it('returns null on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickDocument()).toBeNull();
  });
});
