import { CATEGORIES, type Category } from '../places';

export function isSuggestedCategory(category: Category): boolean {
  return category !== 'toilets';
}

export const SUGGESTED_CATEGORIES = CATEGORIES.filter(isSuggestedCategory);

/** `outings` leaves out restaurants: in a city they are the nearest and best-tagged places, and fill the top. */
export type CategorySelection = 'outings' | 'all' | Category;

export function listSelectedCategories(selection: CategorySelection): Category[] {
  if (selection === 'outings') return SUGGESTED_CATEGORIES.filter((category) => category !== 'restaurant');
  return selection === 'all' ? SUGGESTED_CATEGORIES : [selection];
}
