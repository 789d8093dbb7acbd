import type { RouteShape } from '@core/models/route';
import type { TrackPoint } from '@core/models/session';
import type { LocalNotification } from '@services/notifications';
import type { Stores } from '@state/createStores';
import type { SessionState } from '@state/session/sessionState';

import { createTestServices, TEST_START_MS, type TestServices } from '../fakes/createTestServices';
import { FixSequence, type FixOptions } from './FixSequence';
import { flushPromises, launchStores } from './launchStores';
import { createRoute } from './syntheticRoutes';

export interface PhoneOptions extends Partial<FixOptions> {
  startMs?: number;
  /** The followed route. It defaults to the walked path; `null` records without one. */
  route?: RouteShape | null;
  /** Number of fixes in each call of the background task. */
  batchSize?: number;
}

/** The real stores on fake services, with no screen, fed by the background task. */
export class SimulatedPhone {
  private constructor(
    readonly services: TestServices,
    public stores: Stores,
    readonly hiker: FixSequence,
    private readonly batchSize: number,
  ) {}

  /** Saves the route, presses Start, and delivers a first fix at the start of `path`. */
  static async startHike(path: RouteShape, options: PhoneOptions = {}): Promise<SimulatedPhone> {
    const { startMs = TEST_START_MS, route: shape = path, batchSize = 2 } = options;
    const services = createTestServices(startMs);
    const hiker = new FixSequence(path, startMs, options);
    const phone = new SimulatedPhone(services, await launchStores(services), hiker, batchSize);
    const route = shape && createRoute(shape);
    if (route) await phone.stores.routes.getState().addRoute(route);
    await phone.state.startSession(route);
    await phone.deliverFixes([hiker.createFix()]);
    return phone;
  }

  get state(): SessionState {
    return this.stores.session.getState();
  }

  /** Advances the clock with each batch. */
  async deliverFixes(fixes: TrackPoint[]): Promise<void> {
    for (let index = 0; index < fixes.length; index += this.batchSize) {
      const batch = fixes.slice(index, index + this.batchSize);
      this.services.clock.setNowMs(Math.max(...batch.map(({ t }) => t)));
      await this.state.applyFixes(batch);
    }
  }

  walkTo(alongM: number, speedKmh?: number): Promise<void> {
    return this.deliverFixes(this.hiker.walkTo(alongM, speedKmh));
  }

  stand(durationS: number): Promise<void> {
    return this.deliverFixes(this.hiker.stand(durationS));
  }

  /** Lets time pass while the app gets no fixes and runs no code. */
  wait(durationS: number): void {
    this.hiker.nowMs += durationS * 1000;
    this.services.clock.setNowMs(this.hiker.nowMs);
  }

  /** Ends the process without warning, and launches a new one. */
  async restart(): Promise<void> {
    await flushPromises();
    this.stores = await launchStores(this.services);
  }

  getNotificationTitles(id: LocalNotification['id']): string[] {
    const notifications = this.services.outputs.getAll('notification');
    return notifications
      .filter((notification) => notification.id === id)
      .map(({ title }) => title.replaceAll('\u00A0', ' '));
  }
}
