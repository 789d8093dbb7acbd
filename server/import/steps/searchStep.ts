import type { Place, PlaceKind } from '@core/models/place';

import { queryBatches } from '../../database/queryBatches';
import type { OsmTags } from '../../routing/classifyWay';
import { indexNames, type SearchName } from '../../search/indexNames';
import { buildSearchTerms } from '../../search/terms';
import type { ImportStep } from '../importStep';

const IMPORTANCE_BY_KIND: Record<PlaceKind, number> = {
  settlement: 0.4,
  peak: 0.6,
  hut: 0.6,
  pass: 0.5,
  lake: 0.5,
  via_ferrata: 0.4,
  trail: 0.1,
  other: 0,
};
const IMPORTANCE_BY_PLACE_TAG = new Map([
  ['city', 0.9],
  ['town', 0.8],
  ['village', 0.7],
]);
const WIKIPEDIA_BONUS = 0.1;
const ALTERNATIVE_NAME_PENALTY = 0.1;
const ALTERNATIVE_NAME_KEYS = [
  ...['alt_name', 'loc_name', 'official_name', 'short_name', 'ref'],
  ...['en', 'de', 'fr', 'it', 'es'].map((language) => `name:${language}`),
];

/** A line is found at the middle of its longest part. */
const PLACES_SQL = `
  SELECT place.id, label, kind, "elevationM", ST_Y(point) AS lat, ST_X(point) AS lon,
    coalesce(osm.tags, '{}') AS tags
  FROM (
    SELECT DISTINCT ON (id, kind, name) id, name AS label, kind, elevation_m AS "elevationM",
      ST_Transform(CASE layer WHEN 'place' THEN geom ELSE ST_LineInterpolatePoint(geom, 0.5) END, 4326) AS point
    FROM map_features
    WHERE region_id = $1 AND layer IN ('place', 'trail_name') AND name IS NOT NULL
    ORDER BY id, kind, name, ST_Length(geom) DESC
  ) AS place
  LEFT JOIN osm_features AS osm USING (id)
  ORDER BY ST_GeoHash(point, 6)`;

function listSearchNames({ tags, ...place }: Place & { tags: OsmTags }): SearchName[] {
  const importance =
    (IMPORTANCE_BY_PLACE_TAG.get(tags.place ?? '') ?? IMPORTANCE_BY_KIND[place.kind]) +
    (tags.wikipedia === undefined ? 0 : WIKIPEDIA_BONUS);
  const namesByTerms = new Map([
    [buildSearchTerms(place.label), { ...place, name: place.label, importance }],
  ]);
  for (const name of ALTERNATIVE_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? [])) {
    const terms = buildSearchTerms(name);
    if (namesByTerms.has(terms)) continue;
    namesByTerms.set(terms, {
      ...place,
      name,
      importance: Math.max(0, importance - ALTERNATIVE_NAME_PENALTY),
    });
  }
  return [...namesByTerms.values()];
}

export const searchStep: ImportStep = {
  title: 'Search names',
  async run({ client, region }) {
    let placeCount = 0;
    // Rows are inserted in geohash order, so that nearby names share table pages.
    const batches = queryBatches<Place & { tags: OsmTags }>(client, PLACES_SQL, [region.id]);
    for await (const places of batches) {
      await indexNames(client, region.id, places.flatMap(listSearchNames));
      placeCount += places.length;
    }
    await client.query('ANALYZE search_names, search_terms');
    return `${placeCount} places`;
  },
};
