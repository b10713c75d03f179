import { Command } from 'commander';
import { createImportContext, DEFAULT_CSV_ENCODING } from './place-import/importContext';
import { printListings } from './place-import/printListings';
import { readListings } from './place-import/readListings';
import { writeListings } from './place-import/writeListings';
import { formatCount } from './support/progress';
import { runOperatorCommand } from './support/operatorCommand';
import { connectToProject, createProjectOption } from './support/targetProject';

interface ImportOptions {
  project?: string;
  dryRun?: boolean;
  encoding: string;
}

async function importPlaces(filePaths: string[], options: ImportOptions): Promise<void> {
  const context = createImportContext(console.error, options.encoding);
  const project = options.dryRun ? null : await connectToProject(options.project);
  const listings = await readListings(filePaths, context);

  if (project === null) {
    await printListings(listings, process.stdout);
    context.log(context.summary.format());
    return;
  }
  const { createdCount, updatedCount, withdrawnCount } = await writeListings(project, listings, context);
  context.log(context.summary.format());
  context.log(
    `Created ${formatCount(createdCount)}, updated ${formatCount(updatedCount)}, hidden ${formatCount(withdrawnCount)}`,
  );
}

const program = new Command('import:places')
  .description('Adds the family places in OpenStreetMap extracts and CSV files to the directory.')
  .argument('<files...>', '.osm.pbf and CSV files')
  .addOption(createProjectOption())
  .option('--dry-run', 'write nothing, and print one JSON line per place')
  .option('--encoding <name>', 'the text encoding of the CSV files', DEFAULT_CSV_ENCODING)
  .action(importPlaces);

runOperatorCommand(() => program.parseAsync());
