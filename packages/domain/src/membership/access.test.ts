import { getAccessErrorReason } from '.';

test.each([
  [null, 'member', 'account', null],
  [null, 'member', 'reader', 'setup_incomplete'],
  ['pending', 'member', 'writer', null],
  ['pending', 'member', 'poster', 'awaiting_approval'],
  ['declined', 'member', 'poster', 'membership_declined'],
  ['warned', 'member', 'poster', 'warning_unacknowledged'],
  ['suspended', 'member', 'reader', null],
  ['suspended', 'member', 'writer', 'member_suspended'],
  ['active', 'member', 'poster', null],
  ['active', 'member', 'moderator', 'moderator_required'],
  ['active', 'moderator', 'moderator', null],
  ['suspended', 'moderator', 'moderator', 'member_suspended'],
])('status %s and role %s at level %s give %s', (memberStatus, role, level, expected) => {
  expect(getAccessErrorReason({ memberStatus, role }, level)).toBe(expected);
});
