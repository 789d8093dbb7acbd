import { buildArea, SERVER_URL } from '@test/offline/offlineSamples';

import { buildMapStyle } from '../map/style/buildMapStyle';
import type { OfflineArea } from './area';
import { chooseStoredStyle, findStoredMapGap, type MapView, type StoredMapGap } from './storedMap';

const INSIDE = { lat: 46.5, lon: 8.5 };
const OUTSIDE = { lat: 47, lon: 9 };

function findGap(changes: Partial<MapView>, areas: OfflineArea[]): StoredMapGap | null {
  const view: MapView = { center: INSIDE, zoom: 13, styleName: 'topo', ...changes };
  return findStoredMapGap(view, buildMapStyle(view.styleName, SERVER_URL), areas);
}

describe('chooseStoredStyle', () => {
  it('replaces satellite where only topo is stored', () => {
    expect(chooseStoredStyle('satellite', INSIDE, [buildArea()])).toBe('topo');
  });

  it('keeps topo in a satellite area, which holds the topo tiles too', () => {
    expect(chooseStoredStyle('topo', INSIDE, [buildArea({ style: 'satellite' })])).toBe('topo');
  });

  it('keeps the preferred style outside every area', () => {
    expect(chooseStoredStyle('satellite', OUTSIDE, [buildArea()])).toBe('satellite');
  });
});

describe('findStoredMapGap', () => {
  it.each([10, 14.5, 19])('finds no gap at zoom %d in an area with every zoom', (zoom) => {
    expect(findGap({ zoom }, [buildArea()])).toBeNull();
  });

  it('finds no gap beyond a maxZoom that already has every detail', () => {
    expect(findGap({ zoom: 17 }, [buildArea({ maxZoom: 14 })])).toBeNull();
  });

  it('reports low detail beyond a lower maxZoom', () => {
    expect(findGap({ zoom: 13 }, [buildArea({ maxZoom: 12 })])?.kind).toBe('low-detail');
  });

  it('offers a stored zoom below minZoom', () => {
    expect(findGap({ zoom: 11.9 }, [buildArea({ minZoom: 12 })])).toEqual({
      kind: 'zoomed-out',
      storedView: { center: INSIDE, zoom: 12.5 },
    });
  });

  it('offers the nearest area outside every area', () => {
    const areas = [buildArea(), buildArea({ bbox: [9.25, 47, 9.75, 47.5] })];

    expect(findGap({ center: OUTSIDE }, areas)).toMatchObject({
      kind: 'outside',
      storedView: { center: { lat: 47.25, lon: 9.5 } },
    });
  });

  it('reports the style when only topo is stored', () => {
    expect(findGap({ styleName: 'satellite' }, [buildArea()])?.kind).toBe('other-style');
  });

  it('does not count an unfinished area', () => {
    expect(findGap({}, [buildArea({ state: 'paused' })])?.kind).toBe('no-areas');
  });
});
