import { yieldToEventLoop } from '../yieldToEventLoop';

/** Steps run back to back for this long, which keeps the screen responsive during an import. */
const SLICE_DURATION_MS = 10;

export interface RunOptions {
  /** Called between slices with a value from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects the result before the next slice. */
  signal?: AbortSignal;
}

/** Runs a generator that yields its progress, and returns to the event loop between slices. */
export async function runSteps<Result>(
  steps: Generator<number, Result>,
  { onProgress, signal }: RunOptions = {},
): Promise<Result> {
  let sliceStartMs = performance.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    onProgress?.(step.value);
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  throw new Error('signal was aborted before the last step');
}
