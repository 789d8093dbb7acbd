import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@core/models/geo';

import { buildArticleUrl, formatSummary, type PoiRecord } from './poiRecord';

const EARTH_URI = 'http://www.wikidata.org/entity/Q2';
const PREFERRED_LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'ca'];
/** These editions consist almost wholly of generated stubs. */
const IGNORED_LANGUAGES = new Set(['ceb', 'war', 'arz']);

// The dumps write an empty map as `[]`, hence the fallbacks.
const textsSchema = z.record(z.string(), z.object({ value: z.string() })).catch({});
const statementsSchema = z
  .array(
    z.object({
      rank: z.string().optional(),
      mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
    }),
  )
  .catch([]);
const entitySchema = z.object({
  id: z.string(),
  labels: textsSchema,
  descriptions: textsSchema,
  claims: z.object({ P625: statementsSchema, P18: statementsSchema }),
  sitelinks: z.record(z.string(), z.object({ title: z.string() })).catch({}),
});
type Entity = z.infer<typeof entitySchema>;

const coordinateSchema = z.object({
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  globe: z.literal(EARTH_URI).optional(),
});

export interface WikidataPlace extends Omit<PoiRecord, 'imageUrl' | 'imageCredit'> {
  /** The Wikimedia Commons file that P18 names. */
  imageFileName: string | null;
}

function getBestValue(statements: z.infer<typeof statementsSchema>): unknown {
  const best =
    statements.find(({ rank }) => rank === 'preferred') ??
    statements.find(({ rank }) => rank !== 'deprecated');
  return best?.mainsnak.datavalue?.value;
}

/** Returns the article URLs by language. Sites such as `commonswiki` are not Wikipedias. */
function listArticles({ sitelinks }: Entity): Map<string, string> {
  const articles = new Map<string, string>();
  for (const [site, { title }] of Object.entries(sitelinks)) {
    const language = /^(.+)wiki$/.exec(site)?.[1]?.replaceAll('_', '-') ?? '';
    const url = buildArticleUrl(language, title);
    if (url !== null && !IGNORED_LANGUAGES.has(language)) articles.set(language, url);
  }
  return articles;
}

/** Returns `null` for an entity without a label or a position on Earth. */
export function parseWikidataEntity(json: unknown): WikidataPlace | null {
  const entity = entitySchema.safeParse(json).data;
  if (entity === undefined) return null;
  const coordinate = coordinateSchema.safeParse(getBestValue(entity.claims.P625)).data;
  const articles = listArticles(entity);
  const languages = ['en', 'mul', ...PREFERRED_LANGUAGES, ...articles.keys()];
  const getText = (texts: Entity['labels']): string | undefined =>
    languages.map((language) => texts[language]?.value).find(Boolean);
  const title = getText(entity.labels) ?? Object.values(entity.labels)[0]?.value;
  if (coordinate === undefined || title === undefined) return null;

  return {
    id: entity.id,
    lat: coordinate.latitude,
    lon: coordinate.longitude,
    title,
    summary: formatSummary(getText(entity.descriptions) ?? ''),
    articleUrl: languages.map((language) => articles.get(language)).find(Boolean) ?? null,
    articleCount: articles.size,
    imageFileName: z.string().safeParse(getBestValue(entity.claims.P18)).data ?? null,
  };
}
