import { noop } from 'es-toolkit/function/noop';

const MIN_PROBE_INTERVAL_MS = 1_000;

/** Runs `probe` after a delay: one at a time, and at most once a second. */
export class ProbeScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isProbing = false;
  private lastStartTime = -Infinity;
  private delayMs: number | null = null;

  constructor(private readonly probe: () => Promise<unknown>) {}

  /** Replaces the pending probe. `null` cancels it. */
  scheduleProbe(delayMs: number | null): void {
    clearTimeout(this.timer);
    this.delayMs = delayMs;
    if (delayMs === null || this.isProbing) return;
    // performance.now() is monotonic, so a change of the clock cannot postpone the probe.
    const minDelayMs = this.lastStartTime + MIN_PROBE_INTERVAL_MS - performance.now();
    this.timer = setTimeout(() => void this.runProbe(), Math.max(delayMs, minDelayMs));
  }

  private async runProbe(): Promise<void> {
    this.isProbing = true;
    this.lastStartTime = performance.now();
    // The API client reports the outcome, which schedules the next probe.
    await this.probe().catch(noop);
    this.isProbing = false;
    this.scheduleProbe(this.delayMs);
  }
}
