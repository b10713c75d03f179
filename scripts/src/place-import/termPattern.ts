import { normalizeSearchText } from '@kinroam/domain/search';

const NEVER_MATCHING_PATTERN = /(?!)/;

/** An apostrophe separates words here, so that a term matches after an elided article, as in "l'Eròtica". */
export function normalizeForTerms(text: string): string {
  return normalizeSearchText(text.replace(/['’]/g, ' '));
}

/**
 * Matches any of `terms` as whole words in text from `normalizeForTerms`. In a term, `*` stands for any
 * part of one word, which covers inflections, compounds and scripts without spaces.
 */
export function compileTermPattern(terms: string[]): RegExp {
  const alternatives = terms.map((term) =>
    term
      .split(' ')
      .map((word) => word.split('*').map(normalizeForTerms).join('\\S*'))
      .join(' '),
  );
  if (alternatives.length === 0) return NEVER_MATCHING_PATTERN;
  return new RegExp(`(?:^| )(?:${alternatives.join('|')})(?= |$)`);
}
