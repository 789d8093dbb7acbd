import type { Feature, FeatureCollection } from 'geojson';
import { createContext, createElement, use, useEffect, useImperativeHandle, useState } from 'react';

import { expandBbox } from '@core/geo/bbox';
import type { Overlay } from '@core/map/overlay';
import type { LatLon } from '@core/models/geo';
import type { CameraTarget, MapService, MapViewport, MapViewProps } from '@services/map';

const DEFAULT_ZOOM = 13;
const EARTH_CIRCUMFERENCE_M = 40_075_017;

/** One mounted `MapView`. Wrap calls of its methods in `act`, or use those of `renderApp`. */
export class FakeMapView {
  readonly overlays = new Map<string, Overlay>();
  /** Each `data` identity that an overlay has sent, by overlay id. */
  readonly sentData = new Map<string, FeatureCollection[]>();
  readonly cameraMoves: CameraTarget[] = [];
  viewport: MapViewport | null = null;

  constructor(public props: MapViewProps) {}

  setProps(props: MapViewProps): void {
    this.props = props;
  }

  /** Returns an empty list while the overlay is not mounted. */
  getFeatures(overlayId: string): Feature[] {
    return this.overlays.get(overlayId)?.data.features ?? [];
  }

  press(position: LatLon, features: Feature[] = []): void {
    this.props.onPress?.({ position, features });
  }

  longPress(position: LatLon): void {
    this.props.onLongPress?.(position);
  }

  /** Pans or zooms with a gesture. */
  pan(viewport: MapViewport): void {
    this.props.onGestureStart?.();
    this.setViewport(viewport);
  }

  setViewport(viewport: MapViewport): void {
    this.viewport = viewport;
    this.props.onViewportChange?.(viewport);
  }

  /** The view is about one tile wide. Padding is ignored. */
  applyCamera(target: CameraTarget): void {
    if ('bbox' in target) return this.setViewport({ bbox: target.bbox, zoom: DEFAULT_ZOOM });
    const { lat, lon } = target.center;
    const zoom = target.zoom ?? this.viewport?.zoom ?? DEFAULT_ZOOM;
    const radiusM = (EARTH_CIRCUMFERENCE_M * Math.cos((lat * Math.PI) / 180)) / 2 ** (zoom + 1);
    this.setViewport({ bbox: expandBbox([lon, lat, lon, lat], radiusM), zoom });
  }
}

export interface FakeMap extends MapService {
  /** Mounted views, in the order of mounting. */
  views: FakeMapView[];
  /** Returns the view that was mounted last. */
  getView(): FakeMapView;
}

const ViewContext = createContext<FakeMapView | null>(null);

function MapOverlay({ id, anchor, data, layers }: Overlay): null {
  const view = use(ViewContext);
  if (view === null) throw new Error(`Overlay ${id} must be rendered below MapView`);

  useEffect(() => {
    if (view.overlays.has(id)) throw new Error(`Overlay id ${id} is already in use`);
    view.overlays.set(id, { id, anchor, data, layers });
    return () => void view.overlays.delete(id);
  }, [view, id, anchor, data, layers]);

  useEffect(() => {
    view.sentData.set(id, [...(view.sentData.get(id) ?? []), data]);
  }, [view, id, data]);

  return null;
}

/** A map that draws nothing and records what the app sends to it. It needs no React Native. */
export function createFakeMap(): FakeMap {
  const views: FakeMapView[] = [];

  function MapView({ ref, children, ...props }: MapViewProps) {
    const [view] = useState(() => new FakeMapView(props));

    useEffect(() => view.setProps(props));

    useEffect(() => {
      views.push(view);
      if (view.viewport === null) view.applyCamera(view.props.initialCamera);
      return () => void views.splice(views.indexOf(view), 1);
    }, [view]);

    useImperativeHandle(
      ref,
      () => ({
        moveCamera(target) {
          view.cameraMoves.push(target);
          view.applyCamera(target);
        },
      }),
      [view],
    );

    return createElement(ViewContext, { value: view }, children);
  }

  function getView(): FakeMapView {
    const view = views.at(-1);
    if (view === undefined) throw new Error('No MapView is mounted');
    return view;
  }

  return { MapView, MapOverlay, views, getView };
}
