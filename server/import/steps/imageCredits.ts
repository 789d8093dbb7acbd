import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import exifr from 'exifr';
import { z } from 'zod';

import { readInputFile } from '../inputFile';

const creditsFileSchema = z.record(
  z.string(),
  z.object({ author: z.string().min(1), license: z.string().min(1) }),
);

const optionalTextSchema = z.string().trim().min(1).optional().catch(undefined);
const embeddedCreditSchema = z
  .object({ Artist: optionalTextSchema, Copyright: optionalTextSchema })
  .catch({});

/** Resolves to the credit line of an image, or to `null` when no source names its author. */
export type CreditLookup = (fileName: string, image: Buffer) => Promise<string | null>;

async function readOptionalFile<Result>(
  filePath: string,
  parse: (text: string) => Result,
): Promise<Result | null> {
  if (!existsSync(filePath)) return null;
  return readInputFile(filePath, async () => parse(await readFile(filePath, 'utf8')));
}

function parseCreditsFile(text: string): z.infer<typeof creditsFileSchema> {
  const result = creditsFileSchema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function parseLicenseFile(text: string): { author?: string; license?: string } {
  return {
    author: /^Author:[ \t]*(\S.*)$/im.exec(text)?.[1]?.trim(),
    license: /^Licen[sc]e:[ \t]*(\S.*)$/im.exec(text)?.[1]?.trim(),
  };
}

/** Takes a credit from `credits.json`, or else from the image's EXIF data and `LICENSE.txt`. */
export async function readImageCredits(directory: string): Promise<CreditLookup> {
  const credits = await readOptionalFile(path.join(directory, 'credits.json'), parseCreditsFile);
  const defaults = await readOptionalFile(path.join(directory, 'LICENSE.txt'), parseLicenseFile);

  return async (fileName, image) => {
    const listed = credits?.[fileName];
    if (listed) return `${listed.author}, ${listed.license}`;

    // exifr rejects formats without EXIF support, such as SVG.
    const exif = await exifr.parse(image, ['Artist', 'Copyright']).catch(() => undefined);
    const { Artist, Copyright } = embeddedCreditSchema.parse(exif);
    const author = Artist ?? defaults?.author ?? Copyright;
    if (author === undefined) return null;
    const license = defaults?.license ?? (Copyright === author ? undefined : Copyright);
    return license === undefined ? author : `${author}, ${license}`;
  };
}
