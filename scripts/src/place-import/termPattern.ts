import { normalizeSearchText } from '@kinroam/domain/search';

const NEVER_MATCHING_PATTERN = /(?!)/;

/**
 * Matches any of `terms` as whole words in text from `normalizeSearchText`. In a term, `*` stands for any
 * part of one word, which covers inflections, compounds and scripts without spaces.
 */
export function compileTermPattern(terms: string[]): RegExp {
  const alternatives = terms.map((term) =>
    term
      .split(' ')
      .map((word) => word.split('*').map(normalizeSearchText).join('\\S*'))
      .join(' '),
  );
  if (alternatives.length === 0) return NEVER_MATCHING_PATTERN;
  return new RegExp(`(?:^| )(?:${alternatives.join('|')})(?= |$)`);
}
