import { splitWords } from '../search/terms';

/** Returns the URL-safe name that identifies a region: `Südtirol` becomes `sudtirol`. */
export function formatRegionName(directoryName: string): string {
  return splitWords(directoryName).join('-');
}

/** Returns the name that hikers see. `north-tyrol` becomes `North Tyrol`; one with a capital is kept. */
export function formatRegionTitle(directoryName: string): string {
  // macOS stores file names decomposed.
  const title = directoryName.normalize('NFC');
  if (/\p{Lu}/u.test(title)) return title;
  return title.replace(/[-_]+/g, ' ').replace(/(?<=^| )\p{Ll}/gu, (letter) => letter.toUpperCase());
}
