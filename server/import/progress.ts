export type ProgressEvent =
  | { type: 'started'; title: string; stepNumber: number; stepCount: number }
  | { type: 'finished'; summary: string; durationMs: number }
  | { type: 'warning'; message: string };

export type ProgressListener = (event: ProgressEvent) => void;

export class ProgressReporter {
  private stepNumber = 0;
  private stepStartMs = 0;

  constructor(
    private readonly stepCount: number,
    private readonly listener?: ProgressListener,
  ) {}

  startStep(title: string): void {
    this.stepNumber += 1;
    this.stepStartMs = performance.now();
    const { stepNumber, stepCount } = this;
    this.listener?.({ type: 'started', title, stepNumber, stepCount });
  }

  finishStep(summary: string): void {
    const durationMs = performance.now() - this.stepStartMs;
    this.listener?.({ type: 'finished', summary, durationMs });
  }

  reportWarning(message: string): void {
    this.listener?.({ type: 'warning', message });
  }
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

export function formatProgressEvent(event: ProgressEvent): string {
  switch (event.type) {
    case 'started':
      return `[${event.stepNumber}/${event.stepCount}] ${event.title}`;
    case 'finished':
      return `       ${event.summary} (${(event.durationMs / 1000).toFixed(1)} s)`;
    case 'warning':
      return `       Warning: ${event.message}`;
  }
}
