import sharp, { type OverlayOptions } from 'sharp';

const COLUMN_COUNT = 4;
const ROW_COUNT = 2;
const GAP_PX = 20;
const CAPTION_HEIGHT_PX = 32;

export interface Screenshot {
  caption: string;
  filePath: string;
}

interface Size {
  width: number;
  height: number;
}

function drawCaption(caption: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT_PX}">
      <text y="22" font-family="sans-serif" font-size="17" fill="white">${caption}</text>
    </svg>`,
  );
}

async function writeSheet(screenshots: Screenshot[], size: Size, filePath: string): Promise<void> {
  const cellWidth = size.width + GAP_PX;
  const cellHeight = size.height + CAPTION_HEIGHT_PX + GAP_PX;
  const layers: OverlayOptions[] = [];
  for (const [index, screenshot] of screenshots.entries()) {
    const left = GAP_PX + (index % COLUMN_COUNT) * cellWidth;
    const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
    const image = await sharp(screenshot.filePath).resize(size).toBuffer();
    layers.push({ input: drawCaption(screenshot.caption, size.width), left, top });
    layers.push({ input: image, left, top: top + CAPTION_HEIGHT_PX });
  }
  const width = GAP_PX + Math.min(screenshots.length, COLUMN_COUNT) * cellWidth;
  const height = Math.ceil(screenshots.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: '#3A3A3A' } })
    .composite(layers)
    .toFile(filePath);
}

/** Writes `PREFIX-1.png` and so on, with eight screenshots of `size` each. Returns their paths. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  size: Size,
  pathPrefix: string,
): Promise<string[]> {
  const sheetSize = COLUMN_COUNT * ROW_COUNT;
  const filePaths: string[] = [];
  for (let start = 0; start < screenshots.length; start += sheetSize) {
    const filePath = `${pathPrefix}-${filePaths.length + 1}.png`;
    await writeSheet(screenshots.slice(start, start + sheetSize), size, filePath);
    filePaths.push(filePath);
  }
  return filePaths;
}
