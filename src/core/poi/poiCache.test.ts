import type { Poi } from '../api/schemas';
import type { Place } from '../models/place';
import {
  findPoiOfPlace,
  getArticleUrl,
  MAX_CACHED_POI_COUNT,
  mergeIntoCache,
  snapRequestBbox,
} from './poiCache';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-02-01T00:00:00.000Z';

function createPoi(changes: Partial<Poi>): Poi {
  const links = { imageUrl: null, imageCredit: null, articleUrl: null };
  return { id: 'Q1', lat: 46.5, lon: 8.5, title: 'Pass', summary: '', ...links, ...changes };
}

it('replaces an entry that is fetched again', () => {
  const cache = mergeIntoCache([], [createPoi({ title: 'Old' })], EARLIER);

  expect(mergeIntoCache(cache, [createPoi({ title: 'New' })], LATER)).toMatchObject([
    { title: 'New', fetchedAt: LATER },
  ]);
});

it('evicts the least recently fetched entry from a full cache', () => {
  const pois = Array.from({ length: MAX_CACHED_POI_COUNT }, (_, id) => createPoi({ id: `${id}` }));
  const oldCache = mergeIntoCache([], [createPoi({ id: 'oldest' })], EARLIER);

  expect(mergeIntoCache(oldCache, pois, LATER).map(({ id }) => id)).toEqual(
    pois.map(({ id }) => id),
  );
});

it('expands a bbox outwards to the request grid', () => {
  expect(snapRequestBbox([-1.491, 42.571, 1.501, 42.599])).toEqual([-1.5, 42.56, 1.52, 42.6]);
});

it.each(['http://example.org', 'tel:112', 'javascript:void(0)', ' https://example.org', null])(
  'returns no article link for %s',
  (articleUrl) => {
    expect(getArticleUrl(createPoi({ articleUrl }))).toBeNull();
  },
);

describe('findPoiOfPlace', () => {
  const peak: Place = {
    id: 'n1',
    label: 'Pic de Comapedrosa',
    kind: 'peak',
    lat: 46.5,
    lon: 8.5,
    elevationM: null,
  };

  it('finds a nearby entry with the same name', () => {
    const poi = createPoi({ title: 'Coma Pedrosa', lat: 46.5005 });

    expect(findPoiOfPlace([createPoi({ title: 'Chapel' }), poi], peak)).toBe(poi);
  });

  it('ignores a distant entry with the same name', () => {
    expect(findPoiOfPlace([createPoi({ title: peak.label, lat: 46.51 })], peak)).toBeNull();
  });
});
