export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getNowMs(): number;
}

/** A device condition that changes over time. */
export interface ObservableFlag {
  getValue(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface SystemService {
  platform: 'ios' | 'android';
  uses24HourClock(): boolean;
  /** Returns a UUID v4. */
  createId(): string;
  /** `false` in the background and in a launch with no screen. */
  isForeground: ObservableFlag;
  isOnline: ObservableFlag;
  /** Opens the app's page, or the device-wide location switch where the platform allows it. */
  openSettings(page?: 'location'): Promise<void>;
  openUrl(url: string): Promise<void>;
}
