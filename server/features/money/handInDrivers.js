// A driver sees the hand-ins that the owner entered for them, so each names its driver's account.
import { groupBy } from '../../../domain/groupBy.js';
import { turnOfEntry } from '../../../domain/money/handIns.js';
import { entriesOf, rowsWith } from '../driving/queries.js';
import { findRows } from '../records/queries.js';
import { recordIn } from '../records/rows.js';

/** The hand-ins whose driver these rows of one vehicle may have changed, as they are stored now. */
async function handInsTouchedBy(tx, vehicleId, rows) {
  if (rows.some(({ resource }) => resource === 'assignments')) {
    return entriesOf(tx, 'hand-ins', [vehicleId]);
  }
  const stored = await findRows(
    tx,
    rows.map(({ id }) => id),
  );
  return stored.filter(({ body }) => body).map((row) => ({ row, record: recordIn(row) }));
}

export async function followHandIns({ tx, write }, ownerId, written) {
  const rows = written.filter(({ resource }) => ['assignments', 'hand-ins'].includes(resource));
  for (const [vehicleId, own] of groupBy(rows, (row) => row.vehicleId)) {
    const assignments = await entriesOf(tx, 'assignments', [vehicleId]);
    const turnOf = turnOfEntry({ assignments: assignments.map(({ record }) => record) });
    const accountOf = (handIn) =>
      handIn.byDriver && !handIn.assignmentId ? handIn.createdBy : turnOf(handIn)?.driverUserId;
    const changed = (await handInsTouchedBy(tx, vehicleId, own)).flatMap((entry) =>
      rowsWith(entry, { driverUserId: accountOf(entry.record) ?? null }),
    );
    if (changed.length > 0) await write(ownerId, changed);
  }
}
