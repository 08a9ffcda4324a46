import { createFakeClassifier } from '@/dev/fakes/fakeClassifier';
import { createFakePermission, type FakePermission } from '@/dev/fakes/fakePermission';
import { createFakePositionProvider } from '@/dev/fakes/fakePositionProvider';
import { createFakeScheduler } from '@/dev/fakes/fakeScheduler';
import { loadDistrictGeometry } from '@/lib/adapters/districtGeometry';
import type { Classifier, Dependencies } from '@/lib/dependencies';
import { ModelLoadError } from '@/lib/domain/classifier/modelLoadError';

import { browserClassifier } from './browserClassifier';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserImageProcessor } from './browserImageProcessor';
import { browserPhotoStorage } from './browserPhotoStorage';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { browserFileSharer, browserPdfPrinter, downloadDirectory } from './browserSharing';
import { createBrowserSpeechSynthesizer } from './browserSpeech';
import { browserTemporaryStorage } from './browserTemporaryStorage';
import { openPreviewDatabase, previewDatabaseFiles } from './openPreviewDatabase';
import type { PreviewOptions } from './previewOptions';
import { createWebcamPreview } from './webcamPreview';

function throwFault(): never {
  throw new Error('injectedFaults includes this dependency');
}

async function rejectWithFault(): Promise<never> {
  return throwFault();
}

function createPreviewClassifier({
  injectedFaults,
  analysisLabel,
  photoDefect,
}: PreviewOptions): Classifier {
  if (injectedFaults.includes('classifier')) {
    return {
      classifyImage: () => Promise.reject(new ModelLoadError('injectedFaults includes classifier')),
    };
  }
  if (photoDefect) {
    return createFakeClassifier('uncertain', photoDefect);
  }
  return analysisLabel ? createFakeClassifier(analysisLabel) : browserClassifier;
}

export function createPreviewDependencies(options: PreviewOptions): Dependencies {
  const { deniedPermissions, injectedFaults, position } = options;
  const permissions: FakePermission[] = [];

  function createPermission(name: PreviewOptions['deniedPermissions'][number]): FakePermission {
    const permission = createFakePermission(
      deniedPermissions.includes(name) ? 'denied' : 'requestable',
    );
    permissions.push(permission);
    return permission;
  }

  /** Grants every permission and emits a foreground event. */
  async function openSystemSettings(): Promise<void> {
    for (const permission of permissions) {
      permission.status = 'granted';
    }
    document.dispatchEvent(new Event('visibilitychange'));
  }

  const positionProvider = createFakePositionProvider(
    createPermission('location'),
    injectedFaults.includes('location') ? null : position,
  );
  positionProvider.isServiceEnabled = !injectedFaults.includes('locationServices');

  const dependencies: Dependencies = {
    openDatabase: (fileName) => openPreviewDatabase(fileName, dependencies, options),
    databaseFiles: previewDatabaseFiles,
    photoStorage: browserPhotoStorage,
    temporaryStorage: browserTemporaryStorage,
    imagePicker: browserImagePicker,
    imageProcessor: browserImageProcessor,
    notificationScheduler: createFakeScheduler(createPermission('notifications')),
    positionProvider,
    loadDistrictGeometry: injectedFaults.includes('geometry') ? throwFault : loadDistrictGeometry,
    classifier: createPreviewClassifier(options),
    pdfPrinter: injectedFaults.includes('print')
      ? { printToFile: rejectWithFault }
      : browserPdfPrinter,
    fileSharer: browserFileSharer,
    documentPicker: browserDocumentPicker,
    directoryPicker: {
      pickDirectory: async () =>
        injectedFaults.includes('directory')
          ? { saveVerifiedCopy: rejectWithFault }
          : downloadDirectory,
    },
    cameraPermission: createPermission('camera'),
    speechSynthesizer: createBrowserSpeechSynthesizer(!injectedFaults.includes('voice')),
    isScreenReaderEnabled: async () => false,
    openSystemSettings,
    logError: console.warn,
    getCurrentTime: injectedFaults.includes('clock') ? throwFault : () => new Date(),
    createId: () => crypto.randomUUID(),
    CameraPreview: createWebcamPreview(options),
    DateTimePicker: BrowserDateTimePicker,
  };
  return dependencies;
}
