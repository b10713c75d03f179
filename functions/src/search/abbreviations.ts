const ABBREVIATIONS = [
  ['saint ', 'st '],
  ['mount ', 'mt '],
  ['fort ', 'ft '],
] as const;

/** "saint louis" for the normalized `name` "st louis", and the reverse. */
export function listAbbreviationVariants(name: string): string[] {
  return ABBREVIATIONS.flatMap(([longForm, shortForm]) => {
    if (name.startsWith(longForm)) return name.replace(longForm, shortForm);
    return name.startsWith(shortForm) ? name.replace(shortForm, longForm) : [];
  });
}
