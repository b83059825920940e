// A driver's phone works out their balance, so it must hold their terms and know when their time ended.
import { turnsOf } from '../../../domain/drivers/assignments.js';
import { entriesOf, rowsWith } from '../driving/queries.js';
import { rowFor } from '../records/rows.js';

export async function followTurns({ tx, write }, ownerId, written) {
  const rows = written.filter(({ resource }) => resource === 'assignments');
  for (const vehicleId of new Set(rows.map((row) => row.vehicleId))) {
    const entries = await entriesOf(tx, 'assignments', [vehicleId]);
    const byId = new Map(entries.map((entry) => [entry.row.id, entry]));
    const changed = turnsOf({ assignments: entries.map(({ record }) => record) }).flatMap(
      ({ id, until, lastDay }, index, turns) =>
        rowsWith(byId.get(id), { nextSince: lastDay === until ? null : turns[index + 1].since }),
    );
    // Accepting a share links an account with no edit, and so without the assignment's own entries.
    for (const resource of ['rates', 'excused-days']) {
      for (const { row, record } of await entriesOf(tx, resource, [vehicleId])) {
        const parentRow = byId.get(record.assignmentId)?.row;
        if (!parentRow || parentRow.driverId === row.driverId) continue;
        changed.push(rowFor(resource, record, { parentRow, previousRow: row }));
      }
    }
    if (changed.length > 0) await write(ownerId, changed);
  }
}
