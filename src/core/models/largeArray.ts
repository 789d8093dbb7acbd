import { z } from 'zod';

/** Returns `false` for `NaN`. */
export function isNumberWithin(value: unknown, limit: number): boolean {
  return typeof value === 'number' && value >= -limit && value <= limit;
}

/** Validates in place: `z.array` copies every element, which takes seconds at 100,000 points. */
export function defineLargeArray<Item>(isItem: (value: unknown) => boolean): z.ZodType<Item[]> {
  return z.custom<Item[]>((value) => Array.isArray(value) && value.every(isItem));
}
