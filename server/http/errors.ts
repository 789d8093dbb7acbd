import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { MAX_SEARCH_QUERY_LENGTH, WAYPOINT_COUNT_RANGE } from '@core/api/schemas';

import { RequestError } from '../requestError';
import { MAX_IMAGERY_RADIUS_M } from './querySchemas';

const WAYPOINT_COUNT_MESSAGE = `A route needs ${WAYPOINT_COUNT_RANGE.min} to ${WAYPOINT_COUNT_RANGE.max} waypoints.`;
const POSITION_MESSAGE =
  'That position is not valid. It needs a latitude from -90 to 90 and a longitude from -180 to 180.';
const UNREADABLE_MESSAGE = 'The request could not be read. Update the app and try again.';

const MESSAGES_BY_FIELD: Partial<Record<string, string>> = {
  waypoints: WAYPOINT_COUNT_MESSAGE,
  roundTrip: 'Choose whether the route is a round trip.',
  q: `Enter a place name of ${MAX_SEARCH_QUERY_LENGTH} characters or fewer.`,
  lat: POSITION_MESSAGE,
  lon: POSITION_MESSAGE,
  radius: `The radius must be between 1 and ${MAX_IMAGERY_RADIUS_M} m.`,
  bbox: 'That map area is not valid. It needs west, south, east and north, in that order.',
};

const MESSAGES_BY_STATUS: Partial<Record<number, string>> = {
  404: 'There is nothing at this address.',
  413: `The request is too large. ${WAYPOINT_COUNT_MESSAGE}`,
  429: 'Too many requests. Wait a minute and try again.',
  500: 'Something went wrong on our side. Try again later.',
  503: 'The service is not available right now. Try again in a moment.',
};

/** Socket errors, and the SQLSTATE classes for connections, resources and operator intervention. */
const DATABASE_OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|EAI_AGAIN|08|53|57)/;
/** pg's own connection errors have no code. */
const DATABASE_OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Query read timeout)/;

function getStatusCode(error: FastifyError): number {
  if (error.statusCode !== undefined) return error.statusCode;
  const isOutage =
    DATABASE_OUTAGE_CODE.test(error.code ?? '') || DATABASE_OUTAGE_MESSAGE.test(error.message);
  return isOutage ? 503 : 500;
}

/** `instancePath` is a JSON pointer, such as `/waypoints/2/lat`. */
function describeInvalidField(instancePath: string): string | undefined {
  const [, field = '', index] = instancePath.split('/');
  if (field === 'waypoints' && index !== undefined) {
    return `Waypoint ${Number(index) + 1} has no valid position. Remove it and add it again.`;
  }
  return MESSAGES_BY_FIELD[field];
}

function getMessage(error: FastifyError, statusCode: number): string {
  if (error instanceof RequestError) return error.message;
  const instancePath = error.validation?.[0]?.instancePath;
  const message =
    instancePath === undefined
      ? MESSAGES_BY_STATUS[statusCode]
      : describeInvalidField(instancePath);
  return message ?? UNREADABLE_MESSAGE;
}

function sendMessage(reply: FastifyReply, statusCode: number, message: string | undefined): void {
  reply.code(statusCode).header('cache-control', 'no-store').send({ message });
}

/** Replies with `errorReplySchema`. Only a `RequestError` has its own message sent. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const statusCode = getStatusCode(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  sendMessage(reply, statusCode, getMessage(error, statusCode));
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendMessage(reply, 404, MESSAGES_BY_STATUS[404]);
}
