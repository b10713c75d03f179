import { HOUR_MS, MINUTE_MS } from '@kinroam/domain/time';
import { saveComment } from '@kinroam/functions/community/saveComment';
import { savePost } from '@kinroam/functions/community/savePost';
import { setGroupMembership } from '@kinroam/functions/community/setGroupMembership';
import { setReaction } from '@kinroam/functions/community/setReaction';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import path from 'node:path';
import { backdateClock } from './backdateClock';
import { listCityPlaces } from './listCityPlaces';
import { ESTABLISHED_MEMBERS, MAIN_MEMBER } from './members';
import { POSTS, type PostDescription } from './postTexts';
import { uploadSeedPhoto } from './uploadSeedPhoto';

const COMMENT_INTERVAL_MS = 25 * MINUTE_MS;

async function seedPost(
  dependencies: Dependencies,
  { author, ageHours, groupId, text, comments = [] }: PostDescription,
  { postId, placeId, filePaths }: { postId: string; placeId: string | null; filePaths: string[] },
): Promise<void> {
  const authorId = `seed-${author}`;
  const ageMs = ageHours * HOUR_MS;
  const postDependencies = backdateClock(dependencies, ageMs);
  const photoIds: string[] = [];
  for (const filePath of filePaths)
    photoIds.push(await uploadSeedPhoto(postDependencies, authorId, filePath));
  await executeAs(postDependencies, authorId, savePost, { postId, text, groupId, placeId, photoIds });

  for (const [index, [commenter, commentText]] of comments.entries()) {
    const commentDependencies = backdateClock(dependencies, ageMs - (index + 1) * COMMENT_INTERVAL_MS);
    const request = { postId, commentId: `${postId}-comment-${index}`, text: commentText };
    await executeAs(commentDependencies, `seed-${commenter}`, saveComment, request);
  }
}

/** Round by round, so that concurrent requests differ in both post and member and never contend. */
async function seedReactions(dependencies: Dependencies): Promise<void> {
  for (const round of ESTABLISHED_MEMBERS.keys()) {
    await Promise.all(
      POSTS.map(async ({ reactionCount }, index) => {
        const member = ESTABLISHED_MEMBERS[(index * 3 + round) % ESTABLISHED_MEMBERS.length];
        if (member === undefined || round >= reactionCount) return;
        await executeAs(dependencies, member.id, setReaction, {
          postId: `seed-post-${index}`,
          hasReacted: true,
        });
      }),
    );
  }
}

export async function seedPosts(
  dependencies: Dependencies,
  placeDataDirectory: string | null,
): Promise<void> {
  const places = await listCityPlaces(dependencies.firestore);
  for (const [index, post] of [...POSTS.entries()].reverse()) {
    const { placeNamePattern, photoPaths = [] } = post;
    await seedPost(dependencies, post, {
      postId: `seed-post-${index}`,
      placeId: places.find(({ name }) => placeNamePattern?.test(name))?.id ?? null,
      filePaths:
        placeDataDirectory === null
          ? []
          : photoPaths.map((photoPath) => path.join(placeDataDirectory, 'photos', photoPath)),
    });
  }
  await seedReactions(dependencies);
  for (const groupId of ['days_out', 'rainy_days'] as const) {
    await executeAs(dependencies, MAIN_MEMBER.id, setGroupMembership, { groupId, isMember: true });
  }
}
