import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Linking } from 'react-native';

import { createClassifier } from '@/lib/classifier/createClassifier';
import type { Dependencies } from '@/lib/dependencies';

import { cameraPermission } from './cameraPermission';
import { CameraPreview } from './CameraPreview';
import { databaseFiles } from './databaseFiles';
import { directoryPicker } from './directoryPicker';
import { loadDistrictGeometry } from './districtGeometry';
import { documentPicker } from './documentPicker';
import { fileSharer } from './fileSharer';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { logError } from './logError';
import { createNotificationScheduler } from './notificationScheduler';
import { openDatabase } from './openDatabase';
import { pdfPrinter } from './pdfPrinter';
import { photoStorage } from './photoStorage';
import { positionProvider } from './positionProvider';
import { speechSynthesizer } from './speechSynthesizer';
import { temporaryStorage } from './temporaryStorage';
import { loadTfliteModel } from './tfliteModel';

/** Touches no storage, so that First aid opens even when storage fails. */
export function createDeviceDependencies(): Omit<Dependencies, 'DateTimePicker'> {
  return {
    openDatabase,
    databaseFiles,
    photoStorage,
    temporaryStorage,
    imagePicker,
    imageProcessor,
    notificationScheduler: createNotificationScheduler(),
    positionProvider,
    classifier: createClassifier({ imageProcessor, temporaryStorage, loadModel: loadTfliteModel }),
    loadDistrictGeometry,
    pdfPrinter,
    fileSharer,
    documentPicker,
    directoryPicker,
    cameraPermission,
    speechSynthesizer,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    openSystemSettings: () => Linking.openSettings(),
    logError,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    CameraPreview,
  };
}
