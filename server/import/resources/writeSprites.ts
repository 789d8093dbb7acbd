import path from 'node:path';

import {
  mdiBinoculars,
  mdiBookOpenVariant,
  mdiCircleMedium,
  mdiHiking,
  mdiHome,
  mdiHomeGroup,
  mdiHomeRoof,
  mdiLadder,
  mdiTent,
  mdiTriangle,
  mdiWater,
  mdiWaves,
} from '@mdi/js';
import sharp from 'sharp';

import {
  FOREST_PATTERN_NAME,
  getPinIconName,
  PIN_ICON_SIZE,
  SPRITE_PATH,
  type PinKind,
} from '@core/map/style/resources';
import { colors, mapColors } from '@core/tokens';

import { writeNewFile } from '../outputFiles';

interface SpriteImage {
  name: string;
  size: number;
  svgElements: string;
}

const MDI_VIEW_BOX_SIZE = 24;
const RING_WIDTH = 2.5;
const SPRITE_GAP = 2;

/** The map sign for a pass, two arcs back to back, which the icon set lacks. */
const SADDLE_PATH =
  'M3.5 5.5Q11 12 3.5 18.5l2 2.3Q15.5 12 5.5 3.2zM20.5 5.5Q13 12 20.5 18.5l-2 2.3Q8.5 12 18.5 3.2z';

/** `size` and `offsetY` are in points, and make glyphs of different shapes look equally large. */
const PIN_GLYPHS: Record<
  PinKind,
  { path: string; size?: number; offsetY?: number; color?: string }
> = {
  hut: { path: mdiHome, size: 24, offsetY: -0.5 },
  peak: { path: mdiTriangle, size: 20, offsetY: -2 },
  pass: { path: SADDLE_PATH },
  via_ferrata: { path: mdiLadder, color: mapColors.viaFerrata },
  settlement: { path: mdiHomeGroup },
  lake: { path: mdiWaves },
  trail: { path: mdiHiking },
  other: { path: mdiCircleMedium },
  poi: { path: mdiBookOpenVariant, size: 20 },
  shelter: { path: mdiHomeRoof, size: 26, offsetY: -1 },
  water: { path: mdiWater, size: 24, color: mapColors.shore },
  campsite: { path: mdiTent, offsetY: -2 },
  viewpoint: { path: mdiBinoculars, size: 20 },
};

function drawPin(kind: PinKind): SpriteImage {
  const { path: glyphPath, size = 22, offsetY = 0, color = colors.text } = PIN_GLYPHS[kind];
  const center = PIN_ICON_SIZE / 2;
  const inset = center - size / 2;
  return {
    name: getPinIconName(kind),
    size: PIN_ICON_SIZE,
    svgElements: `
      <circle cx="${center}" cy="${center}" r="${center - RING_WIDTH / 2}"
        fill="${colors.background}" stroke="${color}" stroke-width="${RING_WIDTH}"/>
      <path d="${glyphPath}" fill="${color}"
        transform="translate(${inset} ${inset + offsetY}) scale(${size / MDI_VIEW_BOX_SIZE})"/>`,
  };
}

const FOREST_PATTERN: SpriteImage = {
  name: FOREST_PATTERN_NAME,
  size: 8,
  svgElements: `<path d="M1 1h1v1h-1zM5 1h1v1h-1zM3 5h1v1h-1zM7 5h1v1h-1z" fill="${mapColors.forestStipple}"/>`,
};

/** Writes the sprite sheet and its index at both pixel ratios that MapLibre requests. */
export async function writeSprites(releaseDirectory: string): Promise<void> {
  const images = [...(Object.keys(PIN_GLYPHS) as PinKind[]).map(drawPin), FOREST_PATTERN];
  const cellWidth = PIN_ICON_SIZE + SPRITE_GAP;
  const groups = images.map(
    (image, index) => `<g transform="translate(${index * cellWidth})">${image.svgElements}</g>`,
  );
  const width = images.length * cellWidth;

  for (const pixelRatio of [1, 2]) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${PIN_ICON_SIZE}"
      width="${width * pixelRatio}" height="${PIN_ICON_SIZE * pixelRatio}">${groups.join('')}</svg>`;
    const entries = images.map(({ name, size }, index) => [
      name,
      {
        x: index * cellWidth * pixelRatio,
        y: 0,
        width: size * pixelRatio,
        height: size * pixelRatio,
        pixelRatio,
      },
    ]);
    const basePath = path.join(releaseDirectory, SPRITE_PATH) + (pixelRatio === 1 ? '' : '@2x');
    await writeNewFile(`${basePath}.png`, await sharp(Buffer.from(svg)).png().toBuffer());
    await writeNewFile(
      `${basePath}.json`,
      Buffer.from(JSON.stringify(Object.fromEntries(entries))),
    );
  }
}
