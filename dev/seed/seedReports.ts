import type { ReportReason, ReportTarget } from '@kinroam/domain/safety';
import { HOUR_MS } from '@kinroam/domain/time';
import { approveMember } from '@kinroam/functions/accounts/approveMember';
import { openDirectConversation } from '@kinroam/functions/chat/openDirectConversation';
import { sendMessage } from '@kinroam/functions/chat/sendMessage';
import { savePost } from '@kinroam/functions/community/savePost';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { createReport } from '@kinroam/functions/moderation/createReport';
import { proposePlace } from '@kinroam/functions/reviews/proposePlace';
import { backdateClock } from './backdateClock';
import { MODERATOR } from './members';
import { registerMember } from './registerMember';

// Invented, model-written members and content that give the moderator something to decide.

type SeedReport = [reporterId: string, reason: ReportReason, detail: string];

const [SELLER, CRITIC] = ['seed-seller', 'seed-critic'];

const REPORTED_POSTS: { authorId: string; ageHours: number; text: string; reports: SeedReport[] }[] = [
  {
    authorId: SELLER,
    ageHours: 20,
    text: 'HALF PRICE theme park tickets, this week only! Pay by bank transfer and I send them the same day.',
    reports: [
      ['seed-wheels', 'spam', 'Looks like a scam.'],
      ['seed-snacks', 'spam', ''],
      ['seed-twins', 'spam', 'They sent me the same offer in a message.'],
    ],
  },
  {
    authorId: CRITIC,
    ageHours: 70,
    text: 'Lovely to see little Maya from the Ladybird class at the swings again. She is there every day at four.',
    reports: [
      ['seed-abuela', 'child_privacy', 'This names somebody else’s child and says where to find her.'],
    ],
  },
];

const HELD_POST_TEXT = 'We list the best stroller offers at bargain-buggies.com, have a look!';

const REPORTED_MESSAGES = [
  'I saw your review of the playground.',
  'Only a lazy parent would let a toddler climb that. People like you shouldn’t have children.',
  'Nothing to say?',
];

async function addApprovedMember(
  dependencies: Dependencies,
  id: string,
  displayName: string,
  accountAgeDays: number,
): Promise<void> {
  const email = `${id.replace('seed-', '')}@kinroam.test`;
  const children = [{ ageBand: '6-9' as const, interests: [], needs: [] }];
  await registerMember(dependencies, { id, email, displayName, accountAgeDays, home: null, children });
  await executeAs(backdateClock(dependencies, accountAgeDays * 23 * HOUR_MS), MODERATOR.id, approveMember, {
    userId: id,
  });
}

function createPost(
  dependencies: Dependencies,
  authorId: string,
  postId: string,
  text: string,
): Promise<unknown> {
  return executeAs(dependencies, authorId, savePost, {
    postId,
    text,
    groupId: null,
    placeId: null,
    photoIds: [],
  });
}

async function fileReports(
  dependencies: Dependencies,
  target: ReportTarget,
  reports: SeedReport[],
): Promise<void> {
  for (const [index, [reporterId, reason, detail]] of reports.entries()) {
    const reporter = backdateClock(dependencies, (reports.length - index) * HOUR_MS);
    await executeAs(reporter, reporterId, createReport, { target, reason, detail });
  }
}

async function seedReportedMessage(dependencies: Dependencies): Promise<void> {
  const peerId = 'seed-boots';
  const { conversationId } = await executeAs(dependencies, CRITIC, openDirectConversation, { peerId });
  for (const [index, text] of REPORTED_MESSAGES.entries()) {
    const request = { conversationId, messageId: `seed-reported-${index}`, text };
    await executeAs(backdateClock(dependencies, (9 - index) * HOUR_MS), CRITIC, sendMessage, request);
  }
  const target = { type: 'message', id: 'seed-reported-1', parentId: conversationId } as const;
  await fileReports(dependencies, target, [[peerId, 'harassment', 'I have never spoken to this person.']]);
}

export async function seedReports(dependencies: Dependencies): Promise<void> {
  await addApprovedMember(dependencies, SELLER, 'Deals 4 Families', 3);
  await addApprovedMember(dependencies, CRITIC, 'Straight Talker', 60);

  for (const [index, { authorId, ageHours, text, reports }] of REPORTED_POSTS.entries()) {
    const postId = `seed-reported-post-${index}`;
    await createPost(backdateClock(dependencies, ageHours * HOUR_MS), authorId, postId, text);
    await fileReports(dependencies, { type: 'post', id: postId, parentId: null }, reports);
  }
  await createPost(backdateClock(dependencies, 5 * HOUR_MS), SELLER, 'seed-held-post', HELD_POST_TEXT);
  await seedReportedMessage(dependencies);
  await executeAs(backdateClock(dependencies, 26 * HOUR_MS), 'seed-chapter', proposePlace, {
    placeId: '5eed0000-0000-4000-8000-0000000000a1',
    name: 'Story Corner at the Community Garden',
    category: 'library',
    lat: 37.7531,
    lng: -122.4362,
    confirmedPublicPlace: true,
  });
}
