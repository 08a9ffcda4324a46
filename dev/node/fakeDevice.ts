// The dependencies for Node tests and benchmarks: real SQLite and real files, with fake hardware.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqliteConnection } from 'sql.js';

import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import { createFakePermission, type FakePermission } from '@/dev/fakes/fakePermission';
import {
  createFakePositionProvider,
  type FakePositionProvider,
} from '@/dev/fakes/fakePositionProvider';
import { createFakeScheduler, type FakeScheduler } from '@/dev/fakes/fakeScheduler';
import {
  createFakeSpeechSynthesizer,
  type FakeSpeechSynthesizer,
} from '@/dev/fakes/fakeSpeechSynthesizer';
import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import type { Dependencies, PickedImage } from '@/lib/dependencies';
import { DATABASE_FILE_NAME } from '@/lib/domain/storagePaths';

import {
  createDirectoryPhotoStorage,
  createDirectoryTemporaryStorage,
  createPickedDirectory,
  preparePath,
} from './directoryStorage';
import { createFakeImageProcessor } from './fakeImages';
import { createMemoryDatabases } from './memoryDatabases';

export const UTTERANCE_DURATION_MS = 3000;

interface FakeDependencies extends Dependencies {
  notificationScheduler: FakeScheduler;
  positionProvider: FakePositionProvider;
  cameraPermission: FakePermission;
  speechSynthesizer: FakeSpeechSynthesizer;
}

export interface FakeDevice {
  dependencies: FakeDependencies;
  /** The connection to the current `DATABASE_FILE_NAME`. */
  readonly sqlite: SqliteConnection;
  documentDirectory: string;
  cacheDirectory: string;
  now: Date;
  /** What the user selects next in the image picker. */
  gallerySelection: PickedImage[];
  /** What the user selects next in the document picker. */
  documentSelection: string | null;
  /** What the user selects next in the directory picker. */
  directorySelection: string | null;
  sharedFiles: { uri: string; mimeType: string }[];
  loggedOperationNames: string[];
  /** Runs before each SQL statement. It can count statements, or throw to fail one. */
  onStatement: (statement: string) => void;
}

export async function createFakeDevice(
  rootDirectory: string,
  now: Date,
  databaseFile?: Uint8Array,
): Promise<FakeDevice> {
  const { openConnection, databaseFiles } = await createMemoryDatabases(databaseFile);
  const documentDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');

  const device: FakeDevice = {
    get sqlite() {
      return openConnection(DATABASE_FILE_NAME);
    },
    documentDirectory,
    cacheDirectory,
    now,
    gallerySelection: [],
    documentSelection: null,
    directorySelection: null,
    sharedFiles: [],
    loggedOperationNames: [],
    onStatement: () => undefined,
    dependencies: {
      openDatabase: async (fileName) =>
        drizzle(openConnection(fileName), {
          logger: { logQuery: (statement) => device.onStatement(statement) },
        }),
      databaseFiles,
      photoStorage: createDirectoryPhotoStorage(documentDirectory),
      temporaryStorage: createDirectoryTemporaryStorage(cacheDirectory),
      imagePicker: { pickImages: async (maxCount) => device.gallerySelection.splice(0, maxCount) },
      imageProcessor: createFakeImageProcessor(cacheDirectory),
      notificationScheduler: createFakeScheduler(createFakePermission('granted')),
      positionProvider: createFakePositionProvider(createFakePermission('granted'), null),
      loadDistrictGeometry,
      classifier: createFakeClassifier('adult_tick'),
      pdfPrinter: {
        // The file holds the HTML, so that a test can read what was printed.
        printToFile: async (html) => {
          const uri = preparePath(join(cacheDirectory, `${randomUUID()}.pdf`));
          writeFileSync(uri, html);
          return uri;
        },
      },
      fileSharer: {
        shareFile: async (uri, mimeType) => {
          device.sharedFiles.push({ uri, mimeType });
        },
      },
      documentPicker: { pickDocument: async () => device.documentSelection },
      directoryPicker: {
        pickDirectory: async () =>
          device.directorySelection === null
            ? null
            : createPickedDirectory(device.directorySelection),
      },
      cameraPermission: createFakePermission('granted'),
      speechSynthesizer: createFakeSpeechSynthesizer(() => UTTERANCE_DURATION_MS),
      isScreenReaderEnabled: async () => false,
      openSystemSettings: async () => undefined,
      logError: (operationName) => device.loggedOperationNames.push(operationName),
      getCurrentTime: () => device.now,
      createId: randomUUID,
      CameraPreview: () => null,
      DateTimePicker: () => null,
    },
  };
  return device;
}
