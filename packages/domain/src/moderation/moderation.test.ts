import fc from 'fast-check';
import {
  getBaseStatus,
  getReinstatedStatus,
  isDuplicateReport,
  listAvailableActions,
  shouldAutoHide,
} from '.';
import { REPORT_REASONS } from '../safety';

test.each([
  ['post', 'spam', 2, false, false],
  ['post', 'spam', 3, false, true],
  ['post', 'spam', 9, true, false],
  ['post', 'child_privacy', 1, false, false],
  ['photo', 'spam', 1, false, false],
  ['photo', 'child_privacy', 1, true, true],
])(
  'a %s with %s from %d reporters, cleared %s, hides: %s',
  (targetType, reason, reporterCount, isCleared, expected) => {
    expect(shouldAutoHide({ targetType, reason, reporterCount, isCleared })).toBe(expected);
  },
);

test('a member or place is never hidden automatically', () => {
  const facts = fc.record({
    targetType: fc.constantFrom('user', 'place'),
    reason: fc.constantFrom(...REPORT_REASONS),
    reporterCount: fc.nat(),
    isCleared: fc.boolean(),
  });
  fc.assert(fc.property(facts, (value) => !shouldAutoHide(value)));
});

test.each([
  ['an open report', { state: 'open', contentVersion: 1 }, 'other', 2, true],
  ['an escalation to child privacy', { state: 'open', contentVersion: 1 }, 'child_privacy', 1, false],
  ['a dismissed report on unedited content', { state: 'dismissed', contentVersion: 1 }, 'spam', 1, true],
  ['a dismissed report on edited content', { state: 'dismissed', contentVersion: 1 }, 'spam', 2, false],
  ['a decided report on a member', { state: 'actioned', contentVersion: null }, 'spam', null, false],
])('isDuplicateReport after %s', (_title, earlierReport, reason, contentVersion, expected) => {
  expect(isDuplicateReport({ reason: 'spam', ...earlierReport }, reason, contentVersion)).toBe(expected);
});

test.each([
  ['post', 'visible', true, 'active', ['dismiss', 'hide', 'warn', 'suspend']],
  ['post', 'pending_review', false, 'active', ['release', 'hide', 'warn', 'suspend']],
  ['post', 'hidden', false, 'active', ['restore']],
  ['post', null, true, 'active', ['dismiss', 'warn', 'suspend']],
  ['review', 'visible', true, null, ['dismiss', 'hide']],
  ['place', 'pending_review', false, 'active', ['release', 'hide']],
  ['user', 'visible', false, 'pending', ['decline', 'suspend']],
  ['user', 'visible', false, 'suspended', ['reinstate', 'hide_all']],
])(
  'a %s that is %s, reported %s, by a %s author offers %j',
  (targetType, contentStatus, hasOpenReports, authorStatus, expected) => {
    expect(listAvailableActions({ targetType, contentStatus, hasOpenReports, authorStatus })).toEqual(
      expected,
    );
  },
);

test('no series of sanctions ends in approval of an unapproved member', () => {
  const sanctions = fc.array(fc.constantFrom('warned', 'suspended'), { minLength: 1 });
  fc.assert(
    fc.property(fc.constantFrom('pending', 'declined'), sanctions, (initialStatus, statuses) => {
      const baseStatus = [initialStatus, ...statuses].reduce(
        (recordedStatus, status) => getBaseStatus(status, recordedStatus),
        undefined,
      );
      expect([baseStatus, getReinstatedStatus(baseStatus)]).toEqual([initialStatus, 'pending']);
    }),
  );
});
