import { createStore, type StoreApi } from 'zustand/vanilla';

import { WAYPOINT_COUNT_RANGE } from '@core/api/schemas';
import type { LatLon } from '@core/models/geo';
import type { Place } from '@core/models/place';
import type { RouteSummary } from '@core/models/route';
import {
  createDraftFromRoute,
  EMPTY_DRAFT,
  insertWaypoint,
  isDraftFull,
  moveWaypoint,
  relocateWaypoint,
  removeWaypoint,
  type Draft,
  type DraftWaypoint,
  type WaypointRole,
} from '@core/planner/draft';
import {
  buildRoutePlan,
  buildRouteRequest,
  createResultFromRoute,
  isResultCurrent,
  type PlanResult,
} from '@core/planner/planResult';
import { createPlannerRepository } from '@data/plannerRepository';
import type { Services } from '@services/services';

import type { MessagesStore } from './messagesStore';
import type { RoutesStore } from './routesStore';

export type Computation =
  { status: 'idle' } | { status: 'pending' } | { status: 'failed'; error: unknown };

const IDLE: Computation = { status: 'idle' };

export interface PlannerState {
  draft: Draft;
  /** Only a draft with unsaved changes is stored. */
  hasUnsavedChanges: boolean;
  /** The last computed route. It stays after an edit, so check it with `isResultCurrent`. */
  result: PlanResult | null;
  computation: Computation;
  /** A place that the planner offers to add. */
  selectedPlace: Place | null;
  load(): Promise<void>;
  /** Reads the result that was stored with the draft. */
  loadResult(): Promise<void>;
  /** Returns `false`, and tells the hiker, when the draft is full. */
  addWaypoint(waypoint: Omit<DraftWaypoint, 'id'>, role?: WaypointRole): boolean;
  removeWaypoint(id: string): void;
  moveWaypoint(fromIndex: number, toIndex: number): void;
  relocateWaypoint(id: string, position: LatLon): void;
  setRoundTrip(roundTrip: boolean): void;
  selectPlace(place: Place | null): void;
  /** Resolves to `false` after a failure, and when an edit or `cancelComputation` aborted it. */
  computeRoute(): Promise<boolean>;
  cancelComputation(): void;
  /**
   * Needs a current result, and rejects when the write fails. The draft stays, as that route's.
   * A call during a save returns that save's result.
   */
  saveRoute(name: string): Promise<RouteSummary>;
  /** Replaces the draft with a saved plan. */
  editRoute(routeId: string): Promise<void>;
  clearDraft(): void;
  /** Clears a draft without unsaved changes, so that the next waypoint starts a new plan. */
  closeDraft(): void;
}

export type PlannerStore = StoreApi<PlannerState>;

export function createPlannerStore(
  { files, remoteApi, storage, system }: Services,
  { messages, routes }: { messages: MessagesStore; routes: RoutesStore },
): PlannerStore {
  const repository = createPlannerRepository(storage, files);
  const { showMessage } = messages.getState();
  let abortController: AbortController | null = null;
  let pendingSave: Promise<RouteSummary> | null = null;

  function reportWriteFailure(): void {
    showMessage('Your plan could not be stored. Free some space before you close Duskline.');
  }

  function removeStoredDraft(): void {
    Promise.all([repository.draft.remove(), repository.result.remove()]).catch(reportWriteFailure);
  }

  /** Aborts the previous computation or load. An edit or `closeDraft` aborts the returned signal. */
  function startRequest(): AbortSignal {
    abortController?.abort();
    abortController = new AbortController();
    return abortController.signal;
  }

  return createStore<PlannerState>()((set, get) => {
    function applyEdit(draft: Draft): void {
      if (draft === get().draft) return;
      get().cancelComputation();
      set({ draft, hasUnsavedChanges: true });
      repository.draft.save(draft).catch(reportWriteFailure);
    }

    function replaceDraft(draft: Draft, result: PlanResult | null): void {
      get().cancelComputation();
      set({ draft, result, hasUnsavedChanges: false, selectedPlace: null });
      removeStoredDraft();
    }

    async function saveDraft(name: string): Promise<RouteSummary> {
      const { draft, result } = get();
      if (result === null || !isResultCurrent(result, draft)) {
        throw new Error('saveRoute needs a result that matches the draft');
      }
      const plan = buildRoutePlan(name, draft, result);
      const summary = await routes.getState().savePlan(plan, draft.routeId);
      if (get().draft === draft) replaceDraft({ ...draft, routeId: summary.id }, result);
      return summary;
    }

    return {
      draft: EMPTY_DRAFT,
      hasUnsavedChanges: false,
      result: null,
      computation: IDLE,
      selectedPlace: null,

      async load() {
        const { value, isUnreadable } = await repository.draft.load();
        if (value) set({ draft: value, hasUnsavedChanges: true });
        if (isUnreadable) showMessage('Your unsaved plan could not be read.');
      },

      async loadResult() {
        const { draft, result, hasUnsavedChanges } = get();
        if (result !== null || !hasUnsavedChanges) return;
        // Without a readable result, the planner offers to compute it again.
        const { value } = await repository.result.load();
        if (get().draft === draft) set({ result: get().result ?? value });
      },

      addWaypoint({ lat, lon, label }, role) {
        const { draft } = get();
        if (isDraftFull(draft)) {
          showMessage(`A route can have ${WAYPOINT_COUNT_RANGE.max} waypoints. Remove one first.`);
          return false;
        }
        applyEdit(insertWaypoint(draft, { id: system.createId(), lat, lon, label }, role));
        return true;
      },

      removeWaypoint(id) {
        const draft = removeWaypoint(get().draft, id);
        if (draft.waypoints.length === 0) get().clearDraft();
        else applyEdit(draft);
      },

      moveWaypoint: (fromIndex, toIndex) =>
        applyEdit(moveWaypoint(get().draft, fromIndex, toIndex)),

      relocateWaypoint: (id, position) => applyEdit(relocateWaypoint(get().draft, id, position)),

      setRoundTrip: (roundTrip) => applyEdit({ ...get().draft, roundTrip }),

      selectPlace: (selectedPlace) => set({ selectedPlace }),

      async computeRoute() {
        const signal = startRequest();
        const request = buildRouteRequest(get().draft);
        set({ computation: { status: 'pending' } });
        try {
          const result = { request, reply: await remoteApi.route(request, signal) };
          if (signal.aborted) return false;
          set({ result, computation: IDLE });
          repository.result.save(result).catch(reportWriteFailure);
          return true;
        } catch (error) {
          if (!signal.aborted) set({ computation: { status: 'failed', error } });
          return false;
        }
      },

      cancelComputation() {
        abortController?.abort();
        set({ computation: IDLE });
      },

      saveRoute: (name) => (pendingSave ??= saveDraft(name).finally(() => (pendingSave = null))),

      async editRoute(routeId) {
        get().cancelComputation();
        const signal = startRequest();
        const route = await routes.getState().loadRoute(routeId);
        if (signal.aborted) return;
        if (route === null) showMessage('This route could not be opened.');
        else replaceDraft(createDraftFromRoute(route), createResultFromRoute(route));
      },

      clearDraft: () => replaceDraft(EMPTY_DRAFT, null),

      closeDraft() {
        get().cancelComputation();
        set({ selectedPlace: null });
        if (!get().hasUnsavedChanges) set({ draft: EMPTY_DRAFT, result: null });
      },
    };
  });
}
