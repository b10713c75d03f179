import { DAY_MS } from '@kinroam/domain/time';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { createReport } from '@kinroam/functions/moderation/createReport';
import { decideCase } from '@kinroam/functions/moderation/decideCase';
import { getModerationCase } from '@kinroam/functions/moderation/getModerationCase';
import { randomUUID } from 'node:crypto';
import { MODERATOR } from '../../dev/seed/members';
import { createMember } from './accounts';
import { backend } from './test';

/** Reports as a new member, ten days ago, so that the case is near the top of the shared queue. */
export async function fileReport(target, reason = 'spam') {
  const dependencies = { ...backend, clock: { now: () => Date.now() - 10 * DAY_MS } };
  await executeAs(dependencies, (await createMember()).id, createReport, { target, reason, detail: '' });
}

export async function decideTarget(target, action, reason = null, note = '') {
  const { revision } = await executeAs(backend, MODERATOR.id, getModerationCase, { target });
  const decision = { decisionId: randomUUID(), revision, action, reason, note, shouldHideAllContent: false };
  await executeAs(backend, MODERATOR.id, decideCase, { target, ...decision });
}

export function toPostTarget({ postId }) {
  return { type: 'post', id: postId, parentId: null };
}

export function getQueueCard(page, text) {
  return page.getByRole('button').filter({ hasText: text, visible: true });
}

export function selectQueue(page, label) {
  return page.getByRole('tab', { name: new RegExp(`^${label}`) }).click();
}
