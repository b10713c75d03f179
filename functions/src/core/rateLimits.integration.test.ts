import { randomUUID } from 'node:crypto';
import { setUpTestBackend } from '../../test/testBackend';
import { checkRateLimit } from './rateLimits';

const { dependencies, firestore, clock } = setUpTestBackend();
const limit = { name: 'test', maxCount: 2, windowMs: 1_000 };

function recordEvent(subjectId) {
  return firestore.runTransaction(async (transaction) => {
    const writeCounter = await checkRateLimit(dependencies, transaction, limit, subjectId);
    writeCounter();
  });
}

test('an event past the limit is refused with the time at which the oldest event leaves the window', async () => {
  const subjectId = randomUUID();
  const startTime = clock.now();
  await recordEvent(subjectId);
  clock.advanceBy(400);
  await recordEvent(subjectId);

  await expect(recordEvent(subjectId)).rejects.toMatchObject({
    reason: 'rate_limited',
    retryAt: startTime + 1_000,
  });
});

test('an event is accepted once the window has passed', async () => {
  const subjectId = randomUUID();
  await recordEvent(subjectId);
  await recordEvent(subjectId);
  clock.advanceBy(1_000);

  await expect(recordEvent(subjectId)).resolves.toBeUndefined();
});
