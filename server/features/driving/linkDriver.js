import { isOver, turnsOf } from '../../../domain/drivers/assignments.js';
import { dateInTanzania } from '../../../domain/time.js';
import { hasNumber } from '../records/driverLink.js';
import { withRowWriter } from '../records/rowWriter.js';
import { loadUser } from '../sessions/users.js';
import { entriesOf, rowsWith } from './queries.js';

/** Someone who accepts a share becomes the driver who was entered with their number. */
export async function linkDriver(app, tx, { vehicleId, userId, contact }) {
  const person = { contact, phone: (await loadUser(tx, userId)).phone };
  const today = dateInTanzania(app.clock.now());
  async function theirs() {
    const entries = await entriesOf(tx, 'assignments', [vehicleId]);
    const turns = turnsOf({ assignments: entries.map(({ record }) => record) }).filter(
      (turn) => !turn.driverUserId && hasNumber(person, turn.phone) && !isOver(turn, today),
    );
    return entries.filter(({ row }) => turns.some(({ id }) => id === row.id));
  }
  const [first] = await theirs();
  if (!first) return;
  await withRowWriter(app, tx, async ({ lockOwner, write }) => {
    await lockOwner(first.row.ownerId);
    const rows = (await theirs()).flatMap((entry) => rowsWith(entry, { driverUserId: userId }));
    await write(first.row.ownerId, rows);
  });
}
