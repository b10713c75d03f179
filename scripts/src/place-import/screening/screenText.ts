import { categorySchema } from '@kinroam/domain/places';
import { z } from 'zod';
import { SKIP_REASONS, type SkipReason } from '../importSummary';
import type { PlaceCandidate } from '../placeCandidate';
import { compileTermPattern, normalizeForTerms } from '../termPattern';
import screeningRules from './screeningRules.json';

const termListSchema = z.array(z.string().min(1)).default([]);

/** `terms` apply to names and descriptions alike. Without `categories`, a rule applies to all. */
const ruleSchema = z.strictObject({
  reason: z.enum(SKIP_REASONS),
  categories: z.array(categorySchema).optional(),
  terms: termListSchema,
  nameTerms: termListSchema,
  descriptionTerms: termListSchema,
});

const RULES = z
  .array(ruleSchema)
  .parse(screeningRules.rules)
  .map(({ reason, categories, terms, nameTerms, descriptionTerms }) => ({
    reason,
    categories,
    namePattern: compileTermPattern([...terms, ...nameTerms]),
    descriptionPattern: compileTermPattern([...terms, ...descriptionTerms]),
  }));
const ALLOWED_NAME_PATTERN = compileTermPattern(screeningRules.allowedNames);
const BAR_NAME_PATTERN = compileTermPattern(screeningRules.barNameTerms);
const GENERIC_NAMES = new Set(screeningRules.genericNames.map(normalizeForTerms));

/** True for a name that identifies nothing, such as "Playground", "WC" or "12". */
export function isGenericName(name: string): boolean {
  return !/\p{L}/u.test(name) || GENERIC_NAMES.has(normalizeForTerms(name));
}

/** True for the name of a place that mainly serves alcohol. "Bar" alone often means a café. */
export function isBarName(name: string): boolean {
  return BAR_NAME_PATTERN.test(normalizeForTerms(name));
}

export function getTextSkipReason(
  place: Pick<PlaceCandidate, 'name' | 'alternateNames' | 'description' | 'category'>,
): SkipReason | null {
  const names = [place.name, ...place.alternateNames].map(normalizeForTerms);
  if (names.some((name) => ALLOWED_NAME_PATTERN.test(name))) return null;

  const description = normalizeForTerms(place.description);
  const matchedRule = RULES.find(
    ({ categories, namePattern, descriptionPattern }) =>
      (categories?.includes(place.category) ?? true) &&
      (names.some((name) => namePattern.test(name)) || descriptionPattern.test(description)),
  );
  return matchedRule?.reason ?? null;
}
