const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en-GB', { type: 'region' });

/** Common names that CLDR does not list. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
};

/** Empty when `countryCode` is not a two-letter code. */
export function getCountryName(countryCode: string): string {
  return /^[A-Z]{2}$/.test(countryCode) ? (ENGLISH_COUNTRY_NAMES.of(countryCode) ?? '') : '';
}

export function listEnglishCountryNames(countryCode: string): string[] {
  return [getCountryName(countryCode), ...(COUNTRY_ALIASES[countryCode] ?? [])];
}
