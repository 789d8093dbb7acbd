import { getEmptyReply, getSuccessReply, type StandInReply, type StandInRequest } from './replies';

export const STAND_IN_MODES = [
  'success',
  'empty',
  'slow',
  'refusing',
  'failing',
  'malformed',
] as const;
export type StandInMode = (typeof STAND_IN_MODES)[number];

export const REFUSAL_MESSAGE = 'The server cannot handle this request.';

/** Longer than the timeout of `RemoteApi`. */
const DEFAULT_SLOW_DELAY_MS = 15_000;

export interface StandInBackend {
  mode: StandInMode;
  /** Delay of each reply in the mode `slow`. */
  slowDelayMs: number;
  /** Every request received, oldest first. */
  requests: StandInRequest[];
  /** The transport applies `delayMs`. */
  handleRequest(request: StandInRequest): StandInReply & { delayMs: number };
}

function getReply(mode: StandInMode, request: StandInRequest): StandInReply {
  switch (mode) {
    case 'success':
    case 'slow':
      return getSuccessReply(request);
    case 'empty':
      return getEmptyReply(request);
    case 'refusing':
      return { status: 422, body: { message: REFUSAL_MESSAGE } };
    case 'failing':
      return { status: 503, body: { message: 'The server is not available.' } };
    case 'malformed':
      return { status: 200, body: '<html>Sign in to the Wi-Fi</html>' };
  }
}

/** Answers the backend's API from canned JSON, independent of the transport. */
export function createStandInBackend(): StandInBackend {
  const backend: StandInBackend = {
    mode: 'success',
    slowDelayMs: DEFAULT_SLOW_DELAY_MS,
    requests: [],
    handleRequest(request) {
      backend.requests.push(request);
      const delayMs = backend.mode === 'slow' ? backend.slowDelayMs : 0;
      return { ...getReply(backend.mode, request), delayMs };
    },
  };
  return backend;
}
