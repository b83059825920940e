import { z } from 'zod';
import {
  CHANNEL_OF,
  CONTACT_KINDS,
  contactOf,
  oneTimeCode,
  profileShape,
  withContact,
} from '../../../domain/account.js';
import { flag } from '../../../domain/fields.js';
import { ROLES } from '../../../domain/roles.js';
import { HOUR } from '../../../domain/time.js';
import { boolean, fileOf, NO_CONTENT } from '../../answers.js';
import { codeSentAnswer, userAnswer } from '../sessions/answers.js';
import { loadUser, NOTIFICATION_SWITCHES } from '../sessions/users.js';
import { issueCode, newContactOf, redeemCode } from '../signIn/codes.js';
import { archiveAccount } from './archive.js';
import { changesOf, forgetChanges, forgetOldChanges } from './contactChanges.js';
import { setContact } from './contacts.js';
import { deleteAccount, finishDeletions } from './deletion.js';
import { updateProfile } from './profile.js';

const EXPORTS_PER_MINUTE = 3;

const switches = Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, flag]));
const profileChanges = z.object({ ...profileShape, ...switches }).partial();

const ME = { 200: userAnswer };
const CHANNELS = { 200: z.object({ sms: boolean, email: boolean }) };

const route = (summary, response, input) => ({ schema: { summary, response, ...input } });

export default async function account(app) {
  app.get('/me', route('My account', ME), ({ userId }) => loadUser(app.db, userId));

  const change = route('Change my name or settings', ME, { body: profileChanges });
  app.patch('/me', change, ({ userId, body }) =>
    app.transaction((tx) => updateProfile(app, tx, userId, body)),
  );

  // It publishes no event: two devices in different roles would answer each other for ever.
  const useRole = route('Note the role that a new device opens in', NO_CONTENT, {
    body: z.object({ role: z.enum(ROLES) }),
  });
  app.post('/me/last-role', useRole, async ({ userId, body }, reply) => {
    await app.transaction((tx) =>
      tx.updateTable('users').set({ lastRole: body.role }).where('id', '=', userId).execute(),
    );
    return reply.code(204).send();
  });

  app.delete('/me', route('Delete my account', NO_CONTENT), async (request, reply) => {
    await deleteAccount(app, request.userId, request.sessionId);
    return reply.code(204).send();
  });
  app.timedWork.add('finishing deletions', (now) => finishDeletions(app, now), { everyMs: HOUR });

  const download = {
    ...route('All my data and files, as a zip', fileOf('application/zip')),
    compress: false,
    config: { rateLimit: { max: EXPORTS_PER_MINUTE } },
  };
  app.get('/me/export', download, async ({ userId }, reply) => {
    const archive = await archiveAccount(app, userId);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="gari-langu.zip"')
      .send(archive);
  });

  app.get(
    '/me/channels',
    route('Whether SMS and e-mail can reach me', CHANNELS),
    async ({ userId }) => {
      const user = await loadUser(app.db, userId);
      const reach = ([kind, channel]) => [channel, app.messages.canSend(channel, user[kind])];
      return Object.fromEntries(Object.entries(CHANNEL_OF).map(reach));
    },
  );

  const askCode = route(
    'Send a code to a new phone or e-mail',
    { 200: codeSentAnswer },
    { body: withContact() },
  );
  app.post('/me/contacts/code', askCode, async ({ userId, body, ip }) => {
    const { language } = await loadUser(app.db, userId);
    const contact = contactOf(body);
    return issueCode(app, { ...newContactOf(userId), contact, language, address: ip });
  });

  const verify = route('Add or replace my phone or e-mail', ME, {
    body: withContact({ code: oneTimeCode }),
  });
  app.post('/me/contacts/verify', verify, ({ userId, sessionId, body }) => {
    const contact = contactOf(body);
    return redeemCode(app, { ...newContactOf(userId), contact, code: body.code }, (tx) =>
      setContact(app, tx, { userId, sessionId }, contact),
    );
  });

  const remove = route('Remove one of my two contacts', ME, {
    params: z.object({ kind: z.enum(CONTACT_KINDS) }),
  });
  app.delete('/me/contacts/:kind', remove, ({ userId, sessionId, params: { kind } }) =>
    app.transaction((tx) => setContact(app, tx, { userId, sessionId }, { kind, value: null })),
  );

  app.accountData.register('contactChanges', {
    collect: (db, userId) => changesOf(db, userId).execute(),
    erase: (tx, userId) => forgetChanges(tx, 'userId', '=', userId),
  });
  app.timedWork.add('forgetting contact changes', (now) => forgetOldChanges(app.db, now), {
    everyMs: HOUR,
  });
}
