import { AGE_BANDS, type ReviewTotals } from '@kinroam/domain/places';
import { getReviewContribution, type Review } from '@kinroam/domain/reviews';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { queuePlaceIndexUpdate } from '../places/placeIndex/queuePlaceIndexUpdate';
import { getPlaceReference } from '../places/placeDocuments';

export type WriteContext = Pick<Dependencies, 'firestore' | 'clock'>;

const TOTAL_NAMES: (keyof ReviewTotals)[] = [
  'reviewCount',
  'scoreSum',
  'safetySum',
  'cleanlinessSum',
  'kidFunSum',
];

/** Updates `fields`, keyed by field path, without reading the place, and queues its index row. */
export function updatePlaceFields(
  { firestore, clock }: WriteContext,
  transaction: Transaction,
  placeId: string,
  fields: Record<string, FieldValue | number | string | null>,
): void {
  transaction.update(getPlaceReference(firestore, placeId), { ...fields, updatedAt: clock.now() });
  queuePlaceIndexUpdate(transaction, firestore, placeId);
}

/** Moves the place's totals from `before` to `after`. Null stands for a review that does not exist. */
export function updateRollup(
  context: WriteContext,
  transaction: Transaction,
  placeId: string,
  before: Review | null,
  after: Review | null,
): void {
  const removed = getReviewContribution(before);
  const added = getReviewContribution(after);
  const changes = [
    ...TOTAL_NAMES.map((name) => ({
      path: `reviewTotals.${name}`,
      delta: added.totals[name] - removed.totals[name],
    })),
    ...AGE_BANDS.map((band) => ({
      path: `ageBandEndorsements.${band}`,
      delta: Number(added.endorsedAgeBands.includes(band)) - Number(removed.endorsedAgeBands.includes(band)),
    })),
  ].filter(({ delta }) => delta !== 0);
  if (changes.length === 0) return;

  const increments = Object.fromEntries(
    changes.map(({ path, delta }) => [path, FieldValue.increment(delta)]),
  );
  updatePlaceFields(context, transaction, placeId, increments);
}
