import { setUpRulesTest } from '../../test/rulesHarness';

const { testAccess } = setUpRulesTest();

testAccess('reviews/review', { authorId: 'owner', status: 'visible' }, {});
testAccess('photos/photo', { ownerId: 'owner', status: 'draft' }, {});
testAccess('photoBytes/photo.original', { ownerId: 'owner' }, {});
testAccess('users/owner/reviewedPlaces/place', { reviewId: 'review' }, {});
testAccess('places/place', { createdBy: 'owner', reviewTotals: { scoreSum: 5 } }, {});
