import { createStore } from 'zustand/vanilla';

import type { LockScreen, LockScreenDetails, LockScreenFigure } from '@services/lockScreen';

import { conditionsStore } from './conditions';

export interface LockScreenContent {
  distance: LockScreenFigure;
  time: LockScreenFigure;
  elevation: LockScreenFigure;
  details: LockScreenDetails;
}

/** Holds what the preview draws on its lock screen. */
export class PreviewLockScreen implements LockScreen {
  readonly state = createStore<{ content: LockScreenContent | null }>(() => ({ content: null }));

  isPermitted = async (): Promise<boolean> => conditionsStore.getState().isLockScreenPermitted;

  update: LockScreen['update'] = async (distance, time, elevation, details) => {
    const content = { distance, time, elevation, details };
    this.state.setState({ content: (await this.isPermitted()) ? content : null });
  };

  end = async (): Promise<void> => this.state.setState({ content: null });
}
