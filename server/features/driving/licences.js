import {
  isOver,
  licenceHolder,
  peopleAmong,
  reminderHolder,
  turnsOf,
} from '../../../domain/drivers/assignments.js';
import { groupBy } from '../../../domain/groupBy.js';
import { NO_FILE } from '../../../domain/records/resources/defineResource.js';
import { LICENCE_FIELDS } from '../../../domain/records/resources/drivers.js';
import { dateInTanzania } from '../../../domain/time.js';
import { entriesOf, rowsWith } from './queries.js';

const COPIED = [...LICENCE_FIELDS, ...Object.keys(NO_FILE)];

/** Gives each of an owner's drivers one licence and one reminder. Past assignments stay as they were. */
export async function settleLicences({ app, tx, write }, ownerId) {
  const living = tx
    .selectFrom('vehicles')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where('soldOn', 'is', null);
  const entries = await entriesOf(tx, 'assignments', living);
  const byId = new Map(entries.map((entry) => [entry.record.id, entry]));
  const records = entries.map(({ record }) => record);
  const turns = [...groupBy(records, ({ vehicleId }) => vehicleId).values()].flatMap(
    (assignments) => turnsOf({ assignments }),
  );
  const today = dateInTanzania(app.clock.now());
  const rows = peopleAmong(turns).flatMap((all) => {
    const holder = licenceHolder(all);
    const licence = Object.fromEntries(COPIED.map((name) => [name, holder[name]]));
    const present = all.filter((turn) => !isOver(turn, today));
    const reminded = reminderHolder(present);
    return present.flatMap((turn) => {
      const isSame = LICENCE_FIELDS.every((name) => turn[name] === holder[name]);
      const fields = { ...(!isSame && licence), remindedElsewhere: turn !== reminded };
      return rowsWith(byId.get(turn.id), fields);
    });
  });
  if (rows.length > 0) await write(ownerId, rows);
}
