import { getPlaceContract } from '@kinroam/domain/places';
import express from 'express';
import { once } from 'node:events';
import { createCallable } from './callable';
import { definePublicOperation } from './operation';

jest.mock('firebase-functions/logger');

const operation = definePublicOperation(getPlaceContract, jest.fn());
const callable = createCallable(operation, { clock: Date });
let server;

async function postBody(body, contentType = 'application/json') {
  const response = await fetch(`http://127.0.0.1:${server.address().port}`, {
    method: 'POST',
    headers: { 'Content-Type': contentType, Connection: 'close' },
    body,
  });
  return (await response.json()).error;
}

beforeAll(async () => {
  server = express()
    .use(express.json({ limit: '10mb' }), callable)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => once(server.close(), 'close'));

test.each([
  ['a text of 8 MB', `{"placeId":"${'x'.repeat(8_000_000)}"}`],
  ['100,000 nested lists', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ['100,000 nested objects', `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`],
  ['an unknown @type', '{"placeId":"park","extra":[{"@type":"unknown"}]}'],
])('%s is refused as invalid_request', async (_description, data) => {
  expect(await postBody(`{"data":${data}}`)).toMatchObject({ details: { reason: 'invalid_request' } });
});

test.each([
  ['a wrong content type', '{"data":{}}', 'text/plain'],
  ['a body without data', '{}', 'application/json'],
])('%s is refused as an invalid argument', async (_description, body, contentType) => {
  expect(await postBody(body, contentType)).toMatchObject({ status: 'INVALID_ARGUMENT' });
});

test('the function is deployed as a callable with its runtime options', () => {
  expect(callable.__endpoint).toMatchObject({ callableTrigger: {}, availableMemoryMb: 256 });
});
