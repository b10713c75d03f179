import { CATEGORIES, type Amenity } from '@kinroam/domain/places';
import { DAY_MS } from '@kinroam/domain/time';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { applyPlaceIndexUpdates } from '@kinroam/functions/places/placeIndex/applyPlaceIndexUpdates';
import type { PlaceRow } from '@kinroam/functions/places/placeIndex/placeRow';
import { refreshPlaceCover } from '@kinroam/functions/reviews/placeCovers';
import { saveReview } from '@kinroam/functions/reviews/saveReview';
import path from 'node:path';
import { backdateClock } from './backdateClock';
import { listCityPlaces } from './listCityPlaces';
import { ESTABLISHED_MEMBERS, MAIN_MEMBER } from './members';
import type { MemberDescription } from './registerMember';
import { CATEGORY_REVIEWS, CLOSINGS_BY_SCORE, FEATURED_PLACES } from './reviewTexts';
import { uploadSeedPhoto } from './uploadSeedPhoto';

const FEATURED_SCORES = [5, 5, 5, 4];
/** The scores of one place each. The short row leaves a place "New". */
const SCORE_ROWS = [
  [5, 4, 5],
  [4, 4, 5],
  [5, 5, 4, 5],
  [4, 3, 4],
  [5, 4, 4],
  [5, 5, 5],
  [5, 4],
];

interface PlannedReview {
  placeId: string;
  author: MemberDescription;
  score: number;
  text: string;
  amenities: Amenity[];
  ageDays: number;
  photoName: string | null;
}

function getCyclicItem<Item>(items: Item[] | undefined, index: number): Item {
  const item = items?.[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of an empty list.`);
  return item;
}

/** The main test member is left out, so that these places are free to review. */
function planFeaturedReviews(places: PlaceRow[]): PlannedReview[] {
  const authors = ESTABLISHED_MEMBERS.filter((member) => member !== MAIN_MEMBER);
  return FEATURED_PLACES.flatMap(({ namePattern, category, amenities, texts, photoNames }, placeIndex) => {
    const place = places.find((row) => row.category === category && namePattern.test(row.name));
    if (place === undefined) return [];
    return texts.map((text, index) => ({
      placeId: place.id,
      author: getCyclicItem(authors, placeIndex * 2 + index),
      score: getCyclicItem(FEATURED_SCORES, placeIndex + index),
      text,
      amenities,
      ageDays: 2 + placeIndex * 3 + index * 19,
      photoName: photoNames?.[index] ?? null,
    }));
  });
}

function planCategoryReviews(places: PlaceRow[]): PlannedReview[] {
  const selections = CATEGORIES.flatMap((category) => {
    const reviews = CATEGORY_REVIEWS[category];
    if (reviews === undefined) return [];
    const namedPlaces = places.filter((place) => place.category === category && !place.isNameGenerated);
    return namedPlaces.slice(0, reviews.placeCount).map((place) => ({ place, ...reviews }));
  });

  return selections.flatMap(({ place, amenities, openings }, placeIndex) =>
    getCyclicItem(SCORE_ROWS, placeIndex).map((score, index) => ({
      placeId: place.id,
      author: getCyclicItem(ESTABLISHED_MEMBERS, placeIndex * 3 + index),
      score,
      text: `${getCyclicItem(openings, placeIndex * 2 + index)} ${getCyclicItem(CLOSINGS_BY_SCORE[score], placeIndex + index)}`,
      amenities: placeIndex % 4 === 3 ? amenities.slice(1) : amenities,
      ageDays: 4 + placeIndex * 5 + index * 47,
      photoName: null,
    })),
  );
}

async function postReview(
  dependencies: Dependencies,
  placeDataDirectory: string | null,
  { placeId, author, score, text, amenities, ageDays, photoName }: PlannedReview,
  index: number,
): Promise<void> {
  const backdatedDependencies = backdateClock(dependencies, ageDays * DAY_MS);
  const photoPaths =
    placeDataDirectory && photoName ? [path.join(placeDataDirectory, 'photos/playgrounds', photoName)] : [];

  await executeAs(backdatedDependencies, author.id, saveReview, {
    reviewId: `seed-review-${index}`,
    placeId,
    content: {
      score,
      safety: score - Number(index % 3 === 0),
      cleanliness: score - Number(index % 2 === 0),
      kidFun: Math.min(5, score + Number(index % 4 !== 0)),
      text,
      childAgeBands: author.children.map(({ ageBand }) => ageBand),
    },
    photoIds: await Promise.all(
      photoPaths.map((filePath) => uploadSeedPhoto(backdatedDependencies, author.id, filePath)),
    ),
    amenityAnswers: Object.fromEntries(amenities.map((amenity) => [amenity, 'yes'])),
  });
}

export async function seedReviews(
  dependencies: Dependencies,
  placeDataDirectory: string | null,
): Promise<void> {
  const places = await listCityPlaces(dependencies.firestore);
  const featuredReviews = planFeaturedReviews(places);
  const featuredPlaceIds = new Set(featuredReviews.map(({ placeId }) => placeId));
  const otherReviews = planCategoryReviews(places.filter(({ id }) => !featuredPlaceIds.has(id)));
  const reviews = [...featuredReviews, ...otherReviews].sort(
    (first, second) => second.ageDays - first.ageDays,
  );

  // One member's reviews go in sequence, because they contend for that member's counters.
  await Promise.all(
    ESTABLISHED_MEMBERS.map(async (member) => {
      for (const [index, review] of reviews.entries()) {
        if (review.author === member) await postReview(dependencies, placeDataDirectory, review, index);
      }
    }),
  );
  await Promise.all([...featuredPlaceIds].map((placeId) => refreshPlaceCover(dependencies, placeId)));
  await applyPlaceIndexUpdates(dependencies.firestore);
}
