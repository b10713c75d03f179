import { setUpRulesTest } from '../../test/rulesHarness';

const { testAccess } = setUpRulesTest();
const READ = ['get', 'list'];

testAccess('users/owner/trips/trip', { revision: 1 }, { owner: READ });
testAccess('users/owner/trips/trip/tripPlaces/place', { revision: 1 }, { owner: READ });
testAccess('users/owner/tripSync/state', { revision: 1 }, {});
