import type { View } from 'react-native';

import type { FilePath, ImageFormat, PickedFile } from '@/types/files';
import type { Point, Rect, Size } from '@/types/geometry';

/** Writes create missing parent directories. No write is atomic, and any call may reject. */
export interface FileStore {
  readText(path: FilePath): Promise<string>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readByteRange(path: FilePath, offset: number, length: number): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  writeText(path: FilePath, text: string): Promise<void>;
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Rejects when `destination` exists. */
  copyFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Rejects when `destination` exists, because an overwriting rename is not atomic on devices. */
  renameFile(source: FilePath, destination: FilePath): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing path is not an error. */
  deletePath(path: FilePath): Promise<void>;
  /** Names of the direct children; empty when the directory is missing. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Null when there is no file at `path`. */
  getFileSize(path: FilePath): Promise<number | null>;
  /** Null when the system does not report it. */
  getFreeByteCount(): Promise<number | null>;
  /** A URI that expo-image can display. Valid for this launch only. */
  getDisplayUri(path: FilePath): Promise<string>;
}

/** AsyncStorage's interface. It holds only the index of map ids and the last-opened map. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Pickers resolve to null when the user cancels. */
export interface PhotoPicker {
  requestPermission(): Promise<boolean>;
  pickPhoto(): Promise<PickedFile | null>;
  /** The result of a pick during which Android destroyed the activity. */
  getPendingPhoto(): Promise<PickedFile | null>;
}

export interface DocumentPicker {
  pickDocument(): Promise<PickedFile | null>;
}

export interface ImageRenderRequest {
  sourcePath: FilePath;
  outputPath: FilePath;
  format: ImageFormat;
  /** JPEG quality from 0 to 1. */
  quality: number;
  /** The upright source is first reduced to fit this size. It is never enlarged. */
  maxSize: Size;
  /** Clockwise, applied after the reduction. */
  quarterTurns: number;
  /** Integer pixels of the reduced and rotated image. */
  crop: Rect | null;
}

export interface ImageProcessor {
  /** Applies EXIF orientation, drops metadata and resolves to the size of the written image. */
  renderImage(request: ImageRenderRequest): Promise<Size>;
}

export interface PrintJob {
  html: string;
  /** Whole points. */
  pageSizePt: Size;
}

export interface Printer {
  printToPdf(job: PrintJob, outputPath: FilePath): Promise<void>;
  /** Opens the system print dialog. */
  printPdf(path: FilePath): Promise<DeliveryOutcome>;
}

export interface ViewCapturer {
  /** The PNG has the view's size in physical pixels. */
  capturePng(view: View, outputPath: FilePath): Promise<void>;
}

/** Most system sheets do not report what the user did, so no outcome claims "sent". */
export type DeliveryOutcome = 'handedOver' | 'cancelled';

export interface OutgoingFile {
  /** The last path segment is the name that the receiver sees. */
  path: FilePath;
  mimeType: string;
}

export interface ShareSheet {
  shareFile(file: OutgoingFile): Promise<DeliveryOutcome>;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMail(subject: string, attachment: OutgoingFile): Promise<DeliveryOutcome>;
}

export interface PhotoLibrary {
  requestAddPermission(): Promise<boolean>;
  savePng(path: FilePath): Promise<void>;
}

export interface SystemSettings {
  openSettings(): Promise<void>;
  /** BCP 47 tags, most preferred first. */
  getPreferredLocales(): string[];
}

export type HapticKind = 'press' | 'place' | 'success' | 'error';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}

export interface BundledAssets {
  /** `assetModule` is the value of an asset import. */
  copyAsset(assetModule: number, destination: FilePath): Promise<void>;
}

export interface KeyPress {
  /** A W3C key value such as "ArrowLeft" or "z". */
  key: string;
  shiftKey: boolean;
  /** Control or Command. */
  commandKey: boolean;
}

/** Mouse and keyboard. Each method returns its unsubscribe function. */
export interface HardwareInput {
  /** `focalPoint` is relative to `view`; a `zoomFactor` above 1 zooms in. */
  subscribeToWheel(
    view: View,
    listener: (zoomFactor: number, focalPoint: Point) => void,
  ): () => void;
  /** Key presses that go to a text field are not reported. */
  subscribeToKeys(listener: (keyPress: KeyPress) => void): () => void;
}

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface PlatformServices {
  files: FileStore;
  keyValues: KeyValueStore;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  images: ImageProcessor;
  printer: Printer;
  viewCapturer: ViewCapturer;
  shareSheet: ShareSheet;
  mail: MailComposer;
  photoLibrary: PhotoLibrary;
  system: SystemSettings;
  haptics: Haptics;
  assets: BundledAssets;
  hardwareInput: HardwareInput;
  generateId(): string;
  getCurrentDate(): Date;
}
