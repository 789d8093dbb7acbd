import type { PackStatus } from '@core/offline/area';

export const EMPTY_PACK_STATUS: PackStatus = {
  isComplete: false,
  hasSkippedResources: false,
  progress: 0,
  bytes: 0,
  tileBytes: 0,
};
