import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  buildPlannedRoute,
  buildRecordedRoute,
  buildReversedRoute,
  type FinishedSession,
  type RouteIdentity,
  type RoutePlan,
} from '@core/library/buildRoute';
import type { Route, RouteSummary, Waypoint } from '@core/models/route';
import type { SessionRecord } from '@core/models/session';
import { yieldToEventLoop } from '@core/yieldToEventLoop';
import type { RouteRecord } from '@data/routeFormats';
import { createRouteRepository } from '@data/routeRepository';
import type { Services } from '@services/services';

import type { MessagesStore } from './messagesStore';

const ROUTES_PER_SLICE = 50;

export interface SavedWaypoint extends Waypoint {
  routeId: string;
  routeName: string;
}

/** An action that writes rejects when the write fails, and then changes nothing. */
export interface RoutesState {
  /** Newest first. A summary keeps its identity until its route changes. */
  summaries: RouteSummary[];
  /** Finished sessions, newest first. `routeId` is `null` once that route is deleted. */
  sessions: SessionRecord[];
  load(): Promise<void>;
  /** Resolves to `null` when the route is missing or unreadable. */
  loadRoute(id: string): Promise<Route | null>;
  /** Returns the labelled waypoints of every readable route. Reads no geometry. */
  loadSavedWaypoints(): Promise<SavedWaypoint[]>;
  getStorageBytes(): Promise<number>;
  addRoute(route: Route): Promise<RouteSummary>;
  /** Replaces the route `replacedRouteId` if it exists, and otherwise adds a route. */
  savePlan(plan: RoutePlan, replacedRouteId?: string | null): Promise<RouteSummary>;
  /** Replaces an earlier save of the same session, and keeps that save's name. */
  saveFinishedSession(session: FinishedSession): Promise<RouteSummary>;
  saveReversedCopy(id: string): Promise<RouteSummary>;
  renameRoute(id: string, name: string): Promise<void>;
  deleteRoute(id: string): Promise<void>;
}

export type RoutesStore = StoreApi<RoutesState>;

function listRecords(
  recordsById: Map<string, RouteRecord>,
): Pick<RoutesState, 'summaries' | 'sessions'> {
  const records = [...recordsById.values()]
    .reverse()
    .map((record) => ({ ...record, createdAtMs: Date.parse(record.summary.createdAt) }))
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
  return {
    summaries: records.map(({ summary }) => summary),
    // Deriving the null here lets a deletion succeed on a full disk, with no file to rewrite.
    sessions: records.flatMap(({ session }) => {
      if (session === null) return [];
      const isRouteDeleted = session.routeId !== null && !recordsById.has(session.routeId);
      return isRouteDeleted ? { ...session, routeId: null } : session;
    }),
  };
}

function describeUnreadableRoutes(routeCount: number): string {
  return routeCount === 1
    ? '1 saved route could not be read. It has been kept on this phone.'
    : `${routeCount} saved routes could not be read. They have been kept on this phone.`;
}

export function createRoutesStore(
  { clock, files, storage, system }: Pick<Services, 'clock' | 'files' | 'storage' | 'system'>,
  { messages }: { messages: MessagesStore },
): RoutesStore {
  const repository = createRouteRepository(storage, files);
  let recordsById = new Map<string, RouteRecord>();
  // The map, the session and the summary often need the same route, and cache by its identity.
  let lastLoadedRoute: Route | null = null;
  const waypointsByRecord = new WeakMap<RouteRecord, SavedWaypoint[]>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs storage operations one at a time, so that none reads a route that another is writing. */
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function getNowIso(): string {
    return new Date(clock.getNowMs()).toISOString();
  }

  function createIdentity(): RouteIdentity {
    return { id: system.createId(), createdAt: getNowIso(), updatedAt: getNowIso() };
  }

  async function loadWaypoints(id: string): Promise<SavedWaypoint[]> {
    const record = recordsById.get(id);
    if (record === undefined || record.summary.waypointCount === 0) return [];
    const waypoints =
      waypointsByRecord.get(record) ??
      (await repository.loadWaypoints(record))
        .filter(({ label }) => label)
        .map((waypoint) => ({ ...waypoint, routeId: id, routeName: record.summary.name }));
    waypointsByRecord.set(record, waypoints);
    return waypoints;
  }

  return createStore<RoutesState>()((set) => {
    function publishChange(id: string, record: RouteRecord | null): void {
      if (record === null) recordsById.delete(id);
      else recordsById.set(id, record);
      if (lastLoadedRoute?.id === id) lastLoadedRoute = null;
      set(listRecords(recordsById));
    }

    async function saveRoute(route: Route, session: SessionRecord | null): Promise<RouteSummary> {
      const record = await repository.saveRoute(route, session);
      publishChange(record.id, record);
      return record.summary;
    }

    return {
      summaries: [],
      sessions: [],

      load: () =>
        enqueue(async () => {
          const { showMessage } = messages.getState();
          try {
            const { records, unreadableCount } = await repository.loadRecords();
            recordsById = new Map(records.map((record) => [record.id, record]));
            if (unreadableCount > 0) showMessage(describeUnreadableRoutes(unreadableCount));
          } catch {
            showMessage('Your routes could not be loaded. Close Duskline and open it again.');
          }
          set(listRecords(recordsById));
        }),

      loadRoute: (id) =>
        enqueue(async () => {
          if (lastLoadedRoute?.id !== id) lastLoadedRoute = await repository.loadRoute(id);
          return lastLoadedRoute;
        }).catch(() => null),

      async loadSavedWaypoints() {
        const ids = await enqueue(async () => [...recordsById.keys()]);
        const waypointLists: SavedWaypoint[][] = [];
        for (const id of ids) {
          waypointLists.push(await enqueue(() => loadWaypoints(id)).catch(() => []));
          // File reads are synchronous on a phone, so without this the search field would freeze.
          if (waypointLists.length % ROUTES_PER_SLICE === 0) await yieldToEventLoop();
        }
        return waypointLists.flat();
      },

      getStorageBytes: () => enqueue(() => repository.getStorageBytes()),

      addRoute: (route) => enqueue(() => saveRoute(route, null)),

      savePlan: (plan, replacedRouteId) =>
        enqueue(() => {
          const replaced = replacedRouteId ? recordsById.get(replacedRouteId)?.summary : undefined;
          const identity = replaced
            ? { id: replaced.id, createdAt: replaced.createdAt, updatedAt: getNowIso() }
            : createIdentity();
          return saveRoute(buildPlannedRoute(plan, identity), null);
        }),

      saveFinishedSession: (session) =>
        enqueue(() => {
          const name = recordsById.get(session.record.id)?.summary.name ?? session.name;
          return saveRoute(buildRecordedRoute({ ...session, name }, getNowIso()), session.record);
        }),

      saveReversedCopy: (id) =>
        enqueue(async () =>
          saveRoute(buildReversedRoute(await repository.loadRoute(id), createIdentity()), null),
        ),

      renameRoute: (id, name) =>
        enqueue(async () => publishChange(id, await repository.renameRoute(id, name, getNowIso()))),

      deleteRoute: (id) =>
        enqueue(async () => {
          await repository.deleteRoute(id);
          publishChange(id, null);
        }),
    };
  });
}
