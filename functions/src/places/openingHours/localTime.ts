import { MINUTE_MS, toMinuteOfDay } from '@kinroam/domain/time';

export interface LocalDateTime {
  localDate: string;
  minuteOfDay: number;
}

// Constructing a formatter costs about 100 times as much as using one.
const offsetFormatters = new Map<string, Intl.DateTimeFormat>();

export function getUtcOffsetMinutes(timeZone: string, timestamp: number): number {
  const formatter =
    offsetFormatters.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  offsetFormatters.set(timeZone, formatter);
  const [, sign, offset = '00:00'] = /GMT([+-])(\d\d:\d\d)/.exec(formatter.format(timestamp)) ?? [];
  return toMinuteOfDay(offset) * (sign === '-' ? -1 : 1);
}

export function toLocalDateTime(timeZone: string, timestamp: number): LocalDateTime {
  const wallClock = new Date(timestamp + getUtcOffsetMinutes(timeZone, timestamp) * MINUTE_MS).toISOString();
  return { localDate: wallClock.slice(0, 10), minuteOfDay: toMinuteOfDay(wallClock.slice(11)) };
}
