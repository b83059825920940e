import { z } from 'zod';
import { CHANNEL_OF, contactOf, withContact } from '../../../domain/account.js';
import { newContactFields, placeFields, withReason } from '../../../domain/desk.js';
import { id } from '../../../domain/fields.js';
import { Refusal } from '../../../domain/refusal.js';
import { NO_CONTENT, pageOf, string, stringOrNull } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { textsIn } from '../../texts.js';
import { storePlaces } from '../places/queries.js';
import { inTanzania } from '../places/readPlacesCsv.js';
import { requireAdmin } from '../providers/queries.js';
import { loadUser } from '../sessions/users.js';
import { accountsWith, loadAccount, lockAccount } from './accounts.js';
import { listActs, recordAct } from './acts.js';
import { accountAnswer, actAnswer, statusAnswer } from './answers.js';
import { endRequest, requestContact } from './newContact.js';
import { statusOf } from './status.js';
import { reinstate, suspend } from './suspension.js';

const TESTS_PER_MINUTE = 5;
const params = z.object({ id });
const route = (summary, answer, parts) => ({
  schema: { summary, ...parts, response: answer ? { 200: answer } : NO_CONTENT },
});

async function cancelContact(app, tx, act) {
  await lockAccount(tx, act.userId);
  await endRequest(app, tx, { ...act, act: 'contactCancelled' });
}

export default async function adminRoutes(app) {
  app.addHook('preValidation', ({ userId }) => requireAdmin(app.db, userId));

  const find = route('The accounts that have or had a contact', pageOf(accountAnswer), {
    querystring: withContact(),
  });
  app.get('/admin/accounts', find, async ({ query }) => {
    const found = await accountsWith(app.db, contactOf(query));
    const items = await Promise.all(found.map((account) => loadAccount(app.db, account.id)));
    return { items, nextCursor: null };
  });
  const one = route('An account, without its record', accountAnswer, { params });
  app.get('/admin/accounts/:id', one, (request) => loadAccount(app.db, request.params.id));

  function addAct(path, summary, run, body = withReason) {
    const options = route(summary, accountAnswer, { params, body });
    app.post(`/admin/accounts/:id/${path}`, options, async (request) => {
      const { reason } = request.body;
      const act = { userId: request.params.id, actorId: request.userId, reason };
      await app.transaction((tx) => run(app, tx, act, request.body));
      return loadAccount(app.db, act.userId);
    });
  }
  addAct('suspend', 'Sign an account out and keep it out', suspend);
  addAct('reinstate', 'End a suspension', reinstate);
  addAct('new-contact/cancel', 'Drop the new contact that waits', cancelContact);
  addAct(
    'new-contact',
    'Give an account a new contact, after a wait for objections',
    (_, tx, act, body) => requestContact(app, tx, { ...act, contact: contactOf(body) }),
    newContactFields,
  );

  const acts = route('What was done at the desk, newest first', pageOf(actAnswer), {
    querystring: pageQuery.extend({ userId: id.optional() }),
  });
  app.get('/admin/acts', acts, ({ query }) => listActs(app.db, query));

  const addPlace = route('Add a place that searches can find', null, { body: placeFields });
  app.post('/admin/places', addPlace, async ({ userId, body }, reply) => {
    if (!inTanzania(body.lat, body.lng)) throw new Refusal(400, 'outside_tanzania');
    await app.transaction(async (tx) => {
      if ((await storePlaces(tx, [{ ...body, kind: 'place' }])) === 0) return;
      await recordAct(app, tx, { act: 'placeAdded', actorId: userId, detail: body.name });
    });
    return reply.code(204).send();
  });

  app.get('/admin/status', route('The state of the service', statusAnswer), () => statusOf(app));

  const outcome = z.object({ outcome: string, detail: stringOrNull });
  const test = {
    ...route('Send a test SMS or e-mail', outcome, { body: withContact() }),
    config: { rateLimit: { max: TESTS_PER_MINUTE } },
  };
  app.post('/admin/test-message', test, async ({ userId, body }) => {
    const { kind, value } = contactOf(body);
    const text = textsIn((await loadUser(app.db, userId)).language)('deskMessage.test');
    const message = { channel: CHANNEL_OF[kind], to: value, subject: text, text };
    const result = await app.messages.sendTest(message);
    const act = { act: 'testSent', actorId: userId, detail: value };
    await app.transaction((tx) => recordAct(app, tx, act));
    return result;
  });
}
