import { z } from 'zod';
import { blockFields } from '../../../domain/bookings/fields.js';
import { choice, id, plate } from '../../../domain/fields.js';
import { notFound } from '../../../domain/refusal.js';
import { NO_CONTENT, pageOf } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { jobPageQuery } from '../jobs/reads.js';
import { assertMayServeJobs, findOwnProvider } from '../providers/queries.js';
import { blockAnswer, countsAnswer, plateAnswer } from './answers.js';
import { addBlock, listBlocks, removeBlock } from './bays.js';
import { countBookings, VIEWS } from './dashboard.js';
import { describePlate, searchByPlate } from './plates.js';

const params = z.object({ id });
const schemas = {
  bookings: {
    summary: "My garage's new, today's, upcoming or ended bookings",
    params,
    querystring: jobPageQuery.extend({ view: choice(VIEWS) }),
  },
  counts: {
    summary: 'How many bookings each list has, and how many bays are busy',
    params,
    response: { 200: countsAnswer },
  },
  search: {
    summary: "My garage's jobs on the plates that start so, or whose digits or last letters do",
    params,
    querystring: z.object({ plate }),
  },
  plate: {
    summary: "A plate's customer, open job and past work at my garage",
    params,
    querystring: z.object({ plate }),
    response: { 200: plateAnswer },
  },
  blocks: { summary: "My garage's blocked bays", params, response: { 200: pageOf(blockAnswer) } },
  block: {
    summary: 'Keep one bay out of use between two times',
    params,
    body: blockFields.extend({ id: id.optional() }),
    response: { 201: blockAnswer },
  },
  unblock: {
    summary: 'Free a blocked bay',
    params: params.extend({ blockId: id }),
    response: NO_CONTENT,
  },
};

async function ownGarageId(db, { userId, params }) {
  const garage = await findOwnProvider(db, userId, 'garage');
  if (garage?.id !== params.id) throw notFound();
  return assertMayServeJobs(garage).id;
}

export default async function dashboardRoutes(app, { jobs, clashes }) {
  const changeBlocks = (request, change) =>
    app.transaction(async (tx) => {
      const garageId = await ownGarageId(tx, request);
      await lockRow(tx, 'providers', garageId);
      app.events.publish(tx, [request.userId], 'garage.updated', { id: garageId });
      return change(tx, garageId);
    });

  const listSchema = { ...schemas.bookings, response: { 200: pageOf(jobs.answer) } };
  app.get('/garages/:id/bookings', { schema: listSchema }, async (request) => {
    await ownGarageId(app.db, request);
    const state = request.query.view === 'done' ? 'ended' : 'open';
    return jobs.list(app.db, request.userId, { ...request.query, as: 'garage', state });
  });
  app.get('/garages/:id/bookings/counts', { schema: schemas.counts }, async (request) =>
    countBookings(app.db, await ownGarageId(app.db, request), app.clock.now()),
  );
  const searchSchema = { ...schemas.search, response: listSchema.response };
  app.get('/garages/:id/bookings/search', { schema: searchSchema }, async (request) => {
    const garageId = await ownGarageId(app.db, request);
    const rows = await searchByPlate(app.db, garageId, request.query.plate);
    return wholeList(await jobs.describe(app.db, rows, request.userId));
  });
  app.get('/garages/:id/known-plate', { schema: schemas.plate }, async (request) =>
    describePlate(app.db, await ownGarageId(app.db, request), request.query.plate),
  );
  app.get('/garages/:id/blocks', { schema: schemas.blocks }, async (request) =>
    wholeList(await listBlocks(app.db, await ownGarageId(app.db, request), app.clock.now())),
  );
  app.post('/garages/:id/blocks', { schema: schemas.block }, async (request, reply) => {
    async function add(tx, garageId) {
      await refuseChangedCreate(tx, request.userId, 'bayBlocks', request.body);
      return addBlock(tx, garageId, request.body, app.clock.now());
    }
    return reply.code(201).send(await changeBlocks(request, add));
  });
  app.delete(
    '/garages/:id/blocks/:blockId',
    { schema: schemas.unblock },
    async (request, reply) => {
      await changeBlocks(request, async (tx, garageId) => {
        await removeBlock(tx, garageId, request.params.blockId);
        await clashes.relieve(tx, garageId);
      });
      return reply.code(204).send();
    },
  );
}
