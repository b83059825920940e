// `await loadSchedule(tx, garageId)` gives what domain/garages/hours.js makes slots from.
import { hasDayWithoutSlot } from '../../../domain/garages/hours.js';
import { invalid } from '../../../domain/refusal.js';

export const scheduleColumns = ({ hours, closedDays, slotMinutes, bays }) => ({
  hours: JSON.stringify(hours),
  closedDays: JSON.stringify(closedDays),
  slotMinutes,
  bays,
});

export async function loadSchedule(db, garageId) {
  const row = await db
    .selectFrom('garages')
    .select(['hours', 'closedDays', 'slotMinutes', 'bays'])
    .where('garageId', '=', garageId)
    .executeTakeFirstOrThrow();
  return { ...row, hours: JSON.parse(row.hours), closedDays: JSON.parse(row.closedDays) };
}

export async function changeSchedule(tx, garageId, changes, today) {
  const schedule = { ...(await loadSchedule(tx, garageId)), ...changes };
  if (hasDayWithoutSlot(schedule)) throw invalid({ slotMinutes: 'slot_longer_than_day' });
  schedule.closedDays = schedule.closedDays.filter((date) => date >= today);
  await tx
    .updateTable('garages')
    .set(scheduleColumns(schedule))
    .where('garageId', '=', garageId)
    .execute();
}
