import type { SnowType } from '../models/session';
import { computeEstimateS, computeHorizontalKm, type Terrain } from './estimate';

export const SNOW_FACTORS: Record<SnowType, number> = {
  none: 1,
  packed: 1.25,
  fresh: 1.5,
  deep: 2,
};

const ASCENT_M_PER_EFFORT_KM = 100;
const DESCENT_M_PER_EFFORT_KM = 200;

/** Over a whole hike, climbing slows people less than the live formula assumes. */
const WHOLE_HIKE_ASCENT_M_PER_EFFORT_KM = 125;

/** The constants that are fitted to recorded hikes. bench/corpus/hikes.ts cross-validates them. */
export interface BreakConstants {
  /** The estimate weighs as much as this much measured moving time. */
  estimateWeightS: number;
  breakFactor: number;
}

const BREAK_CONSTANTS: BreakConstants = { estimateWeightS: 30 * 60, breakFactor: 1.15 };

/** The terrain covered in `movingS` seconds of moving time. */
export interface Effort {
  movingS: number;
  distanceM: number;
  ascentM: number;
  descentM: number;
}

export const NO_EFFORT: Effort = { movingS: 0, distanceM: 0, ascentM: 0, descentM: 0 };

/** Everything that turns terrain into time. */
export interface PaceModel {
  baseSpeedKmh: number;
  snowType: SnowType;
  /** Seconds per effort km over the pace window; `null` until live pace replaces the estimate. */
  livePaceS: number | null;
  wholeHike: Effort;
}

export function createEstimateModel(baseSpeedKmh: number): PaceModel {
  return { baseSpeedKmh, snowType: 'none', livePaceS: null, wholeHike: NO_EFFORT };
}

export function computeEffortKm(terrain: Terrain, ascentMPerKm = ASCENT_M_PER_EFFORT_KM): number {
  return (
    computeHorizontalKm(terrain) +
    (terrain.ascentM ?? 0) / ascentMPerKm +
    (terrain.descentM ?? 0) / DESCENT_M_PER_EFFORT_KM
  );
}

/** The time behind every ETA: live pace if there is one, otherwise the estimate, times snow. */
export function computeMovingTimeS(terrain: Terrain, model: PaceModel): number {
  const durationS =
    model.livePaceS === null
      ? computeEstimateS(terrain, model.baseSpeedKmh)
      : computeEffortKm(terrain) * model.livePaceS;
  return durationS * SNOW_FACTORS[model.snowType];
}

/** Forecasts clock time: the whole hike's pace, shrunk towards the estimate, plus typical breaks. */
export function computeTimeWithBreaksS(
  terrain: Terrain,
  model: PaceModel,
  { estimateWeightS, breakFactor } = BREAK_CONSTANTS,
): number {
  const effortKm = computeEffortKm(terrain, WHOLE_HIKE_ASCENT_M_PER_EFFORT_KM);
  if (effortKm === 0) return 0;
  const estimatePaceS = computeEstimateS(terrain, model.baseSpeedKmh) / effortKm;
  const walkedKm = computeEffortKm(model.wholeHike, WHOLE_HIKE_ASCENT_M_PER_EFFORT_KM);
  const paceS =
    (model.wholeHike.movingS + estimateWeightS) / (walkedKm + estimateWeightS / estimatePaceS);
  const forecastS = effortKm * paceS * breakFactor * SNOW_FACTORS[model.snowType];
  return Math.max(forecastS, computeMovingTimeS(terrain, model));
}
