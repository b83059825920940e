import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { spaceFields } from '../../../domain/parking/spaces.js';
import { NO_CONTENT, pageOf } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import {
  assertMayServeJobs,
  findListedProvider,
  findOwnProvider,
  lockOwnProvider,
  requireServingProvider,
} from '../providers/queries.js';
import { occupancyAnswer, spaceAnswer } from './answers.js';
import { publishOccupancy, readOccupancy } from './availability.js';
import {
  addSpace,
  changeSpace,
  listPublicSpaces,
  listSpaces,
  loadSpace,
  removeSpace,
} from './spaces.js';

const params = z.object({ id });
const schemas = {
  list: {
    summary: "My yard's spaces by label or, with yardId, those that another yard has in use",
    querystring: pageQuery.extend({ yardId: id.optional() }),
    response: { 200: pageOf(spaceAnswer) },
  },
  one: { summary: 'A space of my yard', params, response: { 200: spaceAnswer } },
  add: {
    summary: 'Add a space to my yard',
    body: spaceFields.extend({ id: id.optional(), yardId: id.optional() }),
    response: { 201: spaceAnswer },
  },
  change: {
    summary: 'Change a space; reservations already made keep their rate',
    params,
    body: spaceFields.partial(),
    response: { 200: spaceAnswer },
  },
  remove: { summary: 'Remove a space that is not reserved', params, response: NO_CONTENT },
  occupancy: {
    summary: "My yard's vehicles checked in, over its active spaces",
    response: { 200: occupancyAnswer },
  },
};

export default async function spaceRoutes(app) {
  const myYardId = async ({ userId }) => (await requireServingProvider(app.db, userId, 'yard')).id;

  async function changeMyYard(request, change) {
    const yardId = await myYardId(request);
    return app.transaction(async (tx) => {
      const yard = assertMayServeJobs(await lockOwnProvider(tx, request.userId, yardId));
      const result = await change(tx, yardId);
      await publishOccupancy(app, tx, yard);
      return result;
    });
  }

  app.get('/occupancy', { schema: schemas.occupancy }, async (request) =>
    readOccupancy(app.db, await myYardId(request)),
  );
  app.get('/parking-spaces', { schema: schemas.list }, async (request) => {
    const { yardId, ...page } = request.query;
    if (yardId && yardId !== (await findOwnProvider(app.db, request.userId, 'yard'))?.id) {
      return listPublicSpaces(app.db, (await findListedProvider(app.db, yardId, 'yard')).id, page);
    }
    return listSpaces(app.db, await myYardId(request), page);
  });
  app.get('/parking-spaces/:id', { schema: schemas.one }, async (request) =>
    loadSpace(app.db, await myYardId(request), request.params.id),
  );
  app.post('/parking-spaces', { schema: schemas.add }, async (request, reply) => {
    async function add(tx, yardId) {
      await refuseChangedCreate(tx, request.userId, 'parkingSpaces', request.body);
      return addSpace(tx, yardId, request.body);
    }
    return reply.code(201).send(await changeMyYard(request, add));
  });
  app.patch('/parking-spaces/:id', { schema: schemas.change }, (request) =>
    changeMyYard(request, async (tx, yardId) => {
      const { space, relabelled } = await changeSpace(tx, yardId, request.params.id, request.body);
      for (const { id, ownerId } of relabelled) {
        app.events.publish(tx, [ownerId, request.userId], 'reservation.updated', { id });
      }
      return space;
    }),
  );
  app.delete('/parking-spaces/:id', { schema: schemas.remove }, async (request, reply) => {
    await changeMyYard(request, (tx, yardId) => removeSpace(tx, yardId, request.params.id));
    return reply.code(204).send();
  });
}
