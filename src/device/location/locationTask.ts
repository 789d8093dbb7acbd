import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { TrackPoint } from '@core/models/session';

import { toTrackPoint } from './toTrackPoint';

/** The system stores this name, so a change orphans the task of a hike in progress. */
export const LOCATION_TASK_NAME = 'duskline-location';

/**
 * Call it while the entry file is evaluated: a headless launch renders nothing, and the task
 * manager unregisters a task that is not defined. The task ends when `applyFixes` settles.
 */
export function defineLocationTask(applyFixes: (fixes: TrackPoint[]) => Promise<void>): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    // A location error, such as a lost signal, arrives without locations.
    const locations = data?.locations ?? [];
    const fixes = locations.flatMap((location) => toTrackPoint(location, 'task') ?? []);
    if (fixes.length > 0) await applyFixes(fixes);
  });
}
