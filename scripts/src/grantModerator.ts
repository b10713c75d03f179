import { emailSchema } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { grantModeratorRole } from '@kinroam/functions/accounts/grantModeratorRole';
import { program } from 'commander';
import { CommandError, runOperatorCommand } from './support/operatorCommand';
import { connectToProject, createProjectOption } from './support/targetProject';

async function grantModerator(address: string, options: { project?: string }): Promise<void> {
  const email = emailSchema.safeParse(address);
  if (!email.success) throw new CommandError(`"${address}" is not a valid email address.`);
  try {
    const { displayName } = await grantModeratorRole(await connectToProject(options.project), email.data);
    console.log(`${email.data} (${displayName}) is now a moderator.`);
  } catch (error) {
    throw error instanceof OperationError ? new CommandError(error.message) : error;
  }
}

program
  .name('npm run grant:moderator --')
  .description('Gives the moderator role to a member who has verified their address and accepted the rules.')
  .argument('<email>', 'the address of the member')
  .addOption(createProjectOption())
  .action(grantModerator);

runOperatorCommand(() => program.parseAsync());
