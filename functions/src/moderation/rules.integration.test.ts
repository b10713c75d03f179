import { setUpRulesTest } from '../../test/rulesHarness';

const { testAccess } = setUpRulesTest();

testAccess('moderationCases/case', { authorId: 'owner', state: 'open' }, {});
testAccess('reports/report', { reporterId: 'owner', state: 'open' }, {});
testAccess('auditLog/entry', { memberId: 'owner', action: 'warn' }, {});
testAccess('clearances/case', { contentVersion: 1 }, {});
testAccess('users/owner/moderation/standing', { status: 'warned', baseStatus: 'active' }, {});
