import { Command } from 'commander';
import { writeRegions } from './regions/writeRegions';
import { runOperatorCommand } from './support/operatorCommand';
import { connectToProject, createProjectOption } from './support/targetProject';

const program = new Command('import:regions')
  .description('Load the GeoNames cities, divisions and countries that search uses. Safe to repeat.')
  .addOption(createProjectOption())
  .action(async ({ project }: { project?: string }) => {
    const { firestore } = await connectToProject(project);
    await writeRegions(firestore, 0, console.error);
  });

runOperatorCommand(() => program.parseAsync());
