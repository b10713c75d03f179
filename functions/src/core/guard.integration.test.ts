import { defineContract } from '@kinroam/domain/callable';
import { z } from 'zod';
import { setUpTestBackend } from '../../test/testBackend';
import { defineMemberOperation } from './operation';

const { callOperation, createUser, clock } = setUpTestBackend();

const echoText = defineMemberOperation(
  defineContract({
    name: 'echoText',
    access: 'poster',
    request: z.object({ text: z.string() }),
    response: z.string(),
  }),
  async ({ user }, { text }) => `${user.displayName}: ${text}`,
);

test('the handler receives the user document and the parsed request', async () => {
  const user = await createUser({ displayName: 'Two Wheels' });
  expect(await callOperation(user, echoText, { text: 'hello' })).toBe('Two Wheels: hello');
});

test('a guest is refused', async () => {
  await expect(callOperation(null, echoText, { text: '' })).rejects.toMatchObject({
    reason: 'sign_in_required',
  });
});

test('a session older than sessionsValidAfter is refused', async () => {
  const user = await createUser({ sessionsValidAfter: clock.now() + 1 });
  await expect(callOperation(user, echoText, { text: '' })).rejects.toMatchObject({
    reason: 'session_expired',
  });
});

test('a malformed request is refused with the path of the invalid field', async () => {
  await expect(callOperation(await createUser(), echoText, { text: 1 })).rejects.toMatchObject({
    reason: 'invalid_request',
    message: expect.stringContaining('at text'),
  });
});
