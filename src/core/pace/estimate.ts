import type { Section } from '../route/profile';

const ASCENT_M_PER_HOUR = 400;
const DESCENT_M_PER_HOUR = 800;

/** A section, or a route summary, which has no `gapM`. An unknown ascent counts as flat ground. */
export type Terrain = Omit<Section, 'gapM'> & { gapM?: number };

export function computeHorizontalKm({ distanceM, gapM = 0 }: Terrain): number {
  return (distanceM + gapM) / 1000;
}

/** The planned duration, before any pace is measured. */
export function computeEstimateS(terrain: Terrain, baseSpeedKmh: number): number {
  const hours =
    computeHorizontalKm(terrain) / baseSpeedKmh +
    (terrain.ascentM ?? 0) / ASCENT_M_PER_HOUR +
    (terrain.descentM ?? 0) / DESCENT_M_PER_HOUR;
  return hours * 3600;
}
