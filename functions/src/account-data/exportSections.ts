import type { ExportSectionName } from '@kinroam/domain/account-data';
import { getPhotoUrl } from '@kinroam/domain/photos';
import type { Place } from '@kinroam/domain/places';
import { joinTripPlaces } from '@kinroam/domain/trips';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';
import { listOwnReports } from '../moderation/listOwnReports';
import { getInboxCollection } from '../notifications/notifyUser';
import { isPhotoVisible, type Photo } from '../photos/photoDocuments';
import { getBlocksCollection } from '../safety/blocks';
import { getTripPlacesCollection, getTripsCollection, type TripDocument } from '../trips/tripDocuments';
import { createMemberQueries } from './memberQueries';
import { createSectionReader, type SectionReader } from './sectionReader';

/** A trip can have 500 stops. */
const TRIP_PAGE_SIZE = 10;

async function readTripRecord({ record }: TripDocument, { ref }: QueryDocumentSnapshot): Promise<unknown> {
  if (record === null) return null;
  const places = (await getTripPlacesCollection(ref).get()).docs.map((place) => [place.id, place.data()]);
  const { stops, ...details } = joinTripPlaces(record, Object.fromEntries(places));
  return { ...details, stops: Object.values(stops).map(({ schedule, ...stop }) => stop) };
}

function toPlaceRecord({ id, name, category, lat, lng, status }: Place): unknown {
  return { id, name, category, lat, lng, status };
}

function toPhotoRecord(functionsBaseUrl: string, photo: Photo): unknown {
  const { id, status, parent, blurBoxes, createdAt } = photo;
  // Only the photo of a published review opens without a session.
  const isPublic = isPhotoVisible(photo) && parent?.collection === 'reviews';
  const url = isPublic ? getPhotoUrl(functionsBaseUrl, id, 'full') : null;
  return { id, status, parent, blurBoxes, createdAt, url };
}

/** Leaves out what is another member's: their messages, and whether they have blocked the caller. */
export function createSectionReaders(context: MemberContext): Record<ExportSectionName, SectionReader> {
  const { firestore, user } = context;
  const { sessionsValidAfter, ...account } = user;
  const { functionsBaseUrl } = context.getSettings();
  const userReference = getUserReference(firestore, user.id);
  const queries = createMemberQueries(firestore, user.id);
  return {
    account: async () => ({ records: [account], lastPath: null }),
    family: createSectionReader(userReference.collection('profiles')),
    notificationSettings: createSectionReader(userReference.collection('settings')),
    topicGroups: createSectionReader(userReference.collection('memberships')),
    savedPlaces: createSectionReader(userReference.collection('savedPlaces')),
    trips: createSectionReader(getTripsCollection(firestore, user.id), readTripRecord, TRIP_PAGE_SIZE),
    reviews: createSectionReader(queries.reviews),
    amenityVotes: createSectionReader(userReference.collection('amenityVotes'), (votes, { id }) => ({
      placeId: id,
      ...votes,
    })),
    proposedPlaces: createSectionReader(queries.places, toPlaceRecord),
    photos: createSectionReader(queries.photos, (photo) => toPhotoRecord(functionsBaseUrl, photo)),
    posts: createSectionReader(queries.posts),
    comments: createSectionReader(queries.comments),
    reactions: createSectionReader(queries.reactions),
    conversations: createSectionReader(
      userReference.collection('conversationSummaries'),
      ({ lastMessage, ...summary }) => summary,
    ),
    messages: createSectionReader(queries.messages),
    blocks: createSectionReader(getBlocksCollection(firestore, user.id)),
    notifications: createSectionReader(
      getInboxCollection(firestore, user.id),
      ({ expiresAt, ...notification }) => notification,
    ),
    reports: async () => ({ records: await listOwnReports(firestore, user.id), lastPath: null }),
    sanctions: createSectionReader(userReference.collection('moderation')),
  };
}
