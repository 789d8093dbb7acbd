import type { ObservableFlag, SystemService } from '@services/system';

import { Emitter } from './Emitter';
import type { OutputLog } from './OutputLog';

export class StandInFlag extends Emitter<boolean> implements ObservableFlag {
  private value = true;

  getValue = (): boolean => this.value;

  setValue(value: boolean): void {
    if (value === this.value) return;
    this.value = value;
    this.emit(value);
  }
}

export class StandInSystem implements SystemService {
  platform: SystemService['platform'] = 'ios';
  is24HourClock = true;
  readonly isForeground = new StandInFlag();
  readonly isOnline = new StandInFlag();

  constructor(private readonly outputs: OutputLog) {}

  uses24HourClock = (): boolean => this.is24HourClock;

  createId = (): string => crypto.randomUUID();

  openSettings = async (): Promise<void> => this.outputs.add({ kind: 'settings' });

  openUrl = async (url: string): Promise<void> => this.outputs.add({ kind: 'url', url });
}
