import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { computeDestination } from '@core/geo/distance';

import { drawLandscape } from './drawLandscape';
import { PLACES, type SamplePlace } from './places';

const LICENSE_TEXT = 'Author: Duskline sample\nLicense: CC0\n';
const FIRST_ENTITY_NUMBER = 900_000_001;
const PHOTOS_PER_PLACE = 3;

const ENCYCLOPEDIA_ENTRIES: [SamplePlace, description: string][] = [
  [PLACES.chapel, 'fictional chapel above Larchford, whose bell rings an hour before sunset'],
  [PLACES.mirrorLake, 'fictional glacial lake in a cirque below Marmot Peak'],
  [PLACES.duskHorn, 'fictional mountain, the highest of Glimmerdale'],
  [PLACES.lanternPass, 'fictional mountain pass on an old salt road'],
  [PLACES.overlarch, 'fictional hamlet of timber barns on the river Glimmer'],
];

const PHOTO_PLACES = [PLACES.larchford, PLACES.chapel, PLACES.marmotHut, PLACES.marmotPeak];

async function createImageDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'LICENSE.txt'), LICENSE_TEXT);
}

function buildStatements(value: unknown): object[] {
  return [{ rank: 'normal', mainsnak: { datavalue: { value } } }];
}

/** Writes a Wikidata dump, and the thumbnails that it names. */
export async function writeEncyclopedia(outputDirectory: string): Promise<void> {
  const imageDirectory = path.join(outputDirectory, 'images');
  await createImageDirectory(imageDirectory);
  const lines: string[] = [];
  for (const [index, [{ name, lat, lon }, description]] of ENCYCLOPEDIA_ENTRIES.entries()) {
    const fileName = `${name}.jpg`;
    await drawLandscape(index + 1, index % 2 === 0).toFile(path.join(imageDirectory, fileName));
    const entity = {
      type: 'item',
      id: `Q${FIRST_ENTITY_NUMBER + index}`,
      labels: { en: { value: name } },
      descriptions: { en: { value: description } },
      claims: {
        P625: buildStatements({ latitude: lat, longitude: lon }),
        P18: buildStatements(fileName),
      },
      sitelinks: { enwiki: { title: name } },
    };
    lines.push(JSON.stringify(entity));
  }
  const dump = `[\n${lines.join(',\n')}\n]\n`;
  await writeFile(path.join(outputDirectory, 'wikidata.json.gz'), gzipSync(dump));
}

/** EXIF stores degrees, minutes and seconds as rational numbers. */
function formatExifDegrees(degrees: number): string {
  return `${Math.round(degrees * 1e6)}/1000000 0/1 0/1`;
}

/** Writes geotagged pictures around four places on the sample route. */
export async function writePhotos(outputDirectory: string): Promise<void> {
  const photoDirectory = path.join(outputDirectory, 'photos');
  await createImageDirectory(photoDirectory);
  for (const [placeIndex, place] of PHOTO_PLACES.entries()) {
    for (let index = 0; index < PHOTOS_PER_PLACE; index += 1) {
      const seed = placeIndex * PHOTOS_PER_PLACE + index;
      const { lat, lon } = computeDestination(place, 6 + index * 9, index * 130);
      await drawLandscape(seed, place !== PLACES.marmotPeak)
        .withExif({
          IFD2: { DateTimeOriginal: `2026:0${7 + index}:14 1${placeIndex}:30:00` },
          IFD3: {
            GPSLatitudeRef: 'N',
            GPSLatitude: formatExifDegrees(lat),
            GPSLongitudeRef: 'E',
            GPSLongitude: formatExifDegrees(lon),
          },
        })
        .toFile(path.join(photoDirectory, `photo-${seed + 1}.jpg`));
    }
  }
}
