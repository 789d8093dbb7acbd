import type { LatLon } from '@core/models/geo';

import { queryBatches } from '../../database/queryBatches';
import type { OsmTags } from '../../routing/classifyWay';
import type { ImportStep } from '../importStep';
import { buildArticleUrl, formatSummary, insertPois, type PoiRecord } from './poiRecord';

/** The first of these keys that a feature has says what it is. */
const TYPE_KEYS = [
  ...['water', 'natural', 'waterway', 'historic', 'tourism', 'place', 'leisure', 'amenity'],
  ...['man_made', 'aerialway', 'building', 'boundary'],
];

interface FeatureRow extends LatLon {
  id: string;
  tags: OsmTags;
}

/** Points come first, since they place an article better than the line or area that shares it. */
const FEATURES_SQL = `
  SELECT id, tags, ST_Y(point) AS lat, ST_X(point) AS lon
  FROM osm_features, ST_PointOnSurface(geom) AS point
  WHERE tags ? 'wikipedia'
    AND tags->>'boundary' IS DISTINCT FROM 'administrative'
    AND NOT (tags ? 'highway' AND ST_Dimension(geom) = 1)
    AND point && ST_MakeEnvelope($2, $3, $4, $5, 4326)
    AND NOT EXISTS (
      SELECT FROM pois WHERE region_id = $1 AND pois.id = tags->>'wikidata'
    )
  ORDER BY ST_Dimension(geom), id`;

function describeFeature(tags: OsmTags): string {
  if (tags.mountain_pass === 'yes') return 'mountain pass';
  const type = TYPE_KEYS.map((key) => tags[key]).find((value) => value && value !== 'yes');
  return type?.replaceAll('_', ' ') ?? '';
}

/** Returns `null` unless the `wikipedia` tag has the form `language:Title`. */
function buildPoi({ id, tags, lat, lon }: FeatureRow): PoiRecord | null {
  const [, language = '', articleTitle = ''] = /^([^:]+):([^#]+)/.exec(tags.wikipedia ?? '') ?? [];
  const articleUrl = buildArticleUrl(language, articleTitle.trim());
  if (articleUrl === null) return null;
  return {
    id: /^Q\d+$/.exec(tags.wikidata ?? '')?.[0] ?? id,
    lat,
    lon,
    title: tags.name ?? articleTitle,
    summary: formatSummary(tags['description:en'] ?? tags.description ?? describeFeature(tags)),
    articleUrl,
    articleCount: 1,
    imageUrl: null,
    imageCredit: null,
  };
}

/** Adds the OpenStreetMap features with a `wikipedia` tag that the Wikidata step has not covered. */
export const wikipediaTagsStep: ImportStep = {
  title: 'Wikipedia tags',
  async run({ client, region }) {
    const { rows } = await client.query<{ url: string | null }>(
      'SELECT article_url AS url FROM pois WHERE region_id = $1',
      [region.id],
    );
    const knownKeys = new Set(rows.map((row) => row.url));
    let poiCount = 0;

    const batches = queryBatches<FeatureRow>(client, FEATURES_SQL, [region.id, ...region.bbox]);
    for await (const features of batches) {
      const pois: PoiRecord[] = [];
      for (const poi of features.map(buildPoi)) {
        if (poi === null || knownKeys.has(poi.id) || knownKeys.has(poi.articleUrl)) continue;
        knownKeys.add(poi.id).add(poi.articleUrl);
        pois.push(poi);
      }
      poiCount += await insertPois(client, region.id, pois);
    }
    return `${poiCount} points of interest`;
  },
};
