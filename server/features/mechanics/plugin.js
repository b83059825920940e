// Who works at which garage. A mechanic joins by invitation. Other features use queries.js, and
//
//   app.mechanics.onRemove(async (tx, mechanic) => …);
//
// which runs inside the removal, with the garage's `providers` row locked.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { choice, id } from '../../../domain/fields.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { NO_CONTENT, number, pageOf, string, stringOrNull } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import {
  lockApprovedProvider,
  lockOwnProvider,
  requireServingProvider,
} from '../providers/queries.js';
import { addRole, removeRole } from '../sessions/users.js';
import {
  endPost,
  erasePosts,
  findPost,
  insertMechanic,
  mechanicsOfGarage,
  postsOfUser,
  withRatings,
} from './queries.js';

const MAX_MECHANICS = 50;

const mechanicAnswer = z.object({
  id: string,
  garageId: string,
  businessName: stringOrNull,
  userId: string,
  displayName: stringOrNull,
  ratingAvg: number,
  ratingCount: number,
  createdAt: string,
});

const listSchema = {
  summary: "My garage's mechanics or, as a mechanic, the garages that I work at",
  querystring: z.object({ as: choice(['garage', 'mechanic']).default('garage') }),
  response: { 200: pageOf(mechanicAnswer) },
};
const removeSchema = {
  summary: 'Remove a mechanic from my garage, or leave a garage',
  params: z.object({ id }),
  response: NO_CONTENT,
};

async function mechanics(app) {
  const listeners = [];
  app.decorate('mechanics', { onRemove: (listener) => listeners.push(listener) });

  /** The role lasts while its holder works at any garage. */
  async function updateMechanicRole(tx, userId, garage) {
    await lockRow(tx, 'users', userId);
    const works = (await postsOfUser(tx, userId)).length > 0;
    await (works ? addRole : removeRole)(tx, userId, 'mechanic');
    app.events.publish(tx, [userId], 'user.updated', { id: userId });
    app.events.publish(tx, [userId, garage.userId], 'mechanic.updated');
  }

  async function remove(tx, mechanic, byUserId) {
    const garage = await lockRow(tx, 'providers', mechanic.garageId);
    if (!(await endPost(tx, mechanic.id, app.clock.now()))) return;
    for (const listener of listeners) await listener(tx, mechanic);
    await updateMechanicRole(tx, mechanic.userId, garage);
    if (mechanic.userId === garage.userId) return;
    const notice =
      byUserId === mechanic.userId
        ? { userId: garage.userId, type: 'mechanicLeft', link: 'garage/mechanics' }
        : { userId: mechanic.userId, type: 'mechanicRemoved' };
    const name = notice.link ? mechanic.displayName : garage.businessName;
    const params = name ? { name } : { context: 'unnamed' };
    const key = `mechanic:${mechanic.id}:ended:${app.clock.now()}`;
    await app.notices.send(tx, [{ ...notice, key, params, fromUserId: byUserId }]);
  }

  app.invitations.register('mechanic', {
    // In a small garage the operator is often a mechanic too.
    mayInviteSelf: true,
    linkOf: () => 'garage/mechanics',
    async open(tx, { userId, subjectId }) {
      const garage = await lockApprovedProvider(tx, userId, subjectId, 'garage');
      if ((await mechanicsOfGarage(tx, garage.id)).length >= MAX_MECHANICS) {
        throw conflict('mechanics_full', { params: { max: MAX_MECHANICS } });
      }
      return { garage: garage.businessName };
    },
    async accept(tx, { subjectId, inviterId }, userId) {
      await insertMechanic(tx, { garageId: subjectId, userId, createdAt: app.clock.now() });
      await updateMechanicRole(tx, userId, { userId: inviterId });
    },
  });

  app.get('/mechanics', { schema: listSchema }, async ({ userId, query }) => {
    const garage =
      query.as === 'garage' && (await requireServingProvider(app.db, userId, 'garage'));
    const rows = await (garage
      ? mechanicsOfGarage(app.db, garage.id)
      : postsOfUser(app.db, userId));
    return wholeList(await withRatings(app.db, rows));
  });
  app.delete('/mechanics/:id', { schema: removeSchema }, async ({ userId, params }, reply) => {
    await app.transaction(async (tx) => {
      const mechanic = await findPost(tx, params.id);
      if (!mechanic) throw notFound();
      // An account is locked before a provider, as for a job.
      await lockRow(tx, 'users', mechanic.userId);
      if (mechanic.userId !== userId) await lockOwnProvider(tx, userId, mechanic.garageId);
      await remove(tx, mechanic, userId);
    });
    return reply.code(204).send();
  });

  app.providers.onChange(async (tx, provider) => {
    if (provider.role !== 'garage' || !provider.deletedAt) return;
    for (const mechanic of await mechanicsOfGarage(tx, provider.id)) {
      await remove(tx, mechanic, provider.userId);
    }
  });
  app.accountData.register('mechanics', {
    collect: postsOfUser,
    async erase(tx, userId) {
      for (const post of await postsOfUser(tx, userId)) await remove(tx, post, userId);
      await erasePosts(tx, userId);
    },
  });
}

export default fp(mechanics, { name: 'mechanics', dependencies: ['providers', 'invitations'] });
