import { randomUUID } from 'node:crypto';
import { openDirectConversation } from '../src/chat/openDirectConversation';
import { sendMessage } from '../src/chat/sendMessage';
import { saveComment } from '../src/community/saveComment';
import { savePost } from '../src/community/savePost';
import { createReport } from '../src/moderation/createReport';
import { decideCase } from '../src/moderation/decideCase';
import { getModerationCase } from '../src/moderation/getModerationCase';
import { getInboxCollection } from '../src/notifications/notifyUser';
import { uploadPhoto } from '../src/photos/uploadPhoto';
import { saveReview } from '../src/reviews/saveReview';
import { getAuditLogCollection } from '../src/safety/auditLog';
import { createReviewRequest } from './reviewFixtures';
import { createUploadRequest } from './testImages';

const COLLECTION_PATHS = {
  post: () => 'posts',
  review: () => 'reviews',
  photo: () => 'photos',
  place: () => 'places',
  user: () => 'users',
  comment: (postId) => `posts/${postId}/comments`,
  message: (conversationId) => `conversations/${conversationId}/messages`,
};

export function createTarget(type, id, parentId = null) {
  return { type, id, parentId };
}

/** Helpers over the real operations of `setUpTestBackend()`. Each creator resolves to a report target. */
export function createModerationFixtures({ firestore, clock, createUser, callOperation }) {
  async function writePost(author, { postId = randomUUID(), text = 'A day out', photoIds = [] } = {}) {
    clock.advanceBy(1);
    await callOperation(author, savePost, { postId, text, photoIds, groupId: null, placeId: null });
    return createTarget('post', postId);
  }

  async function writeComment(author, post, text = 'Agreed') {
    const commentId = randomUUID();
    clock.advanceBy(1);
    await callOperation(author, saveComment, { postId: post.id, commentId, text });
    return createTarget('comment', commentId, post.id);
  }

  async function writeReview(author, place, overrides) {
    const request = createReviewRequest(place.id, overrides);
    clock.advanceBy(1);
    await callOperation(author, saveReview, request);
    return createTarget('review', request.reviewId);
  }

  async function writeMessage(sender, peer, text = 'Hello') {
    const { conversationId } = await callOperation(sender, openDirectConversation, { peerId: peer.id });
    const messageId = randomUUID();
    clock.advanceBy(1);
    await callOperation(sender, sendMessage, { conversationId, messageId, text });
    return createTarget('message', messageId, conversationId);
  }

  async function uploadDraft(owner, overrides) {
    const request = await createUploadRequest(overrides);
    await callOperation(owner, uploadPhoto, request);
    return createTarget('photo', request.photoId);
  }

  /** Reports as a new member unless `reporter` is given. */
  async function fileReport(target, reason = 'spam', reporter = null) {
    clock.advanceBy(1);
    return callOperation(reporter ?? (await createUser()), createReport, { target, reason, detail: '' });
  }

  async function fileThreeReports(target) {
    for (let index = 0; index < 3; index += 1) await fileReport(target);
  }

  async function readCase(target) {
    return callOperation(await createUser({ role: 'moderator' }), getModerationCase, { target });
  }

  async function createDecision(target, action, overrides = {}) {
    const { revision } = await readCase(target);
    const reason = ['dismiss', 'release', 'restore', 'reinstate'].includes(action) ? null : 'spam';
    return {
      decisionId: randomUUID(),
      target,
      revision,
      action,
      reason,
      note: '',
      shouldHideAllContent: false,
      ...overrides,
    };
  }

  async function sendDecision(decision) {
    clock.advanceBy(1);
    return callOperation(await createUser({ role: 'moderator' }), decideCase, decision);
  }

  async function decideTarget(target, action, overrides) {
    return sendDecision(await createDecision(target, action, overrides));
  }

  async function readTarget({ type, id, parentId }) {
    return (await firestore.collection(COLLECTION_PATHS[type](parentId)).doc(id).get()).data();
  }

  async function listAuditActions(member) {
    const query = getAuditLogCollection(firestore)
      .where('memberId', '==', member.id)
      .orderBy('createdAt', 'desc');
    return (await query.get()).docs.map((document) => document.get('action')).reverse();
  }

  async function listInboxEvents(member) {
    const { docs } = await getInboxCollection(firestore, member.id).orderBy('createdAt').get();
    return docs.map((document) => document.get('event'));
  }

  return {
    writePost,
    writeComment,
    writeReview,
    writeMessage,
    uploadDraft,
    fileReport,
    fileThreeReports,
    readCase,
    createDecision,
    sendDecision,
    decideTarget,
    readTarget,
    listAuditActions,
    listInboxEvents,
  };
}
