import { draftSchema, type Draft } from '@core/planner/draft';
import { planResultSchema, type PlanResult } from '@core/planner/planResult';
import type { FileStorage, KeyValueStorage } from '@services/storage';

import { createStoredFile } from './storedFile';
import { createStoredValue, type StoredValue } from './storedValue';
import { defineVersionedFormat } from './versionedJson';

export const DRAFT_KEY = 'planner-draft';
export const RESULT_PATH = 'planner/result.json';

export interface PlannerRepository {
  draft: StoredValue<Draft>;
  /** Holds geometry, so it is in a file and is not read at start-up. */
  result: StoredValue<PlanResult>;
}

export function createPlannerRepository(
  storage: KeyValueStorage,
  files: FileStorage,
): PlannerRepository {
  return {
    draft: createStoredValue(storage, DRAFT_KEY, defineVersionedFormat(1, draftSchema)),
    result: createStoredFile(files, RESULT_PATH, defineVersionedFormat(1, planResultSchema)),
  };
}
