import type { Place } from '@core/models/place';
import type { RouteShape } from '@core/models/route';
import type { TrackPoint } from '@core/models/session';
import { DEFAULT_SETTINGS } from '@core/models/settings';
import { getRouteProfile } from '@core/route/profile';
import { applyLocationFix } from '@core/session/applyLocationFix';
import { createSession, type Session } from '@core/session/session';
import {
  computeNavigationStatus,
  type NavigationStatus,
  type RouteStatus,
} from '@core/session/status';

import { FixSequence, type FixOptions } from './FixSequence';

export interface SimulationOptions extends Partial<FixOptions> {
  startMs?: number;
  /** Where on the path the first fix is. */
  startAlongM?: number;
  /** The followed route. It defaults to the walked path; `null` records without one. */
  route?: RouteShape | null;
  huts?: Place[];
}

/** A session in core alone, with a hiker on `path` whose first fix is already applied. */
export class SimulatedSession {
  session: Session;
  readonly hiker: FixSequence;
  readonly huts: Place[];

  constructor(path: RouteShape, options: SimulationOptions = {}) {
    const { startMs = Date.parse('2027-09-12T08:00:00Z'), route = path } = options;
    this.session = createSession(
      'session-1',
      startMs,
      route && { ...route, id: 'route-1', name: 'Marmot Trail' },
    );
    this.huts = options.huts ?? [];
    this.hiker = new FixSequence(path, startMs, options);
    this.hiker.alongM = options.startAlongM ?? 0;
    this.applyFixes([this.hiker.createFix()]);
  }

  applyFixes(fixes: TrackPoint[]): this {
    this.session = fixes.reduce(applyLocationFix, this.session);
    return this;
  }

  /** Applies a change such as `turnBack`. */
  update(change: (session: Session) => Session): this {
    this.session = change(this.session);
    return this;
  }

  walk(speedKmh: number, durationS: number): this {
    return this.applyFixes(this.hiker.walk(speedKmh, durationS));
  }

  walkTo(alongM: number, speedKmh?: number): this {
    return this.applyFixes(this.hiker.walkTo(alongM, speedKmh));
  }

  /** Walks the whole of another path, as for a detour. */
  walkPath(path: RouteShape, speedKmh?: number): this {
    this.hiker.setPath(path);
    return this.walkTo(getRouteProfile(path).lengthM, speedKmh);
  }

  stand(durationS: number): this {
    return this.applyFixes(this.hiker.stand(durationS));
  }

  /** Lets time pass with no fixes. */
  wait(durationS: number): this {
    this.hiker.nowMs += durationS * 1000;
    return this;
  }

  getStatus(): NavigationStatus {
    const context = { nowMs: this.hiker.nowMs, huts: this.huts, wasWarningActive: false };
    return computeNavigationStatus(this.session, { ...context, settings: DEFAULT_SETTINGS });
  }

  getRouteStatus(): RouteStatus {
    const { route } = this.getStatus();
    if (!route) throw new Error('session.followedRoute is null');
    return route;
  }
}
