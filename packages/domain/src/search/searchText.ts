/** Letters that Unicode decomposition leaves unchanged, with the spelling that a plain keyboard gives. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const STOP_WORDS = new Set(
  'a and at da de del der des di do du el in la le near of the und von y'.split(' '),
);

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The distinct normalized words of `text`, without stop words unless it has no others. */
export function getSearchWords(text: string): string[] {
  const words = [...new Set(normalizeSearchText(text).split(' '))].filter((word) => word !== '');
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Counts code points, so that a prefix never ends inside a surrogate pair. */
export function getPrefix(text: string, length: number): string {
  return [...text].slice(0, length).join('');
}

export function hasWordWithPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}
