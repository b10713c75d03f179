import { getLanguageTag } from './locale';

/**
 * Returns a getter that creates one `Intl` formatter per language and variant. In Hermes each construction resolves
 * the locale in platform code, which is too slow to repeat for every row of a list.
 */
export function cacheFormatters<Variant extends string | number, Formatter>(
  createFormatter: (languageTag: string, variant: Variant) => Formatter,
): (variant: Variant) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (variant) => {
    const languageTag = getLanguageTag();
    const key = `${languageTag} ${variant}`;
    const formatter = formatters.get(key) ?? createFormatter(languageTag, variant);
    formatters.set(key, formatter);
    return formatter;
  };
}
