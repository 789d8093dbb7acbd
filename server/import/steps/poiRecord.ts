import type { ClientBase } from 'pg';

import type { Poi } from '@core/api/schemas';

import { copyRows, type CopyRow } from '../copyRows';

export interface PoiRecord extends Poi {
  articleCount: number;
}

/** Returns `null` unless `language` has the form of a Wikipedia language code. */
export function buildArticleUrl(language: string, title: string): string | null {
  if (!/^[a-z]{2,3}(-[a-z]+)*$/.test(language)) return null;
  return `https://${language}.wikipedia.org/wiki/${encodeURIComponent(title.replaceAll(' ', '_'))}`;
}

/** Capitalizes `description` and ends it with a full stop. */
export function formatSummary(description: string): string {
  const text = description.charAt(0).toUpperCase() + description.slice(1);
  return text === '' || /[.!?]$/.test(text) ? text : `${text}.`;
}

/** Resolves to the number of rows. */
export function insertPois(
  client: ClientBase,
  regionId: number,
  pois: Iterable<PoiRecord> | AsyncIterable<PoiRecord>,
): Promise<number> {
  async function* generateRows(): AsyncGenerator<CopyRow> {
    for await (const poi of pois) {
      const { id, title, summary, articleUrl, imageUrl, imageCredit, articleCount } = poi;
      const point = `SRID=4326;POINT(${poi.lon} ${poi.lat})`;
      yield [regionId, id, title, summary, articleUrl, imageUrl, imageCredit, articleCount, point];
    }
  }
  const columns =
    'region_id, id, title, summary, article_url, image_url, image_credit, article_count, geom';
  return copyRows(client, `pois (${columns})`, generateRows());
}
