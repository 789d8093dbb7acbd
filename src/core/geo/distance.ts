import CheapRuler from 'cheap-ruler';

import type { GeometryPoint, LatLon } from '../models/geo';

/** Returns a ruler in metres, accurate to 0.1% within a few hundred kilometres of `lat`. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function computeDistanceM(from: LatLon, to: LatLon): number {
  return createRuler((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns degrees clockwise from north, from 0 to 360. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const ruler = createRuler((from.lat + to.lat) / 2);
  return (ruler.bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function computeDestination(from: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const [lon, lat] = createRuler(from.lat).destination([from.lon, from.lat], distanceM, bearingDeg);
  return { lat, lon };
}

export function toLatLon([lat, lon]: GeometryPoint): LatLon {
  return { lat, lon };
}
