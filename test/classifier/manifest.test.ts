import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readManifest } from '@/scripts/classifier/manifest';

const directory = mkdtempSync(join(tmpdir(), 'tickmark-manifest-'));
const imagePath = join(directory, 'tick.jpg');

function readManifestText(text) {
  const manifestPath = join(directory, 'manifest.csv');
  writeFileSync(manifestPath, text);
  return readManifest(manifestPath);
}

beforeAll(() => writeFileSync(imagePath, ''));
afterAll(() => rmSync(directory, { recursive: true }));

describe('readManifest', () => {
  it('resolves file against the directory of the manifest', () => {
    expect(readManifestText('file\ntick.jpg')[0].path).toBe(imagePath);
  });

  it('accepts a byte order mark, CRLF and empty lines', () => {
    expect(readManifestText('\ufefffile,label,is_tight_crop\r\ntick.jpg,nymph,1\r\n\r\n')).toEqual([
      { file: 'tick.jpg', path: imagePath, label: 'nymph', is_tight_crop: true },
    ]);
  });

  it('treats an empty optional value as absent', () => {
    expect(readManifestText('file,label,is_tight_crop\ntick.jpg,,')).toEqual([
      { file: 'tick.jpg', path: imagePath, is_tight_crop: false },
    ]);
  });

  it.each([
    ['', 'has no rows'],
    ['file,label\n', 'has no rows'],
    ['image\ntick.jpg', 'row 2: column "file" is missing'],
    ['file,label\ntick.jpg,nymph\ntick.jpg,larva', 'row 3: column "label" must be one of'],
    ['file,is_tight_crop\ntick.jpg,2', 'column "is_tight_crop" must be 0 or 1'],
    ['file\nflea.jpg', 'flea.jpg does not exist'],
    ['file,label\ntick.jpg', 'on line 2'],
  ])('rejects %j with "%s"', (text, message) => {
    expect(() => readManifestText(text)).toThrow(message);
  });

  it('rejects a missing manifest', () => {
    expect(() => readManifest(join(directory, 'none.csv'))).toThrow('none.csv does not exist');
  });
});
