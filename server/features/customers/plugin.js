// A garage's customers, for its operator alone. See follow.js for how the list is kept.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id, optional, text } from '../../../domain/fields.js';
import { dateInTanzania } from '../../../domain/time.js';
import {
  boolean,
  NO_CONTENT,
  number,
  numberOrNull,
  pageOf,
  string,
  stringOrNull,
  strings,
} from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import { freeFiles } from '../files/unheld.js';
import { findOwnProvider, requireServingProvider } from '../providers/queries.js';
import { eraseCustomer, unlist } from './erase.js';
import { followJob } from './follow.js';
import {
  customerIn,
  customersOf,
  listCustomers,
  listDueBack,
  listJobsOf,
  requireCustomer,
} from './queries.js';

const person = { id: string, name: stringOrNull, phone: stringOrNull, booksInApp: boolean };
const customer = z.object({ ...person, plates: strings, jobCount: number, lastJobAt: string });
const dueVehicle = z.object({ ...person, customerId: string, plate: string, dueBackOn: string });
const job = z.object({
  ...{ id: string, plate: string, serviceName: string, status: string },
  ...{ costTzs: numberOrNull, balanceTzs: numberOrNull, createdAt: string },
});

const params = z.object({ id });
const schemas = {
  list: {
    summary: "My garage's customers, the latest first; `q` is part of a name, number or plate",
    querystring: pageQuery.extend({ q: optional(text(100)) }),
    response: { 200: pageOf(customer) },
  },
  dueBack: {
    summary: 'The vehicles whose next service is near or past, by their last bill',
    querystring: pageQuery,
    response: { 200: pageOf(dueVehicle) },
  },
  one: { summary: 'One of my customers', params, response: { 200: customer } },
  jobs: {
    summary: "A customer's jobs, the latest first",
    ...{ params, querystring: pageQuery, response: { 200: pageOf(job) } },
  },
  erase: { summary: 'Erase a customer, keeping their bills', params, response: NO_CONTENT },
};

async function customers(app) {
  const { db } = app;
  app.bookings.onSaved(followJob);

  const serve = (url, schema, read) =>
    app.get(url, { schema }, async (request) =>
      read((await requireServingProvider(db, request.userId, 'garage')).id, request),
    );
  serve('/customers', schemas.list, (garageId, { query }) =>
    listCustomers(db, garageId, { ...query, q: query.q ?? '' }),
  );
  serve('/customers/due-back', schemas.dueBack, (garageId, { query }) =>
    listDueBack(db, garageId, dateInTanzania(app.clock.now()), query),
  );
  serve('/customers/:id', schemas.one, async (garageId, request) =>
    customerIn(await requireCustomer(db, garageId, request.params.id)),
  );
  serve('/customers/:id/jobs', schemas.jobs, async (garageId, request) =>
    listJobsOf(db, (await requireCustomer(db, garageId, request.params.id)).id, request.query),
  );

  app.delete('/customers/:id', { schema: schemas.erase }, async (request, reply) => {
    const fileIds = await app.transaction(async (tx) => {
      const garage = await requireServingProvider(tx, request.userId, 'garage');
      await lockRow(tx, 'providers', garage.id);
      const found = await requireCustomer(tx, garage.id, request.params.id);
      return eraseCustomer(app, tx, garage, found);
    });
    await freeFiles(app, fileIds);
    return reply.code(204).send();
  });

  app.accountData.register('customers', {
    async collect(source, userId) {
      const garage = await findOwnProvider(source, userId, 'garage');
      return garage ? (await customersOf(source, garage.id).execute()).map(customerIn) : [];
    },
    async erase(tx, userId) {
      await unlist(tx, 'ownerId', userId);
      const garage = await findOwnProvider(tx, userId, 'garage');
      if (garage) await unlist(tx, 'garageId', garage.id);
    },
  });
}

export default fp(customers, { name: 'customers', dependencies: ['bookings'] });
