const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
/** `1,250` is either 1250 or 1.25. */
const AMBIGUOUS_ELEVATION_PATTERN = /^[1-9],\d{3}$/;
const MISSING_VALUE_PATTERN = /^(?:|nan|null|none|undefined)$/i;
/** Land lies within this range. Devices write values such as -32768 or 9999 for "unknown". */
const ELEVATION_RANGE_M = { min: -500, max: 9000 };

const UTC_TIME_PATTERN = /^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const ISO_TIME_PATTERN =
  /^([1-8]\d{3}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

/** Accepts a decimal comma, which exporters write when they use the phone's locale. */
function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Returns `NaN` unless `text` is a number from `-limitDeg` to `limitDeg`. */
export function parseCoordinate(text: string, limitDeg: number): number {
  const degrees = parseDecimal(text);
  return degrees >= -limitDeg && degrees <= limitDeg ? degrees : NaN;
}

/** Returns `null` when `text` stands for an unknown elevation, and `NaN` when it is invalid. */
export function parseElevation(text: string): number | null {
  const elevationM = parseDecimal(text);
  if (Number.isNaN(elevationM)) return MISSING_VALUE_PATTERN.test(text) ? null : NaN;
  if (text[1] === ',' && AMBIGUOUS_ELEVATION_PATTERN.test(text)) return NaN;
  return elevationM >= ELEVATION_RANGE_M.min && elevationM <= ELEVATION_RANGE_M.max
    ? elevationM
    : null;
}

/** Rewrites an ISO 8601 time in the one format that `Date.parse` reads alike on every engine. */
function normalizeTime(text: string): string {
  const match = ISO_TIME_PATTERN.exec(text);
  if (match === null) return '';
  const [, date, time, seconds = ':00', fraction = '', offsetHours, offsetMinutes = '00'] = match;
  const zone = offsetHours === undefined ? 'Z' : `${offsetHours}:${offsetMinutes}`;
  return `${date}T${time}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`;
}

/** Returns epoch milliseconds, or `null` for an invalid time. GPX defines no zone as UTC. */
export function parseTime(text: string): number | null {
  const timeMs = Date.parse(UTC_TIME_PATTERN.test(text) ? text : normalizeTime(text));
  return Number.isNaN(timeMs) ? null : timeMs;
}
