import type { LockScreen, LockScreenDetails, LockScreenFigure } from '@services/lockScreen';
import type { Clock } from '@services/system';

interface LockScreenUpdate {
  atMs: number;
  distance: LockScreenFigure;
  time: LockScreenFigure;
  elevation: LockScreenFigure;
  details: LockScreenDetails;
}

/** Records the calls that it receives. */
export class FakeLockScreen implements LockScreen {
  readonly updates: LockScreenUpdate[] = [];
  endCount = 0;
  isVisible = false;
  hasPermission = true;

  constructor(private readonly clock: Clock) {}

  isPermitted = async (): Promise<boolean> => this.hasPermission;

  update: LockScreen['update'] = async (distance, time, elevation, details) => {
    this.updates.push({ atMs: this.clock.getNowMs(), distance, time, elevation, details });
    this.isVisible = this.hasPermission;
  };

  end = async (): Promise<void> => {
    this.endCount += 1;
    this.isVisible = false;
  };
}
