// Everything that the app needs from the device. index.tsx passes the adapters of lib/adapters.
import type { ComponentType, Ref } from 'react';

import type { Database } from '@/lib/db/database';
import type { Prediction } from '@/lib/domain/classifier/prediction';
import type { AnalysisResult } from '@/lib/domain/entities';
import type { ImageEdit, ImageFile, ImageSize } from '@/lib/domain/image';
import type { GeometryLoader } from '@/lib/domain/risk/districtLookup';
import type { Position } from '@/lib/domain/risk/position';
import type { Language } from '@/lib/i18n/language';

/** `requestable`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permission {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}

/** The database files in the journal directory. Deleting or renaming one closes its connection. */
export interface DatabaseFiles {
  hasFile: (fileName: string) => Promise<boolean>;
  /** Resolves when the file is already missing. */
  deleteFile: (fileName: string) => Promise<void>;
  /** Atomic. Rejects when `newFileName` exists. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
}

/** The photo directory. Every `path` is relative to the document directory. */
export interface PhotoStorage {
  importFile: (temporaryUri: string, path: string) => Promise<void>;
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Resolves when the file is already missing. */
  deleteFile: (path: string) => Promise<void>;
  listPaths: () => Promise<string[]>;
  resolveUri: (path: string) => string;
}

export interface RandomAccessReader {
  byteLength: number;
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
  closeFile: () => void;
}

export interface ExportFileWriter {
  appendBytes: (bytes: Uint8Array) => void;
  /** Returns the URI of the finished file. */
  closeFile: () => string;
}

/** The cache directory: captures, picker copies, processed images and exported files. */
export interface TemporaryStorage {
  readFile: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  openReader: (uri: string) => RandomAccessReader;
  /** Resolves when the file is already missing. */
  deleteFile: (uri: string) => Promise<void>;
  createExportFile: (fileName: string) => ExportFileWriter;
  /** Returns the new URI. */
  moveToExports: (uri: string, fileName: string) => Promise<string>;
  deleteExports: () => Promise<void>;
  /** Also clears the image caches. */
  deleteAllFiles: () => Promise<void>;
}

export interface PickedImage extends ImageFile {
  /** EXIF DateTimeOriginal in local time, such as `2027:06:10 14:05:33`. */
  exifDateTime: string | null;
}

export interface ImagePicker {
  /** Returns an empty list on cancellation. `maxCount` is at least 1. */
  pickImages: (maxCount: number) => Promise<PickedImage[]>;
}

export interface JpegOptions {
  /** Receives the decoded size, with the EXIF orientation applied. */
  planEdits: (size: ImageSize) => ImageEdit[];
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes a new temporary JPEG without metadata. Rejects when `uri` cannot be decoded. */
  renderJpeg: (uri: string, options: JpegOptions) => Promise<ImageFile>;
}

export interface NotificationRequest {
  id: string;
  date: Date;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  permission: Permission;
  /** Creates or renames the Android channel. It must exist before the permission prompt. */
  registerChannel: (channelName: string) => Promise<void>;
  /** Replaces a pending request that has the same `id`. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  listDeliveredIds: () => Promise<string[]>;
  dismissNotification: (id: string) => Promise<void>;
  /** Reports each tap once, including the last tap before the subscription. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (notificationId: string) => void) => () => void;
}

export interface PositionProvider {
  permission: Permission;
  areServicesEnabled: () => Promise<boolean>;
  /** Resolves to the unsubscribe function. */
  watchPosition: (
    onPosition: (position: Position) => void,
    onError: (error: Error) => void,
  ) => Promise<() => void>;
}

export interface Classifier {
  /**
   * Loads the model on the first call, and rejects with a `ModelLoadError` when that fails or
   * exceeds `MODEL_LOAD_TIMEOUT_MS`. `onProgress` receives values from 0 to 1.
   */
  classifyImage: (
    uri: string,
    onProgress?: (progress: number) => void,
  ) => Promise<AnalysisResult & Prediction>;
}

export interface PdfPrinter {
  /** Prints `html` on A4 with the platform's margin mechanism and returns a temporary URI. */
  printToFile: (html: string) => Promise<string>;
}

export interface FileSharer {
  /** Also resolves when the user cancels the share sheet. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export interface DocumentPicker {
  /** Returns a temporary URI, or null on cancellation. */
  pickDocument: () => Promise<string | null>;
}

export interface PickedDirectory {
  /**
   * Copies the temporary file at `uri` under its own name, and reads the copy back.
   * Rejects when the name is taken or the copy differs.
   */
  saveVerifiedCopy: (uri: string) => Promise<void>;
}

export interface DirectoryPicker {
  /** Returns null on cancellation. */
  pickDirectory: () => Promise<PickedDirectory | null>;
}

export interface SpeechSynthesizer {
  hasVoice: (language: Language) => Promise<boolean>;
  /**
   * Resolves when the speech ends or is stopped. `text` must hold no user data, because Android's
   * engine is another app and can use the network.
   */
  speakText: (text: string, language: Language) => Promise<void>;
  stopSpeaking: () => Promise<void>;
}

export interface CameraHandle {
  /** Returns the original pixels, whether or not the preview is inverted. */
  capturePhoto: () => Promise<ImageFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isInverted: boolean;
  isTorchOn: boolean;
  /** From 0 (none) to 1 (the platform's useful maximum). */
  zoom: number;
  onReady: () => void;
  onError: () => void;
}

/** Mounted while the user picks. `value` supplies the date or time part that `mode` does not edit. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface Dependencies {
  /** Creates the file when it is missing. */
  openDatabase: (fileName: string) => Promise<Database>;
  databaseFiles: DatabaseFiles;
  photoStorage: PhotoStorage;
  temporaryStorage: TemporaryStorage;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  notificationScheduler: NotificationScheduler;
  positionProvider: PositionProvider;
  loadDistrictGeometry: GeometryLoader;
  classifier: Classifier;
  pdfPrinter: PdfPrinter;
  fileSharer: FileSharer;
  documentPicker: DocumentPicker;
  directoryPicker: DirectoryPicker;
  cameraPermission: Permission;
  speechSynthesizer: SpeechSynthesizer;
  isScreenReaderEnabled: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Records an error on the phone, without record content. `operationName` is a fixed text. */
  logError: (operationName: string, error: unknown) => void;
  getCurrentTime: () => Date;
  createId: () => string;
  CameraPreview: ComponentType<CameraPreviewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
