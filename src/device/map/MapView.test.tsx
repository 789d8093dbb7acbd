import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';
import { createRef, type ReactElement } from 'react';
import { TurboModuleRegistry, View } from 'react-native';

import type { Overlay } from '@core/map/overlay';
import type { MapHandle, MapViewProps } from '@services/map';

import { MapOverlay } from './MapOverlay';
import { MapView } from './MapView';

// The library's own components run in these tests; only its native modules are mocks.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<typeof TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const mapLibreModule = {
    onLog: () => ({ remove: () => undefined }),
    getViewState: jest.fn(),
    queryRenderedFeaturesWithBounds: jest.fn(),
    setStop: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual<object>('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

type NativeMethod = 'getViewState' | 'queryRenderedFeaturesWithBounds' | 'setStop';
const native = TurboModuleRegistry.getEnforcing('MLRNMapViewModule') as Record<
  NativeMethod,
  jest.Mock<(...args: unknown[]) => Promise<unknown>>
>;

const POSITION = { lat: 46.5, lon: 8.5 };
const VIEW_STATE = { bounds: [8, 46, 9, 47], zoom: 12 };
const PRESS = { lngLat: [8.5, 46.5], point: [100, 200] };
const BASE_PROPS: MapViewProps = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  images: {},
  initialCamera: { center: POSITION, zoom: 12 },
  isInteractive: true,
  pressableLayerIds: [],
};

function getNativeView(name: string) {
  return screen.root.find((node) => node.type === name);
}

/** The library creates the native view after its first layout. */
function renderMap(element: ReactElement): void {
  render(element);
  fireEvent(screen.UNSAFE_getByType(View), 'layout');
}

async function emitMapEvent(propName: string, nativeEvent: object | null): Promise<void> {
  await act(async () => getNativeView('MLRNMapView').props[propName]({ nativeEvent }));
}

beforeEach(() => {
  native.getViewState.mockReset().mockResolvedValue(VIEW_STATE);
  native.queryRenderedFeaturesWithBounds.mockReset().mockResolvedValue([{ id: 'hut' }]);
  native.setStop.mockReset().mockResolvedValue(undefined);
});

describe('MapView', () => {
  it('passes the initial centre with its longitude first', () => {
    renderMap(<MapView {...BASE_PROPS} />);

    expect(getNativeView('MLRNCamera').props.initialViewState).toMatchObject({
      center: [8.5, 46.5],
      zoom: 12,
    });
  });

  it('applies the last camera move made before the style loaded', async () => {
    const ref = createRef<MapHandle>();
    renderMap(<MapView {...BASE_PROPS} ref={ref} />);
    ref.current?.moveCamera({ center: POSITION }, 300);
    ref.current?.moveCamera({ bbox: [8, 46, 9, 47] }, 300);

    await emitMapEvent('onDidFinishLoadingStyle', null);

    expect(native.setStop.mock.calls).toEqual([
      [1, expect.objectContaining({ bounds: [8, 46, 9, 47] })],
    ]);
  });

  it('keeps the zoom when a camera move has none', async () => {
    const ref = createRef<MapHandle>();
    renderMap(<MapView {...BASE_PROPS} ref={ref} />);
    await emitMapEvent('onDidFinishLoadingStyle', null);

    ref.current?.moveCamera({ center: POSITION }, 300);

    expect(native.setStop.mock.lastCall?.[1]).toMatchObject({ duration: 300, easing: 'ease' });
    expect(native.setStop.mock.lastCall?.[1]).not.toHaveProperty('zoom');
  });

  it('reports its first viewport once the style has loaded', async () => {
    const onViewportChange = jest.fn();
    renderMap(<MapView {...BASE_PROPS} onViewportChange={onViewportChange} />);

    await emitMapEvent('onRegionDidChange', { bounds: [-180, -85, 180, 85], zoom: 0 });
    await emitMapEvent('onDidFinishLoadingStyle', null);

    expect(onViewportChange.mock.calls).toEqual([[{ bbox: [8, 46, 9, 47], zoom: 12 }]]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with userInteraction %p, reports %i gestures', async (userInteraction, callCount) => {
    const onGestureStart = jest.fn();
    renderMap(<MapView {...BASE_PROPS} onGestureStart={onGestureStart} />);

    await emitMapEvent('onRegionWillChange', { userInteraction });

    expect(onGestureStart).toHaveBeenCalledTimes(callCount);
  });

  it('reports the features within a 56 pt square around a press', async () => {
    const onPress = jest.fn();
    renderMap(<MapView {...BASE_PROPS} pressableLayerIds={['huts']} onPress={onPress} />);

    await emitMapEvent('onPress', PRESS);

    const [, bounds, layerIds] = native.queryRenderedFeaturesWithBounds.mock.lastCall ?? [];
    expect(JSON.stringify([bounds, layerIds])).toBe('[[[72,172],[128,228]],["huts"]]');
    expect(onPress).toHaveBeenCalledWith({ position: POSITION, features: [{ id: 'hut' }] });
  });

  it('reports no features when no layer is pressable', async () => {
    const onPress = jest.fn();
    renderMap(<MapView {...BASE_PROPS} onPress={onPress} />);

    await emitMapEvent('onPress', PRESS);

    expect(onPress).toHaveBeenCalledWith({ position: POSITION, features: [] });
  });

  it('reports the position of a long press', async () => {
    const onLongPress = jest.fn();
    renderMap(<MapView {...BASE_PROPS} onLongPress={onLongPress} />);

    await emitMapEvent('onLongPress', PRESS);

    expect(onLongPress).toHaveBeenCalledWith(POSITION);
  });
});

describe('MapOverlay', () => {
  const EMPTY_DATA: FeatureCollection = { type: 'FeatureCollection', features: [] };

  function createOverlay(data: FeatureCollection, maxIndex: number): ReactElement {
    const layers: Overlay['layers'] = [
      { id: 'walked', type: 'line', filter: ['<', ['get', 'index'], maxIndex] },
    ];
    return <MapOverlay id="route" anchor="line" data={data} layers={layers} />;
  }

  it('draws each layer from its source, below its anchor', () => {
    render(createOverlay(EMPTY_DATA, 1));

    expect(getNativeView('MLRNLayer').props).toMatchObject({
      id: 'walked',
      source: 'route',
      beforeId: 'anchor-line',
    });
  });

  it('changes a layer without serialising the data again', () => {
    const toJSON = jest.fn(() => EMPTY_DATA);
    const data = { ...EMPTY_DATA, toJSON };
    render(createOverlay(data, 1));

    screen.rerender(createOverlay(data, 2));

    expect(getNativeView('MLRNLayer').props.filter).toEqual(['<', ['get', 'index'], 2]);
    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  it('passes icon-padding as an array, which Android requires', () => {
    const layers: Overlay['layers'] = [
      { id: 'pin', type: 'symbol', layout: { 'icon-padding': 4 } },
    ];

    render(<MapOverlay id="pins" anchor="pin" data={EMPTY_DATA} layers={layers} />);

    expect(getNativeView('MLRNLayer').props.reactStyle.iconPadding.stylevalue).toEqual({
      type: 'array',
      value: [{ type: 'number', value: 4 }],
    });
  });

  it('sends new data', () => {
    const data: FeatureCollection = { ...EMPTY_DATA, bbox: [8, 46, 9, 47] };
    render(createOverlay(EMPTY_DATA, 1));

    screen.rerender(createOverlay(data, 1));

    expect(JSON.parse(getNativeView('MLRNGeoJSONSource').props.data)).toEqual(data);
  });
});
