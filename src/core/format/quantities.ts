import type { Units } from '../models/settings';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

/** A number and its unit, kept apart because panels draw them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

// Formatters are created once: constructing one is slow on Hermes.
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

function formatInteger(value: number): string {
  // Adding 0 turns the -0 that rounding can produce into 0.
  return integerFormat.format(Math.round(value) + 0);
}

function formatOneDecimal(value: number): string {
  return value < 99.95 ? value.toFixed(1) : formatInteger(value);
}

/** Joins with a no-break space, so that a line never wraps between the number and its unit. */
export function joinQuantity({ value, unit }: Quantity): string {
  return `${value}\u00A0${unit}`;
}

/** Formats an elevation, an ascent or a GPS accuracy, in metres or feet. */
export function formatLength(lengthM: number, units: Units): Quantity {
  return units === 'metric'
    ? { value: formatInteger(lengthM), unit: 'm' }
    : { value: formatInteger(lengthM / METERS_PER_FOOT), unit: 'ft' };
}

/** Formats short distances to the nearest 10 m or 10 ft, and longer ones in km or miles. */
export function formatDistance(distanceM: number, units: Units): Quantity {
  const isMetric = units === 'metric';
  const smallUnitCount = Math.round((isMetric ? distanceM : distanceM / METERS_PER_FOOT) / 10) * 10;
  if (smallUnitCount < 1000) return { value: String(smallUnitCount), unit: isMetric ? 'm' : 'ft' };
  return isMetric
    ? { value: formatOneDecimal(distanceM / 1000), unit: 'km' }
    : { value: formatOneDecimal(distanceM / METERS_PER_MILE), unit: 'mi' };
}

export function formatSpeed(speedKmh: number, units: Units): Quantity {
  return units === 'metric'
    ? { value: formatOneDecimal(speedKmh), unit: 'km/h' }
    : { value: formatOneDecimal((speedKmh * 1000) / METERS_PER_MILE), unit: 'mph' };
}

/** Uses decimal units, as iOS and Android do in their storage settings. */
export function formatBytes(byteCount: number): Quantity {
  if (byteCount < 999_500) return { value: formatInteger(byteCount / 1e3), unit: 'KB' };
  if (byteCount < 9_950_000) return { value: formatOneDecimal(byteCount / 1e6), unit: 'MB' };
  if (byteCount < 999_500_000) return { value: formatInteger(byteCount / 1e6), unit: 'MB' };
  return { value: formatOneDecimal(byteCount / 1e9), unit: 'GB' };
}
