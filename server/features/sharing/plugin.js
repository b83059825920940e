// A vehicle is shared by an invitation of the kind `vehicle`, or by a hire.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { formatPlate } from '../../../domain/plate.js';
import { may } from '../../../domain/records/access.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { NO_CONTENT, pageOf, string, stringOrNull } from '../../answers.js';
import { lockRow } from '../../database/portable.js';
import { closeInvitationsTo } from '../invitations/answer.js';
import { findVehicleFor, requireVehicle } from '../records/access.js';
import { loadUser } from '../sessions/users.js';
import { addGrant, endGrants } from './grants.js';
import { collectShares, peopleWithAccess } from './people.js';

const MAX_PEOPLE = 20;

const accessAnswer = z.object({
  vehicleId: string,
  plate: string,
  userId: string,
  displayName: stringOrNull,
  contact: stringOrNull,
  until: stringOrNull,
});

const params = z.object({ id });
const schemas = {
  list: {
    summary: 'Who has access to my vehicle; for a shared one, only my own access',
    params,
    response: { 200: pageOf(accessAnswer).extend({ ownerName: stringOrNull }) },
  },
  end: {
    summary: "End a person's access to my vehicle, or leave a vehicle that is shared with me",
    params: params.extend({ userId: id }),
    response: NO_CONTENT,
  },
};

async function sharing(app) {
  const viewerOf = ({ userId }) => ({ userId, now: app.clock.now() });

  app.invitations.register('vehicle', {
    async open(tx, { userId, subjectId }) {
      const { plate } = await requireVehicle(tx, viewerOf({ userId }), subjectId, 'keep');
      await lockRow(tx, 'vehicles', subjectId);
      const people = await peopleWithAccess(tx, app.clock.now(), subjectId);
      if (people.length >= MAX_PEOPLE)
        throw conflict('shares_full', { params: { max: MAX_PEOPLE } });
      return { plate };
    },
    paramsOfSeveral: (each) => ({
      context: 'vehicles',
      plates: each
        .map(({ plate }) => formatPlate(plate))
        .sort()
        .join(', '),
    }),
    async oversees(db, { userId, subjectId }) {
      return may((await findVehicleFor(db, viewerOf({ userId }), subjectId))?.access, 'keep');
    },
    async accept(tx, { id: shareId, subjectId: vehicleId, inviterId, phone, email }, userId) {
      const { ownerId } = await requireVehicle(tx, viewerOf({ userId: inviterId }), vehicleId);
      // The contact may be the owner's, or have become the inviter's own since.
      if (userId === inviterId || userId === ownerId) throw conflict('invitation_gone');
      await endGrants(app, tx, { vehicleId, userId, until: null }, ownerId);
      await addGrant(app, tx, { id: shareId, vehicleId, userId, contact: phone ?? email });
    },
    linkOf: ({ subjectId }) => `sharing/${subjectId}`,
  });

  app.get('/vehicles/:id/access', { schema: schemas.list }, async (request) => {
    const viewer = viewerOf(request);
    const vehicle = await requireVehicle(app.db, viewer, request.params.id);
    const people = await peopleWithAccess(app.db, viewer.now, vehicle.id);
    return {
      items: people.filter(({ userId }) => may(vehicle.access, 'keep') || userId === viewer.userId),
      nextCursor: null,
      ownerName: (await loadUser(app.db, vehicle.ownerId)).displayName,
    };
  });

  async function endAccess(tx, viewer, { id: vehicleId, userId }) {
    const { access, ownerId, plate } = await requireVehicle(tx, viewer, vehicleId);
    const isLeaving = userId === viewer.userId;
    if (!isLeaving && !may(access, 'keep')) throw notFound();
    const people = await peopleWithAccess(tx, viewer.now, vehicleId);
    const person = people.find((one) => one.userId === userId);
    await app.hires.withholdPapers(tx, { ownerId, vehicleId, userId });
    await endGrants(app, tx, { vehicleId, userId }, ownerId);
    if (!person) return;
    // An invitation that still waits would let them back in.
    const invitations = { kind: 'vehicle', subjectId: vehicleId };
    await closeInvitationsTo(app, tx, await loadUser(tx, userId), invitations);
    const notice = !isLeaving
      ? { userId, type: 'accessEnded', params: { plate } }
      : { userId: ownerId, type: 'shareLeft', params: { plate, name: person.displayName } };
    const key = `access:${vehicleId}:${userId}:${viewer.now}`;
    await app.notices.send(tx, [{ ...notice, key, fromUserId: viewer.userId }]);
  }

  app.delete('/vehicles/:id/access/:userId', { schema: schemas.end }, async (request, reply) => {
    await app.transaction((tx) => endAccess(tx, viewerOf(request), request.params));
    return reply.code(204).send();
  });

  // The grants themselves go with the vehicle record.
  app.accountData.register('sharing', {
    collect: (db, userId) => collectShares(db, app.clock.now(), userId),
  });
}

export default fp(sharing, { name: 'sharing', dependencies: ['invitations', 'hires'] });
