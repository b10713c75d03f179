import { randomUUID } from 'node:crypto';
import { buildTestTripChanges, createTestSnapshot } from '../../packages/domain/test/tripFixtures';
import { getFamilyProfileReference } from '../src/accounts/profiles';
import { createSignInLink } from '../src/accounts/signInLinks';
import { OPERATIONS } from '../src/createFunctions';
import { getPlaceReference } from '../src/places/placeDocuments';
import { createReviewRequest, storePlace } from './reviewFixtures';
import { createUploadRequest } from './testImages';

export const FRIEND_MESSAGE = 'See you at the gate';

function callAs(backend, user, name, request) {
  return backend.callOperation(
    user,
    OPERATIONS.find(({ contract }) => contract.name === name),
    request,
  );
}

/** An active member with an Auth account and a public profile. */
export async function createAccount(backend, overrides = {}) {
  const user = await backend.createUser(overrides);
  await backend.auth.createUser({ uid: user.id, email: user.email, emailVerified: true });
  const displayName = `Family ${randomUUID()
    .replace(/[^a-f]/g, '')
    .slice(0, 20)}`;
  return callAs(backend, user, 'setDisplayName', { displayName });
}

async function uploadPhoto(backend, member) {
  const request = await createUploadRequest();
  await callAs(backend, member, 'uploadPhoto', request);
  return request.photoId;
}

async function addPrivateData(backend, member) {
  const { firestore, dependencies, clock } = backend;
  const children = [{ ageBand: '3-5', interests: [], needs: [] }];
  await getFamilyProfileReference(firestore, member.id).set({ home: null, children, savedFilters: null });
  await firestore
    .doc(`users/${member.id}/savedPlaces/saved`)
    .set({ place: createTestSnapshot(1), savedAt: 1 });
  await firestore
    .doc(`users/${member.id}/settings/notifications`)
    .set({ comments: true, messages: true, messageRequests: true });
  const edits = [
    { id: randomUUID(), tripId: 'trip', editedAt: clock.now(), changes: buildTestTripChanges([2]) },
  ];
  await callAs(backend, member, 'applyTripEdits', { edits, cursor: { revision: 0, storedTrips: [] } });
  await callAs(backend, member, 'setGroupMembership', { groupId: 'days_out', isMember: true });
  await createSignInLink(dependencies, member.email, 'sign_in');
}

async function addPlaceContributions(backend, member, friend) {
  const place = await storePlace(backend.firestore);
  const photoIds = [await uploadPhoto(backend, member)];
  const review = createReviewRequest(place.id, { photoIds, amenityAnswers: { fenced: 'yes' } });
  await callAs(backend, member, 'saveReview', review);
  await callAs(backend, friend, 'saveReview', createReviewRequest(place.id, { content: { score: 2 } }));
  const approvedPlace = await storePlace(backend.firestore, { createdBy: member.id });
  await storePlace(backend.firestore, { createdBy: member.id, status: 'pending_review' });
  return {
    placeReference: getPlaceReference(backend.firestore, place.id),
    approvedPlaceReference: getPlaceReference(backend.firestore, approvedPlace.id),
    reviewId: review.reviewId,
    reviewPhotoId: photoIds[0],
  };
}

async function addPosts(backend, member, friend) {
  const [postId, friendPostId] = [randomUUID(), randomUUID()];
  const post = { text: 'A day out', groupId: null, placeId: null };
  await callAs(backend, member, 'savePost', {
    ...post,
    postId,
    photoIds: [await uploadPhoto(backend, member)],
  });
  await callAs(backend, friend, 'savePost', { ...post, postId: friendPostId, photoIds: [] });
  for (const user of [member, friend]) {
    for (const id of [postId, friendPostId]) {
      await callAs(backend, user, 'saveComment', { postId: id, commentId: randomUUID(), text: 'Lovely' });
      await callAs(backend, user, 'setReaction', { postId: id, hasReacted: true });
    }
  }
  return { postId, friendPostId };
}

async function addConversations(backend, member, friend, stranger) {
  const sendText = (user, conversationId, text) =>
    callAs(backend, user, 'sendMessage', { conversationId, messageId: randomUUID(), text });
  const { conversationId } = await callAs(backend, friend, 'openDirectConversation', { peerId: member.id });
  await sendText(friend, conversationId, FRIEND_MESSAGE);
  await callAs(backend, member, 'acceptConversation', { conversationId });
  await sendText(member, conversationId, 'On our way');

  const request = await callAs(backend, member, 'openDirectConversation', { peerId: stranger.id });
  await sendText(member, request.conversationId, 'Hello');
  const group = { conversationId: randomUUID(), title: 'Park days', invitedIds: [friend.id, stranger.id] };
  await callAs(backend, member, 'createGroupConversation', group);
  await sendText(member, group.conversationId, 'Welcome');

  const otherGroup = { conversationId: randomUUID(), title: 'Swimming', invitedIds: [stranger.id] };
  await callAs(backend, friend, 'createGroupConversation', otherGroup);
  await callAs(backend, friend, 'inviteGroupMembers', { ...otherGroup, invitedIds: [member.id] });
  return { conversationId };
}

async function addReportsAndBlocks(backend, member, { friend, blocker, postId, friendPostId }) {
  const fileReport = (user, type, id) =>
    callAs(backend, user, 'createReport', {
      target: { type, id, parentId: null },
      reason: 'spam',
      detail: '',
    });
  await fileReport(member, 'post', friendPostId);
  await fileReport(friend, 'post', postId);
  await fileReport(friend, 'user', member.id);

  const moderator = await backend.createUser({ role: 'moderator' });
  const target = { type: 'user', id: member.id, parentId: null };
  const { revision } = await callAs(backend, moderator, 'getModerationCase', { target });
  await callAs(backend, member, 'setBlock', { userId: moderator.id, isBlocked: true });
  await callAs(backend, blocker, 'setBlock', { userId: member.id, isBlocked: true });
  const warning = { action: 'warn', reason: 'spam', note: 'No adverts', shouldHideAllContent: false };
  await callAs(backend, moderator, 'decideCase', { decisionId: randomUUID(), revision, target, ...warning });
}

/** A warned member who has used every feature, with traces in the documents of other members. */
export async function createMemberHistory(backend) {
  const [member, friend, stranger, blocker] = await Promise.all(
    [1, 2, 3, 4].map(() => createAccount(backend)),
  );
  await addPrivateData(backend, member);
  await uploadPhoto(backend, member);
  const history = {
    member,
    friend,
    stranger,
    blocker,
    ...(await addPlaceContributions(backend, member, friend)),
    ...(await addPosts(backend, member, friend)),
    ...(await addConversations(backend, member, friend, stranger)),
  };
  await addReportsAndBlocks(backend, member, history);
  return history;
}
