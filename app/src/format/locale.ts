import { getCalendars, getLocales } from 'expo-localization';

export function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

export function usesMiles(): boolean {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === 'us' || measurementSystem === 'uk';
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
