// The operator's commands. They read the same settings as the server, and may run beside it.
import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { Refusal } from '../domain/refusal.js';
import { buildApp } from './buildApp.js';
import { ConfigError, readConfig } from './config.js';
import { importPlaces } from './features/places/importPlaces.js';
import { PlacesFileError } from './features/places/readPlacesCsv.js';
import { addAdmin } from './features/providers/addAdmin.js';
import { textsIn } from './texts.js';

const MAX_PROBLEMS_SHOWN = 20;

async function withApp(task) {
  const app = await buildApp(readConfig(process.env));
  return task(app).finally(() => app.close());
}

program.name('node server/cli.js');

program
  .command('add-admin')
  .description('let someone verify providers')
  .argument('<contact...>', 'their phone number or e-mail')
  .action(async (words) => {
    const { user, isNew } = await withApp((app) => addAdmin(app, words.join(' ')));
    const account = isNew ? 'a new account' : (user.displayName ?? 'no name yet');
    console.log(`${user.phone ?? user.email} (${account}) is now an admin.`);
  });

program
  .command('import-places')
  .description('add places that owners can search from')
  .argument(
    '<csv>',
    'a file with name, lat and lng, and optionally kind, district, region, population',
  )
  .action(async (file) => {
    const bytes = await readFile(file);
    const { added, known, problems } = await withApp((app) => importPlaces(app, bytes));
    for (const { line, problem } of problems.slice(0, MAX_PROBLEMS_SHOWN)) {
      console.error(`Line ${line}: ${problem}`);
    }
    console.log(`Added ${added} places; ${known} were there already; skipped ${problems.length}.`);
    if (problems.length > 0) process.exitCode = 1;
  });

function explain(error) {
  if (error instanceof Refusal) return textsIn('en')(`errors.${error.reason}`);
  const isExpected = error instanceof ConfigError || error instanceof PlacesFileError;
  return isExpected || error.syscall ? error.message : error;
}

await program.parseAsync().catch((error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
