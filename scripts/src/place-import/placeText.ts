export const MAX_ADDRESS_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_OPENING_HOURS_LENGTH = 255;
const MAX_ALTERNATE_NAME_COUNT = 8;

/** Composes accents, removes zero-width spaces, and turns each run of white space into one space. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The result has at most `maxLength` UTF-16 code units and never ends inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

export function listAlternateNames(name: string, otherNames: string[]): string[] {
  const distinctNames = [...new Set(otherNames)].filter((other) => other !== '' && other !== name);
  return distinctNames.slice(0, MAX_ALTERNATE_NAME_COUNT);
}
