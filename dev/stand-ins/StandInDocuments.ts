import type { DocumentService, ExternalDocument } from '@services/documents';
import type { Unsubscribe } from '@services/system';

import { Emitter } from './Emitter';

/** A string is encoded as UTF-8. */
export function createDocument(
  name: string | null,
  content: string | Uint8Array,
): ExternalDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export class StandInDocuments implements DocumentService {
  /** The result of the next `pickDocument` call. */
  nextPick: ExternalDocument | null = null;
  /** Runs when there is no `nextPick`. By default the user cancels. */
  showPicker = async (): Promise<ExternalDocument | null> => null;
  readonly openedDocuments = new Emitter<ExternalDocument>();
  private readonly launchDocuments: ExternalDocument[] = [];

  pickDocument = async (): Promise<ExternalDocument | null> => {
    const document = this.nextPick;
    this.nextPick = null;
    return document ?? this.showPicker();
  };

  watchOpenedDocuments = (listener: (document: ExternalDocument) => void): Unsubscribe => {
    for (const document of this.launchDocuments.splice(0)) listener(document);
    return this.openedDocuments.subscribe(listener);
  };

  /** Sends a file by "Open with". Before the app listens, the file is the one that launches it. */
  openDocument(document: ExternalDocument): void {
    if (this.openedDocuments.listenerCount === 0) this.launchDocuments.push(document);
    else this.openedDocuments.emit(document);
  }
}
