import { truncateSync } from 'node:fs';

import fc from 'fast-check';
import { Inflate, strToU8, unzipSync, zipSync } from 'fflate';

import { BackupError } from '@/lib/backup/backupError';
import { inspectBackup } from '@/lib/services/restoreBackup';
import {
  addSampleRecords,
  createBackupBytes,
  createRecoveryContext,
  editManifest,
  inspectBytes,
  readJournalState,
  repackArchive,
  restoreBytes,
  selectDocument,
} from '@/test/support/backupFiles';
import { loadBites } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

const CENTRAL_HEADER_OFFSETS = { flags: 8, compressionMethod: 10, size: 24 };
const METADATA = strToU8('metadata');

let sourceDevice;
let backupBytes;
let device;

function addFiles(addedFiles) {
  return repackArchive(backupBytes, (files) => ({ ...addedFiles, ...files }));
}

function mapEntries(mapEntry) {
  return repackArchive(backupBytes, (files) =>
    Object.fromEntries(Object.entries(files).flatMap(mapEntry)),
  );
}

function replaceManifest(bytes) {
  return repackArchive(backupBytes, (files) => ({ ...files, 'journal.json': bytes }));
}

function replacePhotos(photoBytes) {
  return mapEntries(([name, bytes]) => [[name, name.endsWith('.jpg') ? photoBytes : bytes]]);
}

function editFirstBite(mutateBite) {
  return editManifest(backupBytes, (manifest) => mutateBite(manifest.bites[0]));
}

function overwriteBytes(bytes, offset, values) {
  const editedBytes = Buffer.from(bytes);
  editedBytes.set(values, offset);
  return editedBytes;
}

/** The manifest has the last header of the central directory. */
function editManifestHeader(bytes, fieldName, values) {
  const offset = bytes.lastIndexOf('PK\x01\x02') + CENTRAL_HEADER_OFFSETS[fieldName];
  return overwriteBytes(bytes, offset, values);
}

function copyInto(...directories) {
  return mapEntries(([name, bytes]) =>
    directories.map((directory) => [`${directory}/${name}`, bytes]),
  );
}

beforeAll(async () => {
  sourceDevice = await createTestDevice();
  await addSampleRecords(sourceDevice);
  backupBytes = await createBackupBytes(sourceDevice);
});

beforeEach(async () => {
  jest.restoreAllMocks();
  device = await createTestDevice();
});

describe.each([
  ['an empty file', 'foreignFile', () => Buffer.alloc(0)],
  ['a PDF', 'foreignFile', () => Buffer.from('%PDF-1.7'.padEnd(200))],
  ['a zip without a manifest', 'foreignFile', () => zipSync({ 'notes.txt': METADATA })],
  ['the manifest of another app', 'foreignFile', () => replaceManifest(strToU8('{"version":1}'))],
  ['half of a backup', 'truncated', () => backupBytes.subarray(0, backupBytes.length / 2)],
  ['a backup without its last byte', 'truncated', () => backupBytes.subarray(0, -1)],
  [
    'a backup of version 3',
    'newerVersion',
    () => replaceManifest(strToU8('{"format":"tickmark-backup","version":3}')),
  ],
  ['two extracted backups', 'multipleBackups', () => copyInto('May', 'June')],
  [
    'two backups extracted into one directory',
    'multipleBackups',
    () => addFiles({ 'journal (2).json': METADATA }),
  ],
  [
    'a zip of a backup zip',
    'nestedBackup',
    () => zipSync({ 'Backups/tickmark-backup-2027-06-10.zip': new Uint8Array(backupBytes) }),
  ],
  ['a manifest that is not JSON', 'corrupted', () => replaceManifest(strToU8('{"format":'))],
  ['an unknown body site', 'corrupted', () => editFirstBite((bite) => (bite.bodySite = 'tail'))],
  ['an invalid time', 'corrupted', () => editFirstBite((bite) => (bite.createdAt = 'yesterday'))],
  ['an unknown person', 'corrupted', () => editFirstBite((bite) => (bite.personId = 'unknown'))],
  [
    'a photo of an unknown check-in',
    'corrupted',
    () => editFirstBite((bite) => bite.checkIns.pop()),
  ],
  [
    'a photo and an analysis with the same id',
    'corrupted',
    () => editFirstBite((bite) => (bite.analyses[0].id = bite.photos[0].id)),
  ],
  [
    'a photo id that is a path',
    'corrupted',
    () =>
      editManifest(
        addFiles({ 'photos/a/b.jpg': Uint8Array.of(0xff, 0xd8, 0xff) }),
        ({ bites }) => (bites[0].photos[0].id = 'a/b'),
      ),
  ],
  ['a parent directory path', 'unsafePath', () => addFiles({ 'photos/../tickmark.db': METADATA })],
  ['a Windows parent directory path', 'unsafePath', () => addFiles({ 'photos\\..\\a': METADATA })],
  ['an absolute path', 'unsafePath', () => addFiles({ '/photos/a.jpg': METADATA })],
  ['an encrypted zip', 'unsupportedZip', () => editManifestHeader(backupBytes, 'flags', [1])],
  [
    'an LZMA-compressed zip',
    'unsupportedZip',
    () => editManifestHeader(backupBytes, 'compressionMethod', [14]),
  ],
  [
    'a Zip64 archive',
    'unsupportedZip',
    () => editManifestHeader(backupBytes, 'size', [0xff, 0xff, 0xff, 0xff]),
  ],
  [
    'a manifest that declares 1 GB',
    'oversized',
    () => editManifestHeader(backupBytes, 'size', [0, 0, 0, 0x40]),
  ],
])('%s', (_, expectedCode, createBytes) => {
  it(`fails inspection as ${expectedCode}`, async () => {
    await expect(inspectBytes(device, createBytes())).rejects.toMatchObject({ code: expectedCode });
  });

  it('changes nothing when restored', async () => {
    const expectedState = await readJournalState(device);

    await expect(restoreBytes(device, createBytes())).rejects.toThrow(BackupError);

    expect(await readJournalState(device)).toEqual(expectedState);
  });
});

