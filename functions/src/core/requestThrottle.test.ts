import { createRequestThrottle, MAX_REQUESTS_PER_MINUTE } from './requestThrottle';

function createRequest(forwardedFor) {
  return { headers: { 'x-forwarded-for': forwardedFor } };
}

async function createExhaustedThrottle() {
  const throttleRequest = createRequestThrottle(Date);
  for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index++) {
    await throttleRequest(null, createRequest('192.0.2.1'));
  }
  return throttleRequest;
}

test('a guest past the limit is refused, whatever addresses the client prepends', async () => {
  const throttleRequest = await createExhaustedThrottle();
  await expect(throttleRequest(null, createRequest('192.0.2.9, 192.0.2.1'))).rejects.toMatchObject({
    reason: 'rate_limited',
  });
});

test('a member behind the same address has a separate limit', async () => {
  const throttleRequest = await createExhaustedThrottle();
  await expect(throttleRequest({ userId: 'member' }, createRequest('192.0.2.1'))).resolves.toBeUndefined();
});

describe('a client address that has used its own limit', () => {
  let throttleRequest;

  beforeEach(async () => {
    throttleRequest = createRequestThrottle(Date, { maxCount: 1, windowMs: 60_000 });
    await throttleRequest(null, createRequest('192.0.2.1'));
  });

  test('is refused with a new account too', async () => {
    await expect(throttleRequest({ userId: 'new' }, createRequest('192.0.2.1'))).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });

  test('does not limit another address', async () => {
    await expect(throttleRequest(null, createRequest('192.0.2.2'))).resolves.toBeUndefined();
  });
});
