/** Draws the overlay images in assets/map/. Run it with `tsx dev/drawMapImages.ts`. */
import path from 'node:path';

import { mdiBookOpenVariant, mdiFlagCheckered, mdiWeatherSunsetDown } from '@mdi/js';
import sharp from 'sharp';

import { OVERLAY_IMAGE_SCALE, type OverlayImageName } from '@core/map/overlay';
import { colors } from '@core/tokens';

const { accent, background, text } = colors;

function drawPin(iconPath: string, fill: string, ring: string, iconColor: string): string {
  return `<circle cx="20" cy="20" r="20" fill="${background}"/>
    <circle cx="20" cy="20" r="16.5" fill="${fill}" stroke="${ring}" stroke-width="3"/>
    <path transform="translate(8 8)" d="${iconPath}" fill="${iconColor}"/>`;
}

/** Square images; `size` is in points. */
const IMAGES: Record<OverlayImageName, { size: number; body: string }> = {
  // The image rotates about its center, where the position dot is.
  'heading-arrow': {
    size: 72,
    body: `<path d="M36 3 46 20H26z" fill="${text}" stroke="${background}" stroke-width="4"
      stroke-linejoin="round" paint-order="stroke"/>`,
  },
  // Along a line, an image's x axis points in the line's direction.
  'route-arrow': {
    size: 22,
    body: `<path d="M19 11 4 19l3.5-8L4 3z" fill="${accent}" stroke="${background}"
      stroke-width="3.5" stroke-linejoin="round" paint-order="stroke"/>`,
  },
  'poi-pin': { size: 40, body: drawPin(mdiBookOpenVariant, background, text, text) },
  'route-end': { size: 40, body: drawPin(mdiFlagCheckered, background, accent, accent) },
  'sunset-pin': { size: 40, body: drawPin(mdiWeatherSunsetDown, accent, accent, background) },
  // The map draws the waypoint's number on it.
  'waypoint-disc': { size: 40, body: drawPin('', background, accent, accent) },
};

async function writeImages(): Promise<void> {
  for (const [name, { size, body }] of Object.entries(IMAGES)) {
    const pixelSize = size * OVERLAY_IMAGE_SCALE;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="0 0 ${size} ${size}">${body}</svg>`;
    await sharp(Buffer.from(svg)).toFile(path.join(__dirname, '../assets/map', `${name}.png`));
  }
}

void writeImages();