describe('limits', () => {
  it('rejects a file above 2 GB', async () => {
    const uri = selectDocument(device, backupBytes);
    truncateSync(uri, 2_000_000_001);

    await expect(inspectBackup(createRecoveryContext(device), uri)).rejects.toMatchObject({
      code: 'oversized',
    });
  });

  it('rejects photos that expand far beyond the file size after inflating only the manifest', async () => {
    const bytes = replacePhotos(Buffer.alloc(11_000_000, 'ffd8ff', 'hex'));
    const pushChunk = jest.spyOn(Inflate.prototype, 'push');

    await expect(inspectBytes(device, bytes)).rejects.toMatchObject({ code: 'oversized' });

    expect(pushChunk).toHaveBeenCalledTimes(1);
  });

  it('stops inflating an entry at the first chunk that exceeds its declared size', async () => {
    const bytes = editManifestHeader(replaceManifest(new Uint8Array(4e7)), 'size', [9, 0, 0, 0]);
    const pushChunk = jest.spyOn(Inflate.prototype, 'push');

    await expect(inspectBytes(device, bytes)).rejects.toMatchObject({ code: 'corrupted' });

    expect(pushChunk).toHaveBeenCalledTimes(1);
  });
});

it('keeps a stored photo whose id collides with a photo of another bite in the backup', async () => {
  await restoreBytes(device, backupBytes);
  const expectedState = await readJournalState(device);
  const bytes = editFirstBite((bite) => (bite.id = 'another-bite'));

  await expect(restoreBytes(device, bytes)).rejects.toMatchObject({ code: 'corrupted' });

  expect(await readJournalState(device)).toEqual(expectedState);
});

it('reports a BackupError or at most the loss of images for any changed byte', async () => {
  function listRecordCounts({ counts, lostImages }) {
    const lostPhotoCount = lostImages.filter(({ id }) => photoIds.includes(id)).length;
    return { ...counts, photos: counts.photos.added + lostPhotoCount };
  }
  const photoIds = loadBites(sourceDevice)[0].photos.map(({ id }) => id);
  const expectedCounts = listRecordCounts(await inspectBytes(device, backupBytes));

  await fc.assert(
    fc.asyncProperty(fc.nat(backupBytes.length - 1), fc.nat(255), async (offset, value) => {
      const bytes = overwriteBytes(backupBytes, offset, [value]);
      const outcome = await inspectBytes(device, bytes).then(
        listRecordCounts,
        (error) => error.constructor,
      );
      expect([expectedCounts, BackupError]).toContainEqual(outcome);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('a backup that was extracted and zipped again', () => {
  it.each([
    ['deflated photos and a directory entry', () => addFiles({ 'photos/': new Uint8Array(0) })],
    [
      'an enclosing directory and macOS metadata',
      () =>
        mapEntries(([name, bytes]) => [
          [`__MACOSX/Sicherung März/${name.replace(/[^/]+$/, '._$&')}`, METADATA],
          ['Sicherung März/.DS_Store', METADATA],
          [`Sicherung März/${name}`, bytes],
        ]),
    ],
    [
      'an unrelated 40 MB file',
      () => addFiles({ 'holiday.mov': [new Uint8Array(4e7), { level: 0 }] }),
    ],
    [
      'a byte order mark in the manifest',
      () =>
        replaceManifest(Uint8Array.of(0xef, 0xbb, 0xbf, ...unzipSync(backupBytes)['journal.json'])),
    ],
    ['backslashes', () => mapEntries(([name, bytes]) => [[name.replace('/', '\\'), bytes]])],
  ])('restores with %s', async (_, createBytes) => {
    await restoreBytes(device, createBytes());

    expect(await readJournalState(device)).toEqual(await readJournalState(sourceDevice));
  });
});
