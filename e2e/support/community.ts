import { getPostsCollection } from '@kinroam/functions/community/postDocuments';
import { saveComment } from '@kinroam/functions/community/saveComment';
import { savePost } from '@kinroam/functions/community/savePost';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { randomUUID } from 'node:crypto';
import { backend, test } from './test';

/** Other specs expect the seeded posts at the top of the feed. */
export function deletePostsAfterEach() {
  let startTime;
  test.beforeEach(() => {
    startTime = Date.now();
  });
  test.afterEach(async () => {
    const { docs } = await getPostsCollection(backend.firestore).where('createdAt', '>=', startTime).get();
    await Promise.all(docs.map(({ ref }) => backend.firestore.recursiveDelete(ref)));
  });
}

/** Tests share one feed, so each text is unique. */
export function createUniqueText(text) {
  return `${text} #${randomUUID().slice(0, 4)}`;
}

export async function createPost(author, overrides = {}) {
  const text = createUniqueText('Where do you go when it rains?');
  const request = { postId: randomUUID(), text, groupId: null, photoIds: [], placeId: null, ...overrides };
  await executeAs(backend, author.id, savePost, request);
  return request;
}

export function createComment(author, postId, text) {
  return executeAs(backend, author.id, saveComment, { postId, commentId: randomUUID(), text });
}

/** The visible post or comment that contains `text`. */
export function getArticle(page, text) {
  return page.getByRole('article').filter({ hasText: text, visible: true });
}

export async function selectMenuAction(page, text, actionName) {
  await getArticle(page, text)
    .getByRole('button', { name: /^(Post|Comment) options$/ })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

export function confirmDialog(page, buttonName) {
  return page.getByRole('alertdialog').getByRole('button', { name: buttonName, exact: true }).click();
}
