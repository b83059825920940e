import { setImmediate as letOthersRun } from 'node:timers/promises';
import { notFound } from '../../../domain/refusal.js';
import { inChunks } from '../../database/portable.js';
import { accessToFleet } from '../records/access.js';
import { withRowWriter } from '../records/rowWriter.js';
import { saveVehicleRow } from '../records/vehicleRows.js';

const TRIES_UNLOCKED = 2;

async function versionOf(db, ownerId) {
  const owner = db.selectFrom('users').select('recordVersion').where('id', '=', ownerId);
  return (await owner.executeTakeFirstOrThrow()).recordVersion;
}

/**
 * Writes many of an owner's records, together or not at all. `prepare(db)` gives `{ rows, added, finish }`,
 * and `finish(tx, version)` the result. It runs before the transaction, during which SQLite's one
 * connection answers nobody else, and again if the owner's records have changed meanwhile.
 */
export async function writePrepared(app, { userId, ownerId }, prepare) {
  for (let tries = 0; ; tries += 1) {
    const version = await versionOf(app.db, ownerId);
    const ahead = tries < TRIES_UNLOCKED && (await prepare(app.db));
    const done = await app.transaction((tx) =>
      withRowWriter(app, tx, async ({ lockOwner, write }) => {
        const owner = await lockOwner(ownerId);
        if (!(await accessToFleet(tx, userId, ownerId))) throw notFound();
        if (ahead && owner.recordVersion !== version) return null;
        const { rows, added, finish } = ahead || (await prepare(tx));
        for (const [index, some] of [...inChunks(rows)].entries()) {
          await write(ownerId, some, index === 0 ? added : 0);
          for (const { resource, body } of some) {
            if (resource === 'vehicles') await saveVehicleRow(tx, JSON.parse(body));
          }
          await letOthersRun();
        }
        return { result: await finish(tx, owner.recordVersion) };
      }),
    );
    if (done) return done.result;
  }
}
