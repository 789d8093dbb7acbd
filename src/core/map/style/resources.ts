import type { PlaceKind } from '../../models/place';

/** The only font stack that the server has. Offline packs include it; use no other in a layer. */
export const MAP_FONT_STACK = 'duskline-bold';

/** Path of the sprite sheet on the server, without the pixel ratio and extension. */
export const SPRITE_PATH = 'sprites/map';

/** Width of a pin icon in points: a white glyph in a ringed black disc. */
export const PIN_ICON_SIZE = 36;

export type PinKind = PlaceKind | 'poi' | 'shelter' | 'water' | 'campsite' | 'viewpoint';

export const FOREST_PATTERN_NAME = 'forest';

export const PIN_ICON_PREFIX = 'pin-';

/** The `icon-image` name of a pin in the sprite sheet. */
export function getPinIconName(kind: PinKind): string {
  return `${PIN_ICON_PREFIX}${kind}`;
}
