import { router, type Href } from 'expo-router';

import type { Bbox, GeometryPoint, LatLon } from '@core/models/geo';
import type { Settings } from '@core/models/settings';
import { buildSamplePlan } from '@dev/sample-region/samplePlan';
import type { Activity } from '@dev/stand-ins/SimulatedHiker';
import { createDocument } from '@dev/stand-ins/StandInDocuments';
import type { Stores } from '@state/createStores';

import { leaveAndReturnToApp } from './applyConditions';
import { auditScreen, waitForStableLayout } from './audit/auditScreen';
import { conditionsStore, type Conditions } from './conditions';
import type { PreviewServices } from './createPreviewServices';
import { areMapsIdle, getTopMap, projectPosition } from './map/mountedMaps';
import { parseRecording } from './parseRecording';
import { PHONES } from './phones';

/** What the control panel and the browser tests can do. Arguments and results are serializable. */
export interface PreviewControls {
  setConditions(changes: Partial<Conditions>): void;
  /** Sets the clock to an ISO 8601 time. Time cannot go back during a hike. */
  setClock(time: string): void;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  navigate(path: string): void;
  /** Saves the sample route, opens it on the map and puts the hiker at its start. Returns its id. */
  loadSampleRoute(name?: string): Promise<string>;
  /** Makes this file the result of the app's next file picker. */
  setPickedFile(name: string, text: string): void;
  /** Puts the hiker on `geometry`, which may be a single point. */
  placeHiker(geometry: GeometryPoint[], distanceAlongM?: number): Promise<void>;
  placeHikerOnSelectedRoute(distanceAlongM?: number): Promise<void>;
  /** Puts the hiker at the start of a GPX track, which then plays as time passes. */
  startReplay(gpxText: string): Promise<void>;
  /** Continues the replay, or walks on at the speed of the conditions, as time passes. */
  startMoving(): void;
  stopMoving(): void;
  /** These three let `durationS` pass at once. `advance` continues the current activity. */
  walk(speedKmh: number, durationS: number): Promise<void>;
  stand(durationS: number): Promise<void>;
  advance(durationS: number): Promise<void>;
  /** Moves the top map as a gesture of the user does. */
  panMap(bbox: Bbox): void;
  projectPosition(position: LatLon): { x: number; y: number };
  areMapsIdle(): boolean;
  waitForStableLayout(): Promise<void>;
  /** Returns the violations of the rules for text, touch targets and layout. */
  auditScreen(): string[];
}

export function createPreviewControls(services: PreviewServices, stores: Stores): PreviewControls {
  const { clock, documents, hiker, system } = services;
  let replay: Activity | null = null;

  function placeHiker(geometry: GeometryPoint[], distanceAlongM?: number): Promise<void> {
    replay = null;
    return hiker.setPath(geometry, distanceAlongM);
  }

  async function placeHikerOnSelectedRoute(distanceAlongM?: number): Promise<void> {
    const route = stores.map.getState().selectedRoute;
    if (route === null) throw new Error('Open a route in the app first.');
    await placeHiker(route.geometry, distanceAlongM);
  }

  return {
    setConditions: (changes) => conditionsStore.setState(changes),
    setClock(time) {
      clock.setNowMs(Date.parse(time));
      leaveAndReturnToApp(services);
    },
    updateSettings: async (changes) => stores.settings.getState().updateSettings(changes),
    navigate: (path) => router.navigate(path as Href),
    async loadSampleRoute(name) {
      const { id } = await stores.routes
        .getState()
        .savePlan(buildSamplePlan(system.createId, name));
      await stores.map.getState().selectRoute(id);
      await placeHikerOnSelectedRoute();
      router.navigate('/');
      return id;
    },
    setPickedFile(name, text) {
      documents.nextPick = createDocument(name, text);
    },
    placeHiker,
    placeHikerOnSelectedRoute,
    async startReplay(gpxText) {
      const { geometry, timestamps } = parseRecording(gpxText);
      await hiker.setRecording(geometry, timestamps);
      replay = hiker.activity;
    },
    startMoving() {
      hiker.activity = replay ?? { kind: 'walk', speedKmh: conditionsStore.getState().speedKmh };
    },
    stopMoving() {
      hiker.activity = { kind: 'stand' };
    },
    walk: (speedKmh, durationS) => hiker.walk(speedKmh, durationS),
    stand: (durationS) => hiker.stand(durationS),
    advance: (durationS) => hiker.advance(durationS),
    panMap(bbox) {
      getTopMap().fitBounds(bbox, { duration: 0 }, { originalEvent: new MouseEvent('mousedown') });
    },
    projectPosition,
    areMapsIdle,
    waitForStableLayout,
    auditScreen: () => auditScreen(PHONES[conditionsStore.getState().phoneSize]),
  };
}
