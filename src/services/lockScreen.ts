/** A formatted figure, as in `{ value: '3.4', label: 'km left' }`. */
export interface LockScreenFigure {
  value: string;
  label: string;
}

export interface LockScreenDetails {
  /** The sunset time, or the text for polar day and for night. */
  sunset: string;
  /** The sunset warning; `null` when there is none. */
  warning: string | null;
  /** Share of the route walked, from 0 to 1; `null` without a route. */
  progress: number | null;
  /** Epoch milliseconds after which the display marks its figures as out of date. */
  staleAtMs: number;
}

/** A Live Activity on iOS and an ongoing notification on Android. The caller throttles updates. */
export interface LockScreen {
  isPermitted(): Promise<boolean>;
  /** Shows the display, or updates it. iOS can start or renew it only in the foreground. */
  update(
    distance: LockScreenFigure,
    time: LockScreenFigure,
    elevation: LockScreenFigure,
    details: LockScreenDetails,
  ): Promise<void>;
  /** Also ends a display that an earlier process left behind. */
  end(): Promise<void>;
}
