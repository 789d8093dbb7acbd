import { requireNativeModule } from 'expo';

import type { LockScreen, LockScreenDetails, LockScreenFigure } from '@services/lockScreen';

/** Mirrors `LockScreenContent` in the Swift and Kotlin sources of modules/lock-screen. */
interface LockScreenContent extends LockScreenDetails {
  distance: LockScreenFigure;
  time: LockScreenFigure;
  elevation: LockScreenFigure;
}

interface NativeLockScreen {
  isPermitted(): Promise<boolean>;
  update(content: LockScreenContent): Promise<void>;
  end(): Promise<void>;
}

export function createLockScreen(): LockScreen {
  const nativeModule = requireNativeModule<NativeLockScreen>('LockScreen');
  return {
    isPermitted: () => nativeModule.isPermitted(),
    update: (distance, time, elevation, details) =>
      nativeModule.update({ distance, time, elevation, ...details }),
    end: () => nativeModule.end(),
  };
}
