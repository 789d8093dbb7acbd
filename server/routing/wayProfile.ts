import type { Surface } from '@core/models/route';

export type WayClass =
  'trail' | 'via_ferrata' | 'track' | 'minor_road' | 'tertiary_road' | 'main_road' | 'trunk_road';

/** The lowest grade of the SAC hiking scale that counts as alpine terrain. */
export const ALPINE_SAC_GRADE = 4;

/** What routing needs to know of an OpenStreetMap way. */
export interface WayProfile {
  wayClass: WayClass;
  surface: keyof Surface;
  /** 1 to 6, for T1 to T6. An ungraded way has 1. */
  sacGrade: number;
  /** `true` when the trail is hard to see on the ground. */
  isFaint: boolean;
  structure: 'none' | 'bridge' | 'tunnel';
  /** The permitted walking direction, relative to the order of the way's nodes. */
  direction: 'both' | 'forward' | 'backward';
}
