import { MINUTE_MS, toMinuteOfDay, type LocalDateTime } from '@kinroam/domain/time';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_OFFSET_COUNT = 5_000;

// A wide viewport asks for the same few offsets for thousands of places, and Intl is slow.
const offsetFormatters = new Map<string, Intl.DateTimeFormat>();
const cachedOffsets = new LRUCache<string, number>({ max: MAX_CACHED_OFFSET_COUNT });

function computeUtcOffsetMinutes(timeZone: string, timestamp: number): number {
  const formatter =
    offsetFormatters.get(timeZone) ?? new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  offsetFormatters.set(timeZone, formatter);
  const [, sign, offset = '00:00'] = /GMT([+-])(\d\d:\d\d)/.exec(formatter.format(timestamp)) ?? [];
  return toMinuteOfDay(offset) * (sign === '-' ? -1 : 1);
}

export function getUtcOffsetMinutes(timeZone: string, timestamp: number): number {
  const key = `${timeZone}|${Math.floor(timestamp / MINUTE_MS)}`;
  const offsetMinutes = cachedOffsets.get(key) ?? computeUtcOffsetMinutes(timeZone, timestamp);
  cachedOffsets.set(key, offsetMinutes);
  return offsetMinutes;
}

function computeLocalDateTime(timeZone: string, timestamp: number): LocalDateTime {
  const wallClock = new Date(timestamp + getUtcOffsetMinutes(timeZone, timestamp) * MINUTE_MS).toISOString();
  return { localDate: wallClock.slice(0, 10), minuteOfDay: toMinuteOfDay(wallClock.slice(11)) };
}

const latestLocalTimes = new Map<string, { epochMinute: number; localDateTime: LocalDateTime }>();

export function toLocalDateTime(timeZone: string, timestamp: number): Readonly<LocalDateTime> {
  const epochMinute = Math.floor(timestamp / MINUTE_MS);
  const latest = latestLocalTimes.get(timeZone);
  if (latest?.epochMinute === epochMinute) return latest.localDateTime;
  const localDateTime = computeLocalDateTime(timeZone, timestamp);
  latestLocalTimes.set(timeZone, { epochMinute, localDateTime });
  return localDateTime;
}
