import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@services/system';

/** A clock that changes only when it is set or advanced. */
export class StandInClock implements Clock {
  readonly state: StoreApi<{ nowMs: number }>;

  constructor(nowMs: number) {
    this.state = createStore(() => ({ nowMs }));
  }

  getNowMs = (): number => this.state.getState().nowMs;

  setNowMs(nowMs: number): void {
    this.state.setState({ nowMs });
  }

  advanceMs(durationMs: number): void {
    this.setNowMs(this.getNowMs() + durationMs);
  }
}
