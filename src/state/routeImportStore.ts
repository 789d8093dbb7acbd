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
  | { phase: 'running'; fileName: string | null; progress: number }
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

  const store = createStore<RouteImportState>()((set, get) => {
    async function readRoute(document: ExternalDocument, signal: AbortSignal): Promise<Route> {
      const showProgress = (progress: number): void =>
        set({ status: { phase: 'running', fileName: document.name, progress } });
      showProgress(0);
      return importGpx(document, {
        signal,
        createId: () => system.createId(),
        nowMs: clock.getNowMs(),
        onProgress: showProgress,
      });
    }

    async function runImport(document: ExternalDocument): Promise<void> {
      abortController = new AbortController();
      const { signal } = abortController;
      let route: Route | null = null;
      try {
        route = await readRoute(document, signal);
        await routes.getState().addRoute(route);
        messages.getState().showMessage(`Imported “${route.name}”.`);
        if (!signal.aborted) await importNextDocument();
      } catch (error) {
        if (signal.aborted) return;
        const fallback = route === null ? READ_FAILURE : SAVE_FAILURE;
        const { code, message } = error instanceof GpxError ? error : fallback;
        set({ status: { phase: 'failed', fileName: document.name, code, message } });
      }
    }

    async function importNextDocument(): Promise<void> {
      const document = waitingDocuments.shift();
      if (document === undefined) set({ status: { phase: 'idle' } });
      else await runImport(document);
    }

    return {
      status: { phase: 'idle' },

      async pickDocument() {
        try {
          const document = await documents.pickDocument();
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
