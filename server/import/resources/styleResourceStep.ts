import { MAP_FONT_STACK } from '@core/map/style/resources';

import type { ImportStep } from '../importStep';
import type { ReleaseContext } from '../release';
import { writeGlyphs } from './writeGlyphs';
import { writeSprites } from './writeSprites';

export const styleResourceStep: ImportStep<ReleaseContext> = {
  title: 'Writing glyphs and icons',
  async run({ releaseDirectory }) {
    await writeGlyphs(releaseDirectory);
    await writeSprites(releaseDirectory);
    return `font stack ${MAP_FONT_STACK}, icons at 1x and 2x`;
  },
};
