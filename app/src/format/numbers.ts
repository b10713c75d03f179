import { t } from 'i18next';
import { cacheFormatters } from './formatterCache';
import { usesMiles } from './locale';

const METERS_PER_KILOMETER = 1_000;
const METERS_PER_MILE = 1_609.344;
const METERS_PER_FOOT = 0.3048;
const MIN_DISPLAYED_MILES = 0.1;
const MINUTES_PER_HOUR = 60;

const getNumberFormatter = cacheFormatters(
  (languageTag, fractionDigitCount: number) =>
    new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }),
);

export function formatNumber(value: number, fractionDigitCount = 0): string {
  return getNumberFormatter(fractionDigitCount).format(value);
}

export function formatScore(score: number): string {
  return formatNumber(score, 1);
}

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

function formatLongDistance(value: number): string {
  return formatNumber(value, value < 9.95 ? 1 : 0);
}

/** "350 m" and "1.2 km", or "300 ft" and "0.7 mi" where the phone uses miles. */
export function formatDistance(meters: number): string {
  if (usesMiles()) {
    const miles = meters / METERS_PER_MILE;
    return miles < MIN_DISPLAYED_MILES
      ? t('common.units.feet', { value: roundToTens(meters / METERS_PER_FOOT) })
      : t('common.units.miles', { value: formatLongDistance(miles) });
  }
  return roundToTens(meters) < METERS_PER_KILOMETER
    ? t('common.units.meters', { value: roundToTens(meters) })
    : t('common.units.kilometers', { value: formatLongDistance(meters / METERS_PER_KILOMETER) });
}

/** "9 min", "2 h" or "1 h 20 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
  const minutesText = t('common.units.minutes', { value: minutes });
  if (hours === 0) return minutesText;
  const hoursText = t('common.units.hours', { value: hours });
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
