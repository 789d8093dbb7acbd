export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_POINT_COUNT = 100_000;

const MESSAGES = {
  unreadable: 'This file is not a readable GPX.',
  truncated: 'This file is not a readable GPX. It is cut off before its end.',
  invalidValue: 'This file is not a readable GPX.',
  empty: 'This file is empty.',
  noPoints: 'This GPX file has no track, route or waypoints.',
  tooLarge: 'This file is larger than 20 MB.',
  tooManyPoints: 'This file has more than 100,000 points.',
} as const;

export type GpxErrorCode = keyof typeof MESSAGES;

/** A file that cannot be imported. `message` is written for the hiker. */
export class GpxError extends Error {
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, detail?: string) {
    super(detail === undefined ? MESSAGES[code] : `${MESSAGES[code]} ${detail}`);
    this.code = code;
  }
}
