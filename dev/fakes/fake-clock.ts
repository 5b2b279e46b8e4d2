import type { Clock } from '@reencuentro/backend/adapters/clock';

/** Follows the system clock, shifted by `advanceTime`, until `setTime` freezes it. */
export class FakeClock implements Clock {
  private frozenTimeMs: number | undefined;
  private offsetMs = 0;

  now(): Date {
    return new Date((this.frozenTimeMs ?? Date.now()) + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.frozenTimeMs = new Date(time).getTime();
    this.offsetMs = 0;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.frozenTimeMs = undefined;
    this.offsetMs = 0;
  }
}
