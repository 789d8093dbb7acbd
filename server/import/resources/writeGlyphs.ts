import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { composite, range } from 'fontnik';

import { MAP_FONT_STACK } from '@core/map/style/resources';

import { writeGzipFile } from '../outputFiles';

/** Atkinson has only 361 code points, so Noto Sans supplies the rest. */
const FONT_MODULE_PATHS = [
  '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf',
  '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
];

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

const renderRange = promisify(range);
const mergeRanges = promisify(composite);

/** Writes empty ranges too: an offline pack requests them all, and reports a 404 as an error. */
export async function writeGlyphs(releaseDirectory: string): Promise<void> {
  const fonts = await Promise.all(
    FONT_MODULE_PATHS.map((modulePath) => readFile(require.resolve(modulePath))),
  );
  const stackDirectory = path.join(releaseDirectory, 'glyphs', MAP_FONT_STACK);
  for (let start = 0; start < RANGE_SIZE * RANGE_COUNT; start += RANGE_SIZE) {
    const end = start + RANGE_SIZE - 1;
    const ranges = await Promise.all(fonts.map((font) => renderRange({ font, start, end })));
    await writeGzipFile(
      path.join(stackDirectory, `${start}-${end}.pbf`),
      await mergeRanges(ranges),
    );
  }
}
