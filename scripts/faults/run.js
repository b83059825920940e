// npm run faults [kill|restart|disk|sms]: breaks servers of its own, on loopback. See docs/faults.md.
import { killUnderLoad } from './killUnderLoad.js';
import { fillDisk, restartPostgres, stopSmsGateway } from './outages.js';
import { withScratch } from './scratch.js';

const onBoth = (check) => ({
  SQLite: (scratch) => check(scratch, { onPostgres: false }),
  PostgreSQL: (scratch) => check(scratch, { onPostgres: true }),
});
const checks = {
  kill: onBoth(killUnderLoad),
  restart: { PostgreSQL: restartPostgres },
  disk: onBoth(fillDisk),
  sms: { SQLite: stopSmsGateway },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(checks);
if (!chosen.every((name) => Object.hasOwn(checks, name))) {
  console.error(`The checks are: ${Object.keys(checks).join(', ')}.`);
  process.exit(2);
}

for (const name of chosen) {
  for (const [database, check] of Object.entries(checks[name])) {
    try {
      console.log(`ok      ${name}, ${database}: ${await withScratch(check)}`);
    } catch (error) {
      console.error(`FAILED  ${name}, ${database}:`, error);
      process.exitCode = 1;
    }
  }
}
