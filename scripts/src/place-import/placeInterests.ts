import { getCategoryDefaults, INTERESTS, type Category, type Interest } from '@kinroam/domain/places';
import { compileTermPattern, normalizeForTerms } from './termPattern';

const TOPIC_TERMS: Partial<Record<Interest, string>> = {
  animals: 'animal*, wildlife, zoolog*, bird*, butterfl*, whale*, dinosaur*, natural history, sea lions',
  nature: 'nature, natural, naturales, natur*museum, botani*, geolog*, cave*, waterfall*, *foss, volcan*',
  science:
    'science*, scientific, ciencia*, wissenschaft*, techn*, planetari*, observator*, space, aerospace, astronom*, natural history, comput*',
  art: 'art, arts, arte, artes, kunst*, gallery, galerie, galeria, sculptur*, painting*, design, photograph*, pinacot*, pinakothek, ceramic*',
  history:
    'histor*, history, archaeolog*, archeolog*, arqueolog*, ethnograph*, heritage, castle, castillo, chateau, schloss, fort, fortress, palace, ruins, folk, open air',
  vehicles:
    'transport*, rail*, *eisenbahn*, ferrocarril, train*, locomotive, tram, trams, tramway, car, cars, automo*, motor*, aviation, aircraft, aerospace, maritime, naval, ship, ships',
  sport: 'sport*, football, soccer, olympic*, baseball, cricket, rugby, golf, trampoline, bowling, skating',
  books: 'literary, literature, book, books, storybook*, writer*, comic*',
};

const TOPIC_PATTERNS = INTERESTS.flatMap((interest) => {
  const terms = TOPIC_TERMS[interest];
  return terms === undefined ? [] : [{ interest, pattern: compileTermPattern(terms.split(', ')) }];
});

/** The categories that say nothing about the subject of a place. */
const TOPICAL_CATEGORIES: Category[] = ['museum', 'attraction', 'indoor_play'];

/** The category's interests, and those that `topicText` (name, description, subject tags) names. */
export function inferInterests(category: Category, topicText: string): Interest[] {
  const defaultInterests = getCategoryDefaults(category).interests;
  if (!TOPICAL_CATEGORIES.includes(category)) return defaultInterests;

  const normalizedText = normalizeForTerms(topicText);
  const matchedTopics = TOPIC_PATTERNS.filter(({ pattern }) => pattern.test(normalizedText));
  return [...new Set([...defaultInterests, ...matchedTopics.map(({ interest }) => interest)])];
}
