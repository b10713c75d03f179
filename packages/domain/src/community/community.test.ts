import fc from 'fast-check';
import { getFeedCutoff } from './feed';
import { applyReaction, MAX_OWN_REACTION_COUNT } from './reactions';

function createPosts(...authorIds) {
  return authorIds.map((authorId, index) => ({ authorId, createdAt: authorIds.length - index }));
}

describe('getFeedCutoff', () => {
  test('shows the whole first page', () => {
    expect(getFeedCutoff(createPosts('other', 'other'), 0, 'user')).toBe(2);
  });

  test("withholds another member's new post", () => {
    expect(getFeedCutoff(createPosts('other', 'other'), 1, 'user')).toBe(1);
  });

  test("reveals the feed up to the member's own new post", () => {
    expect(getFeedCutoff(createPosts('other', 'user', 'other', 'other'), 1, 'user')).toBe(3);
  });

  test('never withholds every post', () => {
    const authorIds = fc.array(fc.constantFrom('user', 'other'), { minLength: 1 });
    fc.assert(
      fc.property(authorIds, fc.nat(12), (ids, previousCutoff) => {
        expect(getFeedCutoff(createPosts(...ids), previousCutoff, 'user')).toBeGreaterThanOrEqual(1);
      }),
    );
  });
});

describe('applyReaction', () => {
  test('lists a post once if its last reaction stands, and otherwise not at all', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 1 }), (reactions) => {
        const { postIds } = reactions.reduce((own, hasReacted) => applyReaction(own, 'post', hasReacted), {
          postIds: ['other'],
        });
        expect(postIds).toEqual(reactions.at(-1) ? ['other', 'post'] : ['other']);
      }),
    );
  });

  test('drops the oldest post at the limit', () => {
    const postIds = Array.from({ length: MAX_OWN_REACTION_COUNT }, (_, index) => `post-${index}`);
    expect(applyReaction({ postIds }, 'newest', true).postIds).toEqual([...postIds.slice(1), 'newest']);
  });
});
