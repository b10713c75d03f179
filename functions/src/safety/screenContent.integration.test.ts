import { DAY_MS } from '@kinroam/domain/time';
import { setUpTestBackend } from '../../test/testBackend';
import { screenContent } from './screenContent';

const { firestore, clock, createUser } = setUpTestBackend();
const LONG_TEXT = 'The sandpit by the north gate is shaded all afternoon.';

function screenText(user, id, text) {
  return firestore.runTransaction(async (transaction) => {
    const screening = await screenContent({ firestore, clock, user }, transaction, { id, text });
    screening.recordText();
    return screening.holdReason;
  });
}

test.each([
  [7 * DAY_MS - 1, 'link'],
  [7 * DAY_MS, null],
])('a link from an account aged %d ms gives %s', async (ageMs, expected) => {
  const user = await createUser({ createdAt: clock.now() - ageMs });
  expect(await screenText(user, 'first', 'See example.com')).toBe(expected);
});

test('the same text in other content is held', async () => {
  const user = await createUser();
  await screenText(user, 'first', LONG_TEXT);
  expect(await screenText(user, 'second', LONG_TEXT.toUpperCase())).toBe('repeated_text');
});

test('saving the same content again is not a repetition', async () => {
  const user = await createUser();
  await screenText(user, 'first', LONG_TEXT);
  expect(await screenText(user, 'first', LONG_TEXT)).toBeNull();
});

test('a short text can repeat', async () => {
  const user = await createUser();
  await screenText(user, 'first', 'Thank you!');
  expect(await screenText(user, 'second', 'Thank you!')).toBeNull();
});
