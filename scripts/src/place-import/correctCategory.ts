import type { Category } from '@kinroam/domain/places';
import { compileTermPattern, normalizeForTerms } from './termPattern';

const ZOO_TERMS = ['zoo', 'zoolog*', 'tierpark'];
const AQUARIUM_TERMS = ['aquarium', 'aquario', 'acuario', 'acquario', 'oceanari*', 'sea life', 'sealife'];

interface CategoryCorrection {
  from: Category;
  to: Category;
  terms: string[];
  exceptions?: string[];
}

const CORRECTIONS: CategoryCorrection[] = [
  {
    from: 'aquarium',
    to: 'zoo',
    terms: ZOO_TERMS,
    exceptions: ['sea zoo', 'underwater zoo', 'aqua zoo', 'aquarium zoo', 'stazione zoologica'],
  },
  { from: 'zoo', to: 'aquarium', terms: AQUARIUM_TERMS, exceptions: ZOO_TERMS },
  {
    from: 'theme_park',
    to: 'indoor_play',
    terms: ['soft play', 'indoor play*', 'indoorspiel*', 'trampolin*'],
  },
  { from: 'theme_park', to: 'attraction', terms: ['mini golf', 'minigolf', 'miniature golf', 'crazy golf'] },
];

const COMPILED_CORRECTIONS = CORRECTIONS.map(({ from, to, terms, exceptions = [] }) => ({
  from,
  to,
  pattern: compileTermPattern(terms),
  exceptionPattern: compileTermPattern(exceptions),
}));

/** Sources confuse neighbouring categories. Where `name` states which of them a place is, it decides. */
export function correctCategory(category: Category, name: string): Category {
  const corrections = COMPILED_CORRECTIONS.filter(({ from }) => from === category);
  if (corrections.length === 0) return category;
  const text = normalizeForTerms(name);
  const correction = corrections.find(
    ({ pattern, exceptionPattern }) => pattern.test(text) && !exceptionPattern.test(text),
  );
  return correction?.to ?? category;
}
