import { z } from 'zod';

// The place index stores positions in these lists: append new values, and never reorder or remove one.

export const CATEGORIES = [
  'playground',
  'park',
  'museum',
  'zoo',
  'aquarium',
  'theme_park',
  'swimming',
  'beach',
  'library',
  'indoor_play',
  'restaurant',
  'attraction',
  'toilets',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const AGE_BANDS = ['0-2', '3-5', '6-9', '10-12', '13+'] as const;
export const ageBandSchema = z.enum(AGE_BANDS);
export type AgeBand = z.infer<typeof ageBandSchema>;

export const NEEDS = [
  'step_free',
  'changing_table',
  'stroller_friendly',
  'quiet_space',
  'sensory_friendly',
  'allergy_aware',
] as const;
export const needSchema = z.enum(NEEDS);
export type Need = z.infer<typeof needSchema>;

export const AMENITIES = [...NEEDS, 'toilets', 'cafe', 'indoor', 'free_entry', 'fenced'] as const;
export const amenitySchema = z.enum(AMENITIES);
export type Amenity = z.infer<typeof amenitySchema>;

export const INTERESTS = [
  'animals',
  'nature',
  'water',
  'science',
  'art',
  'history',
  'vehicles',
  'sport',
  'books',
  'rides',
] as const;
export const interestSchema = z.enum(INTERESTS);
export type Interest = z.infer<typeof interestSchema>;

export const ageBandListSchema = z.array(ageBandSchema).max(AGE_BANDS.length);
export const needListSchema = z.array(needSchema).max(NEEDS.length);
export const amenityListSchema = z.array(amenitySchema).max(AMENITIES.length);
export const interestListSchema = z.array(interestSchema).max(INTERESTS.length);
export const categoryListSchema = z.array(categorySchema).max(CATEGORIES.length);
