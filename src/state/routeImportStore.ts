import { createStore, type StoreApi } from 'zustand/vanilla';

import { GpxError, type GpxErrorCode } from '@core/gpx/gpxError';
import { importGpx } from '@core/gpx/importGpx';
import type { Route } from '@core/models/route';
import type { ExternalDocument } from '@services/documents';
import type { Services } from '@services/services';

import type { MessagesStore } from './messagesStore';
import type { RoutesStore } from './routesStore';

export type ImportErrorCode = GpxErrorCode | 'readFailed' | 'saveFailed';

export type ImportStatus =
  | { phase: 'idle' }
  | { phase: 'running'; fileName: string | null; percent: number }
  | { phase: 'failed'; fileName: string | null; code: ImportErrorCode; message: string };

/** No action rejects. A failed or cancelled import stores nothing. */
export interface RouteImportState {
  status: ImportStatus;
  pickDocument(): Promise<void>;
  /** A document that arrives during another import is queued. */
  importDocument(document: ExternalDocument): Promise<void>;
  /** Cancels a running import, or dismisses an error. */
  closeImport(): void;
}

export type RouteImportStore = StoreApi<RouteImportState>;

const READ_FAILURE = { code: 'readFailed', message: 'This file could not be opened.' } as const;
const SAVE_FAILURE = { code: 'saveFailed', message: 'The route could not be saved.' } as const;

/** Also imports the documents that other apps send with "Open with". */
export function createRouteImportStore(
  { clock, documents, system }: Services,
  { messages, routes }: { messages: MessagesStore; routes: RoutesStore },
): RouteImportStore {
  const waitingDocuments: ExternalDocument[] = [];
  let abortController = new AbortController();
  let isPickerOpen = false;

  const store = createStore<RouteImportState>()((set, get) => {
    function showProgress(fileName: string | null, progress: number): void {
      const { status } = get();
      const percent = Math.round(progress * 100);
      // A render takes time from the parser, so only a visible change causes one.
      if (status.phase === 'running' && status.percent === percent) return;
      set({ status: { phase: 'running', fileName, percent } });
    }

    async function runImport(document: ExternalDocument): Promise<void> {
      abortController = new AbortController();
      const { signal } = abortController;
      const fileName = document.name;
      set({ status: { phase: 'running', fileName, percent: 0 } });
      let route: Route | null = null;
      try {
        route = await importGpx(document, {
          signal,
          createId: () => system.createId(),
          nowMs: clock.getNowMs(),
          onProgress: (progress) => showProgress(fileName, progress),
        });
        await routes.getState().addRoute(route);
        messages.getState().showMessage(`Imported “${route.name}”.`);
      } catch (error) {
        const fallback = route === null ? READ_FAILURE : SAVE_FAILURE;
        const { code, message } = error instanceof GpxError ? error : fallback;
        if (!signal.aborted) set({ status: { phase: 'failed', fileName, code, message } });
        return;
      }
      // After an abort, closeImport has already started the next document.
      if (!signal.aborted) await importNextDocument();
    }

    async function importNextDocument(): Promise<void> {
      const document = waitingDocuments.shift();
      if (document === undefined) set({ status: { phase: 'idle' } });
      else await runImport(document);
    }

    return {
      status: { phase: 'idle' },

      async pickDocument() {
        // The system rejects a second picker, as a double tap would open.
        if (isPickerOpen) return;
        isPickerOpen = true;
        try {
          const document = await documents.pickDocument().finally(() => (isPickerOpen = false));
          if (document !== null) await get().importDocument(document);
        } catch {
          set({ status: { phase: 'failed', fileName: null, ...READ_FAILURE } });
        }
      },

      async importDocument(document) {
        waitingDocuments.push(document);
        if (get().status.phase !== 'running') await importNextDocument();
      },

      closeImport() {
        abortController.abort();
        void importNextDocument();
      },
    };
  });

  // The routes store queues a save behind its load, so a document at a cold start needs no wait.
  documents.watchOpenedDocuments((document) => void store.getState().importDocument(document));

  return store;
}
