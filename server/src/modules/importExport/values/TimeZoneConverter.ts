import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { formatIsoTime } from './formatIsoTime.js';

/** A date and time as a cell writes it. */
export interface DateTime {
  /** The wall time, counted as if it were UTC. */
  wallTimeMs: number;
  /** `undefined` for the site's time zone. */
  offsetMinutes?: number;
}

/** Converts between instants and the wall time of one time zone. */
export class TimeZoneConverter {
  // Each lookup formats a date with Intl, which is too slow to do for every cell of a large file.
  private readonly getOffsetAtDayStart = memoize((dayIndex: number) =>
    tzOffset(this.timeZone, new Date(dayIndex * millisecondsInDay)),
  );

  constructor(private readonly timeZone: string) {}

  getInstantMs({ wallTimeMs, offsetMinutes }: DateTime): number {
    if (offsetMinutes !== undefined) return wallTimeMs - offsetMinutes * millisecondsInMinute;
    // The offset depends on the instant, so a first estimate finds the side of a clock change.
    const estimateMs = wallTimeMs - this.getOffsetMs(wallTimeMs);
    return wallTimeMs - this.getOffsetMs(estimateMs);
  }

  /** Returns the zone's wall time as `yyyy-MM-ddTHH:mm`. Midnight is a date, which never shifts. */
  formatWallTime(dateTime: DateTime): string {
    let { wallTimeMs } = dateTime;
    if (dateTime.offsetMinutes !== undefined && wallTimeMs % millisecondsInDay !== 0) {
      const instantMs = this.getInstantMs(dateTime);
      wallTimeMs = instantMs + this.getOffsetMs(instantMs);
    }
    return formatIsoTime(wallTimeMs).slice(0, 16);
  }

  private getOffsetMs(instantMs: number): number {
    const dayIndex = Math.floor(instantMs / millisecondsInDay);
    const offset = this.getOffsetAtDayStart(dayIndex);
    const isClockChangeDay = offset !== this.getOffsetAtDayStart(dayIndex + 1);
    const minutes = isClockChangeDay ? tzOffset(this.timeZone, new Date(instantMs)) : offset;
    return Math.round(minutes) * millisecondsInMinute;
  }
}
