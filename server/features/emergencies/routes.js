import { z } from 'zod';
import {
  dutyChange,
  emergencyDetails,
  emergencyMove,
  newEmergency,
  position,
} from '../../../domain/emergencies/emergency.js';
import { id } from '../../../domain/fields.js';
import { notFound } from '../../../domain/refusal.js';
import { NO_CONTENT } from '../../answers.js';
import { replacingQuery } from '../jobs/serveJobs.js';
import { dutyAnswer } from './answers.js';

const aboutOne = (summary, body, response = NO_CONTENT) => ({
  schema: { summary, params: z.object({ id }), ...(body && { body }), response },
});
const aboutRequest = z.object({ requestId: id });

/** Each socket message has a route too, for when the socket is down. */
export function addRoutes(app, { jobs, requests, offers, duty }) {
  const ask = {
    summary: 'Ask for help, from a position or a landmark',
    querystring: replacingQuery,
    body: newEmergency,
    response: { 201: jobs.answer },
  };
  app.post('/emergencies', { schema: ask }, async ({ userId, body, query }, reply) =>
    reply.code(201).send(await jobs.load(userId, await requests.create(userId, body, query))),
  );

  jobs.serveChange(
    { summary: "Correct my request's vehicle, landmark or number to call", body: emergencyDetails },
    (tx, found, { body }) => requests.correct(tx, found, body),
    { path: '/details' },
  );

  const move = aboutOne('Move a request; `assigned` accepts its offer', emergencyMove, {
    200: jobs.answer.partial().required({ id: true, status: true }),
  });
  app.patch('/emergencies/:id', move, async ({ userId, params, body }) => {
    await requests.move(userId, params.id, body.status);
    // A responder who has dropped out may no longer see it.
    return jobs.load(userId, params.id).catch((error) => {
      if (error.reason !== notFound().reason) throw error;
      return { id: params.id, status: body.status };
    });
  });
  app.sockets.onMessage('offer.accept', aboutRequest, ({ requestId }, { userId }) =>
    offers.accept(userId, requestId),
  );

  const decline = aboutOne('Decline the offer of a request');
  app.post('/emergencies/:id/decline', decline, async ({ userId, params }, reply) => {
    await offers.decline(userId, params.id);
    return reply.code(204).send();
  });
  app.sockets.onMessage('offer.decline', aboutRequest, ({ requestId }, { userId }) =>
    offers.decline(userId, requestId),
  );

  const ping = aboutOne('Share my position with the other party', position);
  app.post('/emergencies/:id/pings', ping, async (request, reply) => {
    await requests.ping(request, { requestId: request.params.id, ...request.body });
    return reply.code(204).send();
  });
  app.sockets.onMessage('location.ping', aboutRequest.merge(position), (reading, sender) =>
    requests.ping(sender, reading),
  );

  const mine = {
    summary: 'Whether I am on duty, with my offer or request',
    response: { 200: dutyAnswer },
  };
  app.get('/responder', { schema: mine }, ({ userId }) => duty.load(userId));
  const change = {
    summary: 'Go on or off duty, or refresh my position',
    body: dutyChange,
    response: { 200: dutyAnswer },
  };
  app.patch('/responder', { schema: change }, async ({ userId, sessionId, body }) => {
    await duty.change(userId, body, sessionId);
    return duty.load(userId);
  });
}
