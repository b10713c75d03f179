import { approveMember } from '@kinroam/functions/accounts/approveMember';
import { grantModeratorRole } from '@kinroam/functions/accounts/grantModeratorRole';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { ESTABLISHED_MEMBERS, MAIN_MEMBER, MODERATOR, NEW_MEMBER, PENDING_MEMBER } from './members';
import { registerMember, TEST_PASSWORD } from './registerMember';

export async function seedMembers(dependencies: Dependencies): Promise<void> {
  const approvedMembers = [NEW_MEMBER, ...ESTABLISHED_MEMBERS];
  await Promise.all(
    [MODERATOR, PENDING_MEMBER, ...approvedMembers].map((member) => registerMember(dependencies, member)),
  );
  await grantModeratorRole(dependencies, MODERATOR.email);
  await Promise.all(
    approvedMembers.map(({ id }) => executeAs(dependencies, MODERATOR.id, approveMember, { userId: id })),
  );
}

export function formatTestLogins(): string {
  return [
    `Test logins (password: ${TEST_PASSWORD})`,
    `  Established member  ${MAIN_MEMBER.email}`,
    `  New member          ${NEW_MEMBER.email}`,
    `  Pending member      ${PENDING_MEMBER.email}`,
    `  Moderator           ${MODERATOR.email}`,
  ].join('\n');
}
