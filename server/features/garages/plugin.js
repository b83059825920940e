// Garages' hours and services. Bookings follow a new schedule through
//
//   app.garages.onSchedule(async (tx, garageId) => numberOfBookingsHit);
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id, optional, text } from '../../../domain/fields.js';
import { scheduleFields } from '../../../domain/garages/hours.js';
import { serviceFields } from '../../../domain/garages/services.js';
import { dateInTanzania } from '../../../domain/time.js';
import { NO_CONTENT, number, pageOf } from '../../answers.js';
import { nearbyQuery } from '../providers/nearest.js';
import { findListedProvider, findOwnProvider, lockApprovedProvider } from '../providers/queries.js';
import { foundGarageAnswer, garageAnswer, serviceAnswer } from './answers.js';
import { describeGarage, eraseGarage, searchGarages, setUpGarage } from './queries.js';
import { changeSchedule } from './schedule.js';
import { indexGarage, removeService, saveService } from './services.js';

const params = z.object({ id });
const schemas = {
  search: {
    summary: 'Approved garages, nearest first',
    querystring: nearbyQuery.extend({ service: optional(text(60)), q: optional(text(100)) }),
    response: { 200: pageOf(foundGarageAnswer) },
  },
  profile: {
    summary: "A garage's profile, hours and services",
    params,
    response: { 200: garageAnswer },
  },
  schedule: {
    summary: "Change my garage's hours, closed days, slot length or bays",
    params,
    body: scheduleFields.partial(),
    response: { 200: garageAnswer.extend({ bookingsHit: number }) },
  },
  addService: {
    summary: 'Add a service, or change its price',
    params,
    body: serviceFields,
    response: { 201: serviceAnswer },
  },
  removeService: {
    summary: 'Remove a service',
    params: params.extend({ serviceId: id }),
    response: NO_CONTENT,
  },
};

async function garages(app) {
  let followSchedule;
  app.decorate('garages', { onSchedule: (listener) => (followSchedule = listener) });

  /** Runs a change by the garage's operator, holding the lock on its `providers` row. */
  const asOperator = (request, change) =>
    app.transaction(async (tx) => {
      const garage = await lockApprovedProvider(tx, request.userId, request.params.id, 'garage');
      app.events.publish(tx, [garage.userId], 'garage.updated', { id: garage.id });
      return change(tx, garage);
    });

  app.get('/garages', { schema: schemas.search }, ({ query }) =>
    searchGarages(app.db, query, app.clock.now()),
  );
  app.get('/garages/:id', { schema: schemas.profile }, async (request) => {
    const garage = await findListedProvider(app.db, request.params.id, 'garage');
    return describeGarage(app.db, garage, app.clock.now());
  });
  app.patch('/garages/:id', { schema: schemas.schedule }, (request) =>
    asOperator(request, async (tx, garage) => {
      await changeSchedule(tx, garage.id, request.body, dateInTanzania(app.clock.now()));
      const bookingsHit = await followSchedule(tx, garage.id);
      return { ...(await describeGarage(tx, garage, app.clock.now())), bookingsHit };
    }),
  );
  app.post('/garages/:id/services', { schema: schemas.addService }, async (request, reply) => {
    const save = (tx, garage) => saveService(tx, garage.id, request.body);
    return reply.code(201).send(await asOperator(request, save));
  });
  const removal = { schema: schemas.removeService };
  app.delete('/garages/:id/services/:serviceId', removal, async (request, reply) => {
    await asOperator(request, (tx, garage) =>
      removeService(tx, garage.id, request.params.serviceId),
    );
    return reply.code(204).send();
  });

  app.providers.onChange(async (tx, provider, before, application) => {
    if (provider.role !== 'garage') return;
    if (application) {
      const when = { isFirst: !before, today: dateInTanzania(app.clock.now()) };
      await setUpGarage(tx, provider.id, when, application);
    }
    if (provider.searchText !== before?.searchText) await indexGarage(tx, provider.id);
  });
  app.accountData.register('garage', {
    async collect(db, userId) {
      const garage = await findOwnProvider(db, userId, 'garage');
      return garage ? describeGarage(db, garage, app.clock.now()) : null;
    },
    async erase(tx, userId) {
      const garage = await findOwnProvider(tx, userId, 'garage');
      if (garage) await eraseGarage(tx, garage.id);
    },
  });
}

export default fp(garages, { name: 'garages', dependencies: ['providers'] });
