import { setImmediate } from 'node:timers/promises';

import { pairs, sum } from 'd3-array';
import pLimit from 'p-limit';

import type { RouteReply, RouteRequest } from '@core/api/schemas';
import { computeDistanceM } from '@core/geo/distance';

import { RequestError } from '../requestError';
import type { RoutingGraph } from './graph';
import { PathSearch, type Path, type PathQuery } from './pathSearch';
import { chooseReturnPath } from './returnPath';
import { snapWaypoints } from './snapWaypoints';
import type { Span } from './span';
import { summarizeRoute } from './summarizeRoute';

// Straight-line limits. They bound the time of one search and the size of the reply.
const MAX_LEG_DISTANCE_KM = 100;
const MAX_ROUTE_DISTANCE_KM = 500;
/** Each concurrent search holds 13 bytes per vertex. */
const MAX_CONCURRENT_SEARCHES = 4;

function checkDistanceLimits({ waypoints, roundTrip }: RouteRequest): void {
  const stops = roundTrip ? [...waypoints, ...waypoints.slice(0, 1)] : waypoints;
  const legsKm = pairs(stops, (from, to) => computeDistanceM(from, to) / 1000);
  const legIndex = legsKm.findIndex((legKm) => legKm > MAX_LEG_DISTANCE_KM);
  if (legIndex !== -1) {
    const endNumber = ((legIndex + 1) % waypoints.length) + 1;
    throw new RequestError(
      422,
      `Waypoints ${legIndex + 1} and ${endNumber} are more than ${MAX_LEG_DISTANCE_KM} km apart. Add a waypoint between them.`,
    );
  }
  if (sum(legsKm) > MAX_ROUTE_DISTANCE_KM) {
    throw new RequestError(
      422,
      `This route is longer than ${MAX_ROUTE_DISTANCE_KM} km. Plan it in several stages.`,
    );
  }
}

/** Plans routes on one graph. Requests interleave, leg by leg and within long searches. */
export class Router {
  private readonly idleSearches: PathSearch[] = [];
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_SEARCHES);

  constructor(private readonly graph: RoutingGraph) {}

  /** Rejects with a `RequestError` when there is no route. */
  async planRoute(request: RouteRequest, signal?: AbortSignal): Promise<RouteReply> {
    const paths = await this.findLegPaths(request, signal);
    const spans = paths.flatMap((path) => path.spans);
    const reply = summarizeRoute(this.graph, spans);
    if (reply === null) {
      throw new RequestError(422, 'The waypoints are all on the same spot. Move them apart.');
    }
    return reply;
  }

  /** Resolves to one path for each leg, the return of a round trip included. */
  async findLegPaths(request: RouteRequest, signal?: AbortSignal): Promise<Path[]> {
    const { graph } = this;
    const { locations, permittedViaFerratas } = snapWaypoints(graph, request.waypoints);
    checkDistanceLimits(request);
    const isExcluded = ({ edge }: Span): boolean =>
      graph.edgeProfiles[edge]!.wayClass === 'via_ferrata' &&
      !permittedViaFerratas.has(graph.edgeComponents[edge]!);

    const paths: Path[] = [];
    const legCount = request.roundTrip ? locations.length : locations.length - 1;
    for (let startIndex = 0; startIndex < legCount; startIndex++) {
      const endIndex = (startIndex + 1) % locations.length;
      const findLegPath = (getPenalty: PathQuery['getPenalty']): Promise<Path | null> =>
        this.findPath({
          start: locations[startIndex]!,
          end: locations[endIndex]!,
          getPenalty: (span) => (isExcluded(span) ? Infinity : getPenalty(span)),
          signal,
        });

      const path = await findLegPath(() => 1);
      if (path === null) {
        throw new RequestError(
          422,
          `Only one-way trails link waypoint ${startIndex + 1} to waypoint ${endIndex + 1}, and they run the other way. Move or reorder the waypoints.`,
        );
      }
      const outbound = paths.flatMap(({ spans }) => spans);
      paths.push(
        endIndex === 0 ? await chooseReturnPath(graph, outbound, path, findLegPath) : path,
      );
    }
    return paths;
  }

  private findPath(query: PathQuery): Promise<Path | null> {
    return this.limitConcurrency(async () => {
      await setImmediate(undefined, { signal: query.signal });
      const search = this.idleSearches.pop() ?? new PathSearch(this.graph);
      try {
        return await search.findPath(query);
      } finally {
        this.idleSearches.push(search);
      }
    });
  }
}
