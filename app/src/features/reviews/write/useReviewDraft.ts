import { ageBandListSchema, type AgeBand } from '@kinroam/domain/places';
import { amenityAnswersSchema, reviewContentSchema, type ReviewView } from '@kinroam/domain/reviews';
import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useStoredState, type StoredState } from '../../../services/storedState';

export const reviewFormSchema = reviewContentSchema.extend({
  /** Kept in the draft, so that a retry after a restart is the same request. */
  newReviewId: z.string(),
  /** Only the answers given in this form. */
  amenityAnswers: amenityAnswersSchema,
});
export type ReviewFormValues = z.infer<typeof reviewFormSchema>;
export type ReviewFormControl = Control<ReviewFormValues>;

/** The form's values while they may still be incomplete. */
const reviewDraftSchema = reviewFormSchema.extend({
  score: z.int(),
  safety: z.int(),
  cleanliness: z.int(),
  kidFun: z.int(),
  text: z.string(),
  childAgeBands: ageBandListSchema,
});

export function createFormValues(review: ReviewView | null, familyAgeBands: AgeBand[]): ReviewFormValues {
  const emptyContent = {
    score: 0,
    safety: 0,
    cleanliness: 0,
    kidFun: 0,
    text: '',
    childAgeBands: familyAgeBands,
  };
  const content = review === null ? emptyContent : reviewContentSchema.parse(review);
  return { ...content, newReviewId: randomUUID(), amenityAnswers: {} };
}

/** The unposted form of one place, or null. It survives a restart. */
export function useReviewDraft(placeId: string): StoredState<ReviewFormValues | null> {
  return useStoredState<ReviewFormValues | null>({
    name: `reviewDraft:${placeId}`,
    schema: reviewDraftSchema,
    defaultValue: null,
    scope: 'user',
  });
}
