import { LinkifyIt } from 'linkify-it';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import topLevelDomains from 'tlds';
import wordList from './wordList.json';

const linkMatcher = new LinkifyIt({
  tlds: topLevelDomains,
  fuzzyLink: true,
  fuzzyIP: true,
  fuzzyEmail: false,
});

const profanityList = englishDataset.build();
const profanityMatcher = new RegExpMatcher({
  ...profanityList,
  ...englishRecommendedTransformers,
  whitelistedTerms: [...(profanityList.whitelistedTerms ?? []), ...wordList.allowedWords],
});

/** Removes case, width variants, invisible characters and repeated spaces, which spam uses to evade a match. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Includes a bare domain such as `example.com`. */
export function containsLink(normalizedText: string): boolean {
  return linkMatcher.test(normalizedText);
}

export function containsListedWord(normalizedText: string): boolean {
  return (
    profanityMatcher.hasMatch(normalizedText) ||
    wordList.heldPhrases.some((phrase) => normalizedText.includes(phrase))
  );
}
