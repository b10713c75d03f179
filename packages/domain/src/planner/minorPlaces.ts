import type { Category, PlaceSnapshot } from '../places';

// The index records neither size nor subtype, so the name is the only sign that a place is not worth a stop.
// The patterns are model-written, and cover mostly English, Spanish, Catalan, Portuguese, French and German.
const MINOR_NAME_PATTERNS: Partial<Record<Category, RegExp>> = {
  // Ice cream, sweets and drinks are not lunch.
  restaurant:
    /ice ?cream|creamery|gelat|helad|glacier|\beis(caf|diele|\b)|yog(h?urt|ur)|d(ough|o)nut|chocolat|coffee|starbucks|juice|\btea\b|\bpub\b|cocktail/i,
  // Allotments, hotel grounds and paved squares.
  park: /communi\w+ garden|hotel|\bhuert[ao]|microjard|\broof|parklet|mini park|^(pla[zç]a|praça|place|glorieta|calle) |platz$|^\d/i,
  // Research libraries and archives.
  library: /universi|facult|college|institut|\blaw\b|medic|hemeroteca|hist[oó]ri|archiv|na[ct]ional|\(\w+\)/i,
  museum: /gallery|galer[ií]|royal academy|real academia/i,
};

export function isMinorPlace({ category, name, score }: PlaceSnapshot): boolean {
  // A family score is better evidence than a name.
  return score === null && (MINOR_NAME_PATTERNS[category]?.test(name) ?? false);
}
