import type { Units } from '../models/settings';
import {
  formatDistance,
  formatLength,
  formatSpeed,
  joinQuantity,
  type Quantity,
} from './quantities';
import { formatClockParts, formatClockTime } from './time';

/** The formatting functions bound to a unit system and a clock format. */
export interface Formatters {
  units: Units;
  formatDistance(distanceM: number): Quantity;
  formatDistanceText(distanceM: number): string;
  formatLength(lengthM: number): Quantity;
  formatLengthText(lengthM: number): string;
  formatSpeed(speedKmh: number): Quantity;
  formatClockParts(timeMs: number): Quantity;
  formatClockTime(timeMs: number): string;
}

export function createFormatters(units: Units, is24Hour: boolean): Formatters {
  return {
    units,
    formatDistance: (distanceM) => formatDistance(distanceM, units),
    formatDistanceText: (distanceM) => joinQuantity(formatDistance(distanceM, units)),
    formatLength: (lengthM) => formatLength(lengthM, units),
    formatLengthText: (lengthM) => joinQuantity(formatLength(lengthM, units)),
    formatSpeed: (speedKmh) => formatSpeed(speedKmh, units),
    formatClockParts: (timeMs) => formatClockParts(timeMs, is24Hour),
    formatClockTime: (timeMs) => formatClockTime(timeMs, is24Hour),
  };
}
