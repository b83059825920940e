// Release 0.1.0 kept no list of what it imported. Each of its service records is noted as if a sheet
// had said it, so that importing that sheet again does not overrule a later correction or deletion.
import { createHash, randomUUID } from 'node:crypto';

const INVISIBLE =
  /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]|\u034f|[\ufe00-\ufe0f]/g;

function keyOf({ date, odometerKm, costTzs, description }) {
  const words = String(description)
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
  const facts = JSON.stringify([date, odometerKm, costTzs, words]);
  return createHash('sha256').update(facts).digest('base64url').slice(0, 12);
}

// It counts as undone, so that nobody is offered to undo it.
const NOTE = {
  ...{ target: 'history', fileName: '', count: 0, version: 0, memory: '{}' },
  undone: '{"undone":0,"kept":0}',
};

export async function up(db) {
  const createdAt = new Date().toISOString();
  const records = db
    .selectFrom('records')
    .where('resource', '=', 'service-records')
    .where('body', 'is not', null);
  const vehicles = await records.select(['vehicleId', 'ownerId']).distinct().execute();
  for (const { vehicleId, ownerId } of vehicles) {
    const rows = await records.select('body').where('vehicleId', '=', vehicleId).execute();
    const said = {};
    for (const key of rows.map(({ body }) => keyOf(JSON.parse(body)))) {
      said[key] = (said[key] ?? 0) + 1;
    }
    const id = randomUUID();
    await db
      .insertInto('imports')
      .values({ ...NOTE, id, ownerId, userId: ownerId, createdAt })
      .execute();
    await db
      .insertInto('importedVehicles')
      .values({ importId: id, vehicleId, said: JSON.stringify(said), entries: '[]' })
      .execute();
  }
}
