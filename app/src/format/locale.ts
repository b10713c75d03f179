import { getCalendars, getLocales } from 'expo-localization';

export function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

export function usesMiles(): boolean {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === 'us' || measurementSystem === 'uk';
}

/** The phone's 12- or 24-hour setting, or undefined to follow the locale. */
export function getHourCycle(): 'h12' | 'h23' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}
