import { latLonSchema, type LatLon } from '../models/geo';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;

/** Degrees, with optional minutes and seconds. */
const ANGLE = String.raw`(${NUMBER})°?(?: ?(?<![\d.])(${NUMBER})'?(?: ?(?<![\d.])(${NUMBER})"?)?)?`;

const DECIMAL_PAIR = new RegExp(`^\\(?([-+]?${NUMBER})°?(?: ?[,;] ?| )([-+]?${NUMBER})°?\\)?$`);
const SUFFIXED_PAIR = new RegExp(`^${ANGLE} ?([NSEW]) ?[,;]? ?${ANGLE} ?([NSEW])$`, 'i');
const PREFIXED_PAIR = new RegExp(`^([NSEW]) ?${ANGLE} ?[,;]? ?([NSEW]) ?${ANGLE}$`, 'i');
const DECIMAL_COMMA_PAIR = /^[^,.]*\d,\d[^,.]*(?:, )?[^,.]*\d,\d[^,.]*$/;

/** A pair inside a message or a maps link. Three decimals tell it from other numbers. */
const EMBEDDED_PAIR = /(?<![\d.-])(-?\d{1,3}\.\d{3,})(?:, ?|%2C)(-?\d{1,3}\.\d{3,})/i;

/** The pin of a Google Maps place link. The pair after its `@` is only the centre of the view. */
const GOOGLE_PIN_PAIR = new RegExp(`!3d(-?${NUMBER})!4d(-?${NUMBER})`);

type Match = (string | undefined)[];

function normalizeText(text: string): string {
  const line = text
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  return DECIMAL_COMMA_PAIR.test(line) ? line.replace(/(\d),(\d)/g, '$1.$2') : line;
}

/** Returns `NaN` for minutes or seconds that are out of range or follow a fraction. */
function parseAngle([degrees = '', minutes, seconds]: Match, hemisphere: string): number {
  const hasMisplacedFraction =
    (minutes !== undefined && degrees.includes('.')) ||
    (seconds !== undefined && minutes?.includes('.'));
  const [minuteCount, secondCount] = [Number(minutes ?? 0), Number(seconds ?? 0)];
  if (hasMisplacedFraction || minuteCount >= 60 || secondCount >= 60) return NaN;
  const angleDeg = Number(degrees) + minuteCount / 60 + secondCount / 3600;
  return /[SW]/i.test(hemisphere) ? -angleDeg : angleDeg;
}

/** Each of `angles` is the hemisphere letter, followed by degrees, minutes and seconds. */
function parseHemispherePair(angles: Match[]): Partial<LatLon> {
  const position: Partial<LatLon> = {};
  for (const [hemisphere = '', ...parts] of angles) {
    position[/[NS]/i.test(hemisphere) ? 'lat' : 'lon'] = parseAngle(parts, hemisphere);
  }
  return position;
}

function matchPosition(text: string): Partial<LatLon> | null {
  const prefixed = PREFIXED_PAIR.exec(text);
  if (prefixed) return parseHemispherePair([prefixed.slice(1, 5), prefixed.slice(5, 9)]);

  const suffixed = SUFFIXED_PAIR.exec(text);
  if (suffixed) {
    return parseHemispherePair([
      [suffixed[4], ...suffixed.slice(1, 4)],
      [suffixed[8], ...suffixed.slice(5, 8)],
    ]);
  }

  // `46,5` is one number with a decimal comma, so a pair needs a decimal point.
  const pair = text.includes('.') ? (DECIMAL_PAIR.exec(text) ?? GOOGLE_PIN_PAIR.exec(text)) : null;
  // A hemisphere letter beside an embedded pair could change its signs.
  const decimal = pair ?? (/(^|[\s\d°])[SW]\b/.test(text) ? null : EMBEDDED_PAIR.exec(text));
  return decimal && { lat: Number(decimal[1]), lon: Number(decimal[2]) };
}

/**
 * Reads decimal degrees, degrees with minutes and seconds, a shared-position message or a maps
 * link. Returns `null` for other text and for a position that is out of range.
 */
export function parseCoordinates(text: string): LatLon | null {
  return latLonSchema.safeParse(matchPosition(normalizeText(text))).data ?? null;
}
