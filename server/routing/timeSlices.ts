import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;
const INDICES_PER_CLOCK_READ = 64;

/** Calls `visit` for each index below `count`, and lets the server handle requests meanwhile. */
export async function forEachIndex(count: number, visit: (index: number) => void): Promise<void> {
  let sliceStartMs = performance.now();
  for (let index = 0; index < count; index++) {
    visit(index);
    if (
      index % INDICES_PER_CLOCK_READ === 0 &&
      performance.now() - sliceStartMs > SLICE_DURATION_MS
    ) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
}
