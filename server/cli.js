#!/usr/bin/env node
// The installed command: the server, and the operator's tasks, which read the same settings.
import { readFile } from 'node:fs/promises';
import { program } from 'commander';
import { readConfig } from './config.js';
import { importPlaces } from './features/places/importPlaces.js';
import { addAdmin } from './features/providers/addAdmin.js';
import { backUp } from './operations/backUp.js';
import { explain } from './operations/explain.js';
import { noteBackup } from './operations/lastBackup.js';
import { moveToPostgres } from './operations/moveToPostgres.js';
import { progressOn } from './operations/progress.js';
import { restore } from './operations/restore.js';
import { whereDataIs } from './operations/storedData.js';
import { buildOnStoredData, serve } from './serve.js';
import { version } from './version.js';

const MAX_PROBLEMS_SHOWN = 20;
const progress = progressOn(process.stderr);
const config = () => readConfig(process.env);

async function withApp(task) {
  const app = await buildOnStoredData(config());
  return task(app).finally(() => app.close());
}

function reportProblems(lines) {
  for (const line of lines.slice(0, MAX_PROBLEMS_SHOWN)) console.error(line);
  if (lines.length > MAX_PROBLEMS_SHOWN) console.error(`${lines.length} in all.`);
  if (lines.length > 0) process.exitCode = 1;
}

program
  .name('gari-langu')
  .description('The Gari Langu server. With no command, it serves the API and the web app.')
  .version(version)
  .helpCommand(true)
  .allowExcessArguments()
  .action(async (options, { args: [word] }) => {
    if (word) program.error(`Unknown command "${word}". See --help.`);
    await serve(await buildOnStoredData(config()));
  })
  .addHelpText(
    'after',
    `
Settings are environment variables. docs/operating.md has them all.
  PORT, HOST    where to listen (3000, 127.0.0.1)
  DATA_DIR      stored files and the SQLite database (./data)
  DATABASE_URL  a PostgreSQL database to use instead of SQLite`,
  );

const task = (name, description) =>
  program.command(name).description(description).allowExcessArguments(false);

task('add-admin', 'let someone verify providers')
  .argument('<contact...>', 'their phone number or e-mail')
  .action(async (words) => {
    const { user, isNew } = await withApp((app) => addAdmin(app, words.join(' ')));
    const account = isNew ? 'a new account' : (user.displayName ?? 'no name yet');
    console.log(`${user.phone ?? user.email} (${account}) is now an admin.`);
  });

task('import-places', 'add places that owners can search from')
  .argument(
    '<csv>',
    'a file with name, lat and lng, and optionally kind, district, region, population',
  )
  .action(async (file) => {
    const bytes = await readFile(file);
    const { added, known, problems } = await withApp((app) => {
      progress('Reading and storing places');
      return importPlaces(app, bytes);
    });
    reportProblems(problems.map(({ line, problem }) => `Line ${line}: ${problem}`));
    console.log(`Added ${added} places; ${known} were there already; skipped ${problems.length}.`);
  });

task('backup', 'copy the database and the files, also while serving')
  .argument('<folder>', 'a new folder for the backup')
  .action(async (target) => {
    console.log(`Backing up ${whereDataIs(config())}.`);
    const { folder, accounts, files, lost } = await backUp(config(), target, { progress });
    reportProblems(lost.map((file) => `Missing from DATA_DIR, and so from the backup: ${file}`));
    console.log(`The backup is in ${folder} (accounts: ${accounts}, files: ${files}).`);
    if (lost.length > 0) return;
    await noteBackup(config(), new Date().toISOString()).catch(({ code }) =>
      console.warn(`The status screen will not show it: DATA_DIR cannot be written (${code}).`),
    );
  });

task('restore', 'put a backup into an empty DATA_DIR, and an empty DATABASE_URL if set')
  .argument('<folder>', 'a backup')
  .option('--exact', 'keep sign-ins and unsent messages: nothing was served after this backup')
  .action(async (source, { exact }) => {
    const { createdAt, accounts, files } = await restore(config(), source, { exact, progress });
    console.log(`Restored the backup of ${createdAt} (accounts: ${accounts}, files: ${files}).`);
    console.log(`Data: ${whereDataIs(config())}.${exact ? '' : ' Everyone must sign in again.'}`);
  });

task('move-to-postgres', "copy DATA_DIR's SQLite database into the empty DATABASE_URL").action(
  async () => {
    const { rows, keptAs } = await moveToPostgres(config(), { progress });
    console.log(`Moved ${rows} rows. Data: ${whereDataIs(config())}.`);
    console.log(`Start the server with these same settings. The old database is now ${keptAs}.`);
  },
);

await program.parseAsync().catch((error) => {
  console.error(explain(error));
  process.exit(1);
});
