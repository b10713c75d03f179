import { t } from 'i18next';

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  return t('common.list', { items: items.slice(0, -1).join(', '), lastItem });
}

/** "Playground · 1.2 km", without the absent parts. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
