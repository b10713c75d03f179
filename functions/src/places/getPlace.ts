import { OperationError } from '@kinroam/domain/callable';
import {
  AMENITIES,
  applyCorrections,
  getAmenityEvidence,
  getDisplayedScore,
  getOpenStateAt,
  getPlaceContract,
  toPlaceSnapshot,
  type Place,
  type PlaceDetail,
  type ReviewTotals,
} from '@kinroam/domain/places';
import { definePublicOperation } from '../core/operation';
import { toLocalDateTime } from './openingHours/localTime';
import { getOpeningSchedule } from './openingHours/openingSchedule';
import { getPlaceReference } from './placeDocuments';

const SCHEDULE_DAY_COUNT = 7;

function getSubScores(totals: ReviewTotals): PlaceDetail['subScores'] {
  const safety = getDisplayedScore(totals.safetySum, totals.reviewCount);
  const cleanliness = getDisplayedScore(totals.cleanlinessSum, totals.reviewCount);
  const kidFun = getDisplayedScore(totals.kidFunSum, totals.reviewCount);
  return safety === null || cleanliness === null || kidFun === null ? null : { safety, cleanliness, kidFun };
}

function getCredit({ source, sourceId }: Place): PlaceDetail['credit'] {
  if (source === 'member') return 'member';
  if (/^(node|way|relation)\/\d+$/.test(sourceId)) return 'openstreetmap';
  return /^Q\d+$/.test(sourceId) ? 'wikidata' : 'directory';
}

function toPlaceDetail(place: Place, isCreatedByCaller: boolean, timestamp: number): PlaceDetail {
  const { localDate, minuteOfDay } = toLocalDateTime(place.timeZone, timestamp);
  const schedule = getOpeningSchedule(place, localDate, SCHEDULE_DAY_COUNT);
  return {
    ...toPlaceSnapshot(place),
    openState: getOpenStateAt(schedule, localDate, minuteOfDay),
    address: applyCorrections(place).address,
    countryCode: place.countryCode,
    description: place.description,
    photoUrls: place.photoUrls,
    subScores: getSubScores(place.reviewTotals),
    amenityEvidence: AMENITIES.map((amenity) => getAmenityEvidence(place, amenity)),
    localDate,
    schedule,
    credit: getCredit(place),
    isAwaitingApproval: place.status === 'pending_review',
    isCreatedByCaller,
  };
}

export const getPlace = definePublicOperation(getPlaceContract, async (context, { placeId }) => {
  const place = (await getPlaceReference(context.firestore, placeId).get()).data();
  const isCreatedByCaller = context.identity !== null && place?.createdBy === context.identity.userId;
  const isReadable = place?.status === 'visible' || (place?.status === 'pending_review' && isCreatedByCaller);
  if (!isReadable) throw new OperationError('not_found', `No visible place has placeId "${placeId}".`);
  return toPlaceDetail(place, isCreatedByCaller, context.clock.now());
});
