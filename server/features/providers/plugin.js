// Profiles of the five provider roles. Other features use queries.js, views.js and nearest.js, and
//
//   app.providers.onChange(async (tx, provider, before, application) => …);
//
// which runs inside each application (`before` is undefined for the first), edit, decision and
// erasure (`provider.deletedAt`, with name, address and phone null).
import fp from 'fastify-plugin';
import { z } from 'zod';
import { flag, id, latitude, longitude, optional } from '../../../domain/fields.js';
import { dutyChange } from '../../../domain/emergencies/emergency.js';
import { garageSetup } from '../../../domain/garages/setup.js';
import { application, profileFields } from '../../../domain/providers/profile.js';
import { forbidden, notFound, parseOrRefuse } from '../../../domain/refusal.js';
import { pageOf } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import adminRoutes from './adminRoutes.js';
import { ownProviderAnswer } from './answers.js';
import { apply, editProfile, eraseProvider } from './applications.js';
import { adminIds, mayReadLicence, providersOfUser } from './queries.js';
import { tellAdmins } from './tellAdmins.js';
import { ownProvider } from './views.js';

const listSchema = {
  summary: 'My provider profiles',
  response: { 200: pageOf(ownProviderAnswer) },
};
const applySchema = {
  summary: 'Apply for a provider role, or apply again',
  body: application.extend(garageSetup.partial().shape),
  response: { 201: ownProviderAnswer },
};
const editSchema = {
  summary: 'Change my profile; a new name or licence waits for approval',
  params: z.object({ id }),
  body: profileFields
    .extend({ onDuty: flag, lastLat: optional(latitude), lastLng: optional(longitude) })
    .partial(),
  response: { 200: ownProviderAnswer },
};

const listOwn = async (db, userId) => (await providersOfUser(db, userId)).map(ownProvider);

async function loadOwn(db, userId, providerId) {
  const own = (await listOwn(db, userId)).find((provider) => provider.id === providerId);
  if (!own) throw notFound();
  return own;
}

async function providers(app) {
  const listeners = [];
  app.decorate('providers', {
    onChange: (listener) => listeners.push(listener),
    async changed(tx, provider, before, sent) {
      for (const listener of listeners) await listener(tx, provider, before, sent);
      await tellAdmins(app, tx, provider, before);
      const concerned = [provider.userId, ...(await adminIds(tx))];
      app.events.publish(tx, concerned, 'provider.updated', { id: provider.id });
      return provider;
    },
  });

  app.get('/providers', { schema: listSchema }, async ({ userId }) =>
    wholeList(await listOwn(app.db, userId)),
  );
  app.post('/providers', { schema: applySchema }, async ({ userId, body }, reply) =>
    reply.code(201).send(ownProvider(await apply(app, userId, body))),
  );
  app.patch('/providers/:id', { schema: editSchema }, async ({ userId, params, body }) => {
    const { onDuty, lastLat: lat, lastLng: lng, ...changes } = body;
    const own = await loadOwn(app.db, userId, params.id);
    // A profile that is sent back as it was read, off duty, asks for nothing.
    if (onDuty || lat != null || (onDuty === false && own.onDuty)) {
      if (own.role !== 'responder') throw forbidden();
      await app.duty.change(userId, parseOrRefuse(dutyChange, { onDuty, lat, lng }));
    }
    if (Object.keys(changes).length > 0) await editProfile(app, userId, params.id, changes);
    return loadOwn(app.db, userId, params.id);
  });
  await app.register(adminRoutes);

  for (const column of ['licenceFileId', 'nextLicenceFileId']) {
    const mayRead = (viewerId, fileId) => mayReadLicence(app.db, column, viewerId, fileId);
    app.files.heldBy({ table: 'providers', column, mayRead });
  }
  app.accountData.register('providers', {
    collect: listOwn,
    async erase(tx, userId) {
      for (const row of await providersOfUser(tx, userId)) await eraseProvider(app, tx, row);
    },
  });
}

export default fp(providers, { name: 'providers', dependencies: ['files'] });
