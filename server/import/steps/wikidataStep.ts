import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Poi } from '@core/api/schemas';
import { containsPosition } from '@core/geo/bbox';

import type { ImportContext, ImportStep } from '../importStep';
import { readImageCredits } from './imageCredits';
import { listImageFiles, publishImage, resizeImage } from './imageFiles';
import { insertPois, type PoiRecord } from './poiRecord';
import { readWikidataDump } from './wikidataDump';

const MAX_THUMBNAIL_SIZE_PX = 800;

type Thumbnail = Pick<Poi, 'imageUrl' | 'imageCredit'>;
const NO_THUMBNAIL: Thumbnail = { imageUrl: null, imageCredit: null };

/** Commons treats underscores as spaces, and macOS stores file names decomposed. */
function normalizeFileName(fileName: string): string {
  return fileName.replaceAll('_', ' ').normalize('NFC');
}

/** Returns a function that publishes the file of `images/` that a P18 value names. */
async function createThumbnailPublisher(
  context: ImportContext,
): Promise<(commonsFileName: string | null) => Promise<Thumbnail>> {
  const directory = path.join(context.region.directory, 'images');
  const getCredit = await readImageCredits(directory);
  // A P18 value only selects from this listing; it never becomes part of a path.
  const fileNames = new Map(
    (await listImageFiles(directory)).map((fileName) => [normalizeFileName(fileName), fileName]),
  );

  return async (commonsFileName) => {
    const fileName = fileNames.get(normalizeFileName(commonsFileName ?? ''));
    if (fileName === undefined) return NO_THUMBNAIL;
    const filePath = path.join(directory, fileName);
    const jpeg = await resizeImage(context, filePath, MAX_THUMBNAIL_SIZE_PX);
    if (jpeg === null) return NO_THUMBNAIL;
    const imageCredit = await getCredit(fileName, await readFile(filePath));
    if (imageCredit === null) {
      context.reportWarning(`${filePath}: skipped: credits.json names no author and license`);
      return NO_THUMBNAIL;
    }
    const { url } = await publishImage(context, 'thumbnails', jpeg);
    return { imageUrl: url, imageCredit };
  };
}

export const wikidataStep: ImportStep = {
  title: 'Wikidata',
  async run(context) {
    const { client, region } = context;
    const dumpPath = path.join(region.directory, 'wikidata.json.gz');
    if (!existsSync(dumpPath)) return 'no wikidata.json.gz';
    const publishThumbnail = await createThumbnailPublisher(context);
    let entityCount = 0;
    let placeCount = 0;

    async function* generatePois(): AsyncGenerator<PoiRecord> {
      for await (const place of readWikidataDump(dumpPath)) {
        entityCount += 1;
        if (place === null) continue;
        placeCount += 1;
        // Without an article or an image, an entity is typically a street or a business.
        const isNotable = place.articleUrl !== null || place.imageFileName !== null;
        if (isNotable && containsPosition(region.bbox, place)) {
          yield { ...place, ...(await publishThumbnail(place.imageFileName)) };
        }
      }
    }

    const poiCount = await insertPois(client, region.id, generatePois());
    return `${entityCount} entities, ${placeCount} with coordinates, ${poiCount} kept for the region`;
  },
};
