import type { Unsubscribe } from './system';

/** A file from outside the app. Check `sizeBytes` before calling `readBytes`. */
export interface ExternalDocument {
  /** `null` when the sending app provides no file name. */
  name: string | null;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentService {
  /** Opens the file picker. Returns `null` when the user cancels. */
  pickDocument(): Promise<ExternalDocument | null>;
  /** Delivers files sent by "Open with", including the one that launched the app. */
  watchOpenedDocuments(listener: (document: ExternalDocument) => void): Unsubscribe;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  shareGpxFile(fileName: string, xml: string): Promise<void>;
}
