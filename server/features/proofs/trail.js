// A vehicle's trail: what its readings, plate, make and chassis number were before a late change.
// Nothing takes a row off it while the vehicle exists.
import { changesBetween, isSettled } from '../../../domain/history/trail.js';
import { groupBy } from '../../../domain/groupBy.js';
import { inChunks } from '../../database/portable.js';
import { recordIn } from '../records/rows.js';

const keyOf = ({ recordId, field }) => `${recordId} ${field}`;

function changesIn(row) {
  const before = recordIn(row.replaced);
  const entry = { vehicleId: row.vehicleId, recordId: row.id, enteredAt: before.createdAt };
  return changesBetween(before, recordIn(row)).map((change) => ({ ...entry, ...change }));
}

/** When each field that began blank was filled in. Only the first time is noted, so its week never restarts. */
async function filledTimes(tx, changes) {
  const times = new Map();
  for (const [vehicleId, ofVehicle] of groupBy(changes, (change) => change.vehicleId)) {
    for (const ids of inChunks(ofVehicle.map(({ recordId }) => recordId))) {
      const rows = await tx
        .selectFrom('vehicleTrail')
        .select(['recordId', 'field', 'at'])
        .where((eb) => eb.and({ vehicleId, kind: 'filled' }))
        .where('recordId', 'in', ids)
        .execute();
      for (const row of rows) times.set(keyOf(row), row.at);
    }
  }
  return times;
}

/** A follower of the record: see records/plugin.js. */
export async function noteTrail({ app, tx }, ownerId, rows) {
  const at = app.clock.now();
  const changes = rows.filter(({ replaced }) => replaced).flatMap(changesIn);
  const filledAt = await filledTimes(tx, changes);
  const noted = [];
  for (const { enteredAt, was, ...change } of changes) {
    const filled = filledAt.get(keyOf(change));
    if (change.kind === 'filled' ? filled : !isSettled(filled ?? enteredAt, at)) continue;
    if (change.kind === 'filled') filledAt.set(keyOf(change), at);
    noted.push({ ...change, at, position: noted.length, was: JSON.stringify(was) });
  }
  for (const chunk of inChunks(noted)) await tx.insertInto('vehicleTrail').values(chunk).execute();
}

/** The changes that a buyer is told of, oldest first. */
export async function trailOf(db, vehicleId) {
  const rows = await db
    .selectFrom('vehicleTrail')
    .select(['recordId', 'field', 'kind', 'at', 'was'])
    .where('vehicleId', '=', vehicleId)
    .where('kind', '!=', 'filled')
    .orderBy('at')
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, was: JSON.parse(row.was) }));
}

/** For a sale. `recordIds` maps the id of each entry that went along to that of its copy. */
export async function moveTrail(tx, { fromVehicleId, toVehicleId, recordIds }) {
  const trail = tx.selectFrom('vehicleTrail').select('recordId').distinct();
  for (const { recordId } of await trail.where('vehicleId', '=', fromVehicleId).execute()) {
    await tx
      .updateTable('vehicleTrail')
      .set({ vehicleId: toVehicleId, recordId: recordIds.get(recordId) ?? recordId })
      .where((eb) => eb.and({ vehicleId: fromVehicleId, recordId }))
      .execute();
  }
}
