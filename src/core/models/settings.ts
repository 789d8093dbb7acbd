import { z } from 'zod';

export const BASE_SPEED_RANGE_KMH = { min: 2, max: 7 } as const;
export const SUNSET_MARGIN_RANGE_MIN = { min: 0, max: 180 } as const;

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  baseSpeedKmh: z.number().min(BASE_SPEED_RANGE_KMH.min).max(BASE_SPEED_RANGE_KMH.max),
  sunsetMarginMin: z.int().min(SUNSET_MARGIN_RANGE_MIN.min).max(SUNSET_MARGIN_RANGE_MIN.max),
  lockScreen: z.boolean(),
  showPoi: z.boolean(),
  offRouteAlert: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  baseSpeedKmh: 4,
  sunsetMarginMin: 60,
  lockScreen: true,
  showPoi: true,
  offRouteAlert: true,
};
