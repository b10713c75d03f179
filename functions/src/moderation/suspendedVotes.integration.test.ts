import { createModerationFixtures, createTarget } from '../../test/moderationFixtures';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { voteOnAmenities } from '../reviews/voteOnAmenities';

const backend = setUpTestBackend();
const { firestore, createUser, callOperation } = backend;
const { writeReview, decideTarget, createDecision, sendDecision, readTarget } =
  createModerationFixtures(backend);

let voter, member, place;
beforeEach(async () => {
  [voter, place] = [await createUser(), await storePlace(firestore)];
  member = createTarget('user', voter.id);
  for (const user of [voter, await createUser()]) {
    await callOperation(user, voteOnAmenities, { placeId: place.id, amenityAnswers: { fenced: 'yes' } });
  }
});

async function readYesCount() {
  return (await readTarget(createTarget('place', place.id))).amenityVotes.fenced.yesCount;
}

test('a suspension alone leaves the votes, as it leaves reviews', async () => {
  await decideTarget(member, 'suspend');
  expect(await readYesCount()).toBe(2);
});

test('"Hide everything" withdraws the votes once, also when it is retried', async () => {
  const decision = await createDecision(member, 'suspend', { shouldHideAllContent: true });
  await sendDecision(decision);
  await sendDecision(decision);
  expect(await readYesCount()).toBe(1);
});

test('the withdrawn votes of a reviewer stay withdrawn when the review is restored', async () => {
  const review = await writeReview(voter, place);
  await decideTarget(member, 'suspend', { shouldHideAllContent: true });
  await decideTarget(review, 'restore');
  expect(await readYesCount()).toBe(1);
});
