import fc from 'fast-check';
import { countRemainingRequestMessages, filterSummaries, getSendRestriction } from '.';

const DIRECT = { kind: 'direct', memberIds: ['user', 'peer'], pendingMemberIds: [], requestMessageCount: 0 };

test.each([
  ['an accepted conversation', {}, [], null],
  ['a request with a message left', { pendingMemberIds: ['peer'], requestMessageCount: 2 }, [], null],
  ['a full request', { pendingMemberIds: ['peer'], requestMessageCount: 3 }, [], 'request_limit_reached'],
  ['a request to the sender', { pendingMemberIds: ['user'] }, [], 'own_request_pending'],
  ['a blocked peer', {}, ['peer'], 'peer_unavailable'],
  ['a deleted peer', { memberIds: ['user'] }, [], 'peer_unavailable'],
  ['a group with a blocked member', { kind: 'group' }, ['peer'], null],
])('the send restriction for %s', (_, overrides, hiddenUserIds, expected) => {
  expect(getSendRestriction({ ...DIRECT, ...overrides }, 'user', hiddenUserIds)).toBe(expected);
});

test('a group has no message limit once one invited member has joined', () => {
  const group = { memberIds: ['user', 'joined', 'invited'], pendingMemberIds: ['invited'] };
  expect(countRemainingRequestMessages({ ...group, requestMessageCount: 3 })).toBeNull();
});

describe('filterSummaries', () => {
  const userIdArbitrary = fc.constantFrom('first', 'second', 'third');
  const summariesArbitrary = fc.array(
    fc.record({
      peerId: fc.option(userIdArbitrary),
      lastMessage: fc.option(fc.record({ senderId: userIdArbitrary })),
    }),
  );

  test('leaves no trace of a hidden member', () => {
    fc.assert(
      fc.property(summariesArbitrary, userIdArbitrary, (summaries, hiddenUserId) => {
        expect(JSON.stringify(filterSummaries(summaries, [hiddenUserId]))).not.toContain(hiddenUserId);
      }),
    );
  });

  test('changes nothing when nobody is hidden', () => {
    fc.assert(
      fc.property(summariesArbitrary, (summaries) => {
        expect(filterSummaries(summaries, [])).toEqual(summaries);
      }),
    );
  });
});
