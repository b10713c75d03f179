import { getUserReference } from '../src/core/users';
import { OPERATIONS } from '../src/createFunctions';
import { setUpTestBackend } from './testBackend';

const { dependencies, firestore, clock, createUser } = setUpTestBackend();

/** Written out and not read from the contracts, so that a new callable or a changed level needs a change here. */
const CALLABLES_BY_LEVEL = {
  public: [
    'findNearestFacilities',
    'getNearestCity',
    'getPlace',
    'getReviewOverview',
    'listPlacePhotos',
    'listPlaces',
    'listReviews',
    'queryMap',
    'redeemSignInLink',
    'requestSignInLink',
    'searchPlaces',
  ],
  authenticated: ['ensureUser'],
  account: [
    'acceptRules',
    'deleteAccount',
    'exportAccountData',
    'exportPhotos',
    'registerPushToken',
    'resetProfile',
    'revokeOlderSessions',
    'setBlock',
    'setDisplayName',
  ],
  reader: ['getStanding', 'getSuggestions', 'listOwnReviews', 'listProposedPlaces', 'listTripUpdates'],
  writer: [
    'acceptConversation',
    'acknowledgeWarning',
    'applyTripEdits',
    'createReport',
    'deleteComment',
    'deletePost',
    'deleteReview',
    'findIndoorAlternatives',
    'findStopAlternatives',
    'generateItinerary',
    'leaveConversation',
    'setGroupMembership',
  ],
  poster: [
    'createGroupConversation',
    'findSimilarPlaces',
    'inviteGroupMembers',
    'openDirectConversation',
    'proposePlace',
    'saveComment',
    'savePost',
    'saveReview',
    'sendMessage',
    'setReaction',
    'uploadPhoto',
    'voteOnAmenities',
  ],
  moderator: [
    'approveMember',
    'correctPlace',
    'countModerationQueues',
    'decideCase',
    'getModerationCase',
    'listModerationQueue',
  ],
};
const LEVELS = Object.keys(CALLABLES_BY_LEVEL);

/** Each caller is refused from `refusedFrom` upwards. `changes` are applied to an active moderator. */
const CALLERS = [
  { name: 'a guest', changes: null, refusedFrom: 'authenticated', reason: 'sign_in_required' },
  {
    name: 'a revoked session',
    changes: { sessionsValidAfter: clock.now() + 1 },
    refusedFrom: 'account',
    reason: 'session_expired',
  },
  {
    name: 'a user in setup',
    changes: { memberStatus: null },
    refusedFrom: 'reader',
    reason: 'setup_incomplete',
  },
  {
    name: 'a suspended member',
    changes: { memberStatus: 'suspended' },
    refusedFrom: 'writer',
    reason: 'member_suspended',
  },
  {
    name: 'a pending member',
    changes: { memberStatus: 'pending' },
    refusedFrom: 'poster',
    reason: 'awaiting_approval',
  },
  {
    name: 'a declined member',
    changes: { memberStatus: 'declined' },
    refusedFrom: 'poster',
    reason: 'membership_declined',
  },
  {
    name: 'a warned member',
    changes: { memberStatus: 'warned' },
    refusedFrom: 'poster',
    reason: 'warning_unacknowledged',
  },
  {
    name: 'a non-moderator',
    changes: { role: 'member' },
    refusedFrom: 'moderator',
    reason: 'moderator_required',
  },
];

/** The guard runs before validation, so a null request shows an admitted caller without running the handler. */
async function getOutcomes(identity) {
  const entries = OPERATIONS.map(async ({ contract, execute }) => {
    const reason = await execute(dependencies, identity, null).catch((error) => error.reason);
    return [contract.name, reason === 'invalid_request' ? 'admitted' : reason];
  });
  return Object.fromEntries(await Promise.all(entries));
}

function getExpectedOutcomes(refusedLevels, reason) {
  return Object.fromEntries(
    LEVELS.flatMap((level) =>
      CALLABLES_BY_LEVEL[level].map((name) => [name, refusedLevels.includes(level) ? reason : 'admitted']),
    ),
  );
}

test('the table lists every callable once', () => {
  const deployedNames = OPERATIONS.map(({ contract }) => contract.name);
  expect(Object.values(CALLABLES_BY_LEVEL).flat().sort()).toEqual(deployedNames.sort());
});

test.each(CALLERS)(
  '$name is refused from level $refusedFrom, with an identity that was admitted just before',
  async ({ changes, refusedFrom, reason }) => {
    const { id } = await createUser({ role: 'moderator' });
    const identity = { userId: id, signedInAt: clock.now() };
    expect(await getOutcomes(identity)).toEqual(getExpectedOutcomes([]));

    if (changes !== null) await getUserReference(firestore, id).update(changes);
    const refusedLevels = LEVELS.slice(LEVELS.indexOf(refusedFrom));
    expect(await getOutcomes(changes && identity)).toEqual(getExpectedOutcomes(refusedLevels, reason));
  },
);
