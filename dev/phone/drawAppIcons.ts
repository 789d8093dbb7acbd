// Draws the app icons and the splash image. Run it with `npm run icons`.

import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { colors } from '@core/tokens';

/** The emblem's coordinates run from 0 to 100. */
const RIDGE_POINTS = '4,74 33,28 60,68 73,59 96,74';
const RIDGE_WIDTH = 6;
const SUN = { x: 63, y: 46, radius: 23 };
/** The clear space between the ridge line and the sun, which keeps them apart in one colour. */
const GAP_WIDTH = 3;

interface IconSpecification {
  path: string;
  sizePx: number;
  /** The emblem's share of the image's width. */
  scale: number;
  isMonochrome?: boolean;
  hasBackground?: boolean;
}

const NOTIFICATION_ICON = { sizePx: 96, scale: 0.96, isMonochrome: true };

const ICONS: IconSpecification[] = [
  { path: 'assets/app/icon.png', sizePx: 1024, scale: 0.8, hasBackground: true },
  // Android's launchers can crop an adaptive icon to a circle of 61% of its width.
  { path: 'assets/app/adaptive-icon.png', sizePx: 1024, scale: 0.53 },
  { path: 'assets/app/monochrome-icon.png', sizePx: 1024, scale: 0.53, isMonochrome: true },
  // Android crops the splash image to a circle.
  { path: 'assets/app/splash-icon.png', sizePx: 1024, scale: 0.8 },
  { path: 'assets/app/notification-icon.png', ...NOTIFICATION_ICON },
  {
    path: 'modules/lock-screen/android/src/main/res/drawable-xxxhdpi/lock_screen_icon.png',
    ...NOTIFICATION_ICON,
  },
];

function buildSvg({ sizePx, scale, isMonochrome }: IconSpecification): string {
  const viewSize = 100 / scale;
  const origin = 50 - viewSize / 2;
  const roundStroke = 'stroke-linejoin="round" stroke-linecap="round"';
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <mask id="sky" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
        <rect width="100" height="100" fill="white" />
        <polygon points="${RIDGE_POINTS} 100,100 0,100" fill="black" stroke="black"
          stroke-width="${RIDGE_WIDTH + 2 * GAP_WIDTH}" ${roundStroke} />
      </mask>
      <circle cx="${SUN.x}" cy="${SUN.y}" r="${SUN.radius}" mask="url(#sky)"
        fill="${isMonochrome ? colors.text : colors.accent}" />
      <polyline points="${RIDGE_POINTS}" fill="none" stroke="${colors.text}"
        stroke-width="${RIDGE_WIDTH}" ${roundStroke} />
    </svg>`;
}

async function drawIcons(): Promise<void> {
  for (const icon of ICONS) {
    await mkdir(dirname(icon.path), { recursive: true });
    await sharp(Buffer.from(buildSvg(icon)))
      // The App Store rejects an icon that has an alpha channel.
      .flatten(icon.hasBackground ? { background: colors.background } : false)
      .png({ compressionLevel: 9 })
      .toFile(icon.path);
  }
}

void drawIcons();
