import { METERS_PER_FOOT, METERS_PER_MILE } from '../format/quantities';
import type { Units } from '../models/settings';

/** At zoom 0 the equator spans one tile of 512 points. */
const METERS_PER_POINT_AT_ZOOM_0 = 40_075_016.686 / 512;

export function computeMetersPerPoint(lat: number, zoom: number): number {
  return (METERS_PER_POINT_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}

/** Returns the longest round distance that fits in `maxWidth` points, and its width. */
export function chooseScale(
  metersPerPoint: number,
  maxWidth: number,
  units: Units,
): { label: string; width: number } {
  const maxDistanceM = metersPerPoint * maxWidth;
  const [unit, unitM] = chooseUnit(maxDistanceM, units);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM / unitM));
  const digit = [5, 3, 2].find((candidate) => candidate * magnitude * unitM <= maxDistanceM) ?? 1;
  const count = Number((digit * magnitude).toPrecision(1));
  return { label: `${count}\u00A0${unit}`, width: (count * unitM) / metersPerPoint };
}

function chooseUnit(distanceM: number, units: Units): [unit: string, unitM: number] {
  if (units === 'metric') return distanceM >= 1000 ? ['km', 1000] : ['m', 1];
  return distanceM >= METERS_PER_MILE ? ['mi', METERS_PER_MILE] : ['ft', METERS_PER_FOOT];
}
