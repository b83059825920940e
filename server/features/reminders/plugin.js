// Deadlines come from sources, and reach each person together:
//
//   app.deadlines.addSource({ table, idColumn, orderColumn, load });
//
// `table` has a column `noticeAt`. Whatever changes who is told of a row, or when, sets it to now.
// `load(tx, ids, now)` gives a Map of id to `{ nextAt, deadlines }`, with one deadline for each
// person and each thing that still stands, due or not:
//
//   { userId, topic, said: { type, params, link }, due: { key, stage, at } or null }
//
// Given a fourth argument, `hasTime()`, it may leave out the ids that it had no time for.
// A `key` is told once. A `topic` that is no longer given settles all that was said of it.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { isOpen } from '../../../domain/records/reminders.js';
import { fileOf } from '../../answers.js';
import { listVehiclesFor, requireReadableVehicle } from '../records/access.js';
import { listReminders } from '../records/derived.js';
import { loadUser } from '../sessions/users.js';
import { MAX_EVENTS } from './calendar.js';
import { DEADLINES, wordDeadlines } from './messages.js';
import { tellDueReminders } from './tellDue.js';
import { erase, itemOf, rowsOfUser } from './told.js';
import { vehicleDeadlines } from './vehicleDeadlines.js';

const CALENDAR = new URL('calendar.js', import.meta.url);
const calendarSchema = {
  summary: 'The open deadlines of one vehicle, or of all, as an iCalendar file',
  querystring: z.object({ vehicleId: id.optional() }),
  response: fileOf('text/calendar'),
};

async function reminders(app) {
  const sources = new Map();
  app.decorate('deadlines', { sources, addSource: (source) => sources.set(source.table, source) });
  app.deadlines.addSource(vehicleDeadlines(app));
  app.messages.addKind(DEADLINES, {
    word: (tx, messages, now) => wordDeadlines(app, tx, messages, now),
    byDayOnly: true,
  });
  app.accountData.register('toldDeadlines', {
    collect: async (db, userId) => (await rowsOfUser(db, userId).execute()).map(itemOf),
    erase,
  });
  app.timedWork.add('telling of reminders', (now) => tellDueReminders(app, now));

  app.get('/calendar.ics', { schema: calendarSchema }, async ({ userId, query }, reply) => {
    const { db } = app;
    const viewer = { userId, now: app.clock.now() };
    const vehicles = query.vehicleId
      ? [await requireReadableVehicle(db, viewer, query.vehicleId)]
      : await listVehiclesFor(db, viewer);
    const { language } = await loadUser(db, userId);
    const deadlines = await listReminders(db, viewer, vehicles, {
      most: MAX_EVENTS + 1,
      matches: isOpen,
    });
    const input = { reminders: deadlines, vehicles, language, now: viewer.now };
    const calendar = await app.inWorker(CALENDAR, 'calendarOf', input, { accountId: userId });
    reply.type('text/calendar; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="deadlines.ics"');
    return calendar;
  });
}

export default fp(reminders, { name: 'reminders', dependencies: ['notices'] });
