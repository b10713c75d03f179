import { t } from 'i18next';
import '.';

const mockLocale = { languageTag: 'en-GB' };
jest.mock('expo-localization', () => ({ getLocales: () => [mockLocale] }));

test.each([
  ['en-GB', '12,345 reviews'],
  ['de-DE', '12.345 reviews'],
])('a count on a phone set to %s reads "%s"', (languageTag, expected) => {
  mockLocale.languageTag = languageTag;
  expect(t('common.score.reviewCount', { count: 12_345 })).toBe(expected);
});
