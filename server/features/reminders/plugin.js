import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { fileOf } from '../../answers.js';
import { listVehiclesFor, requireVehicle } from '../records/access.js';
import { listReminders } from '../records/derived.js';
import { loadUser } from '../sessions/users.js';
import { calendarOf } from './calendar.js';
import { tellDueReminders } from './tellDue.js';

const calendarSchema = {
  summary: 'The open deadlines of one vehicle, or of all, as an iCalendar file',
  querystring: z.object({ vehicleId: id.optional() }),
  response: fileOf('text/calendar'),
};

async function reminders(app) {
  app.timedWork.add('telling of reminders', (now) => tellDueReminders(app, now));

  app.get('/calendar.ics', { schema: calendarSchema }, async ({ userId, query }, reply) => {
    const { db } = app;
    const viewer = { userId, now: app.clock.now() };
    const vehicles = query.vehicleId
      ? [await requireVehicle(db, viewer, query.vehicleId)]
      : await listVehiclesFor(db, viewer);
    const { language } = await loadUser(db, userId);
    const deadlines = await listReminders(db, viewer, vehicles);
    reply.type('text/calendar; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="deadlines.ics"');
    return calendarOf(deadlines, { vehicles, language, now: viewer.now });
  });
}

export default fp(reminders, { name: 'reminders', dependencies: ['notices'] });
