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
import { HOUR } from '../../../domain/time.js';
import { loadUser, NOTIFICATION_SWITCHES } from '../sessions/users.js';
import { issueCode, newContactOf, redeemCode } from '../signIn/codes.js';
import { archiveAccount } from './archive.js';
import { deleteAccount, finishDeletions } from './deletion.js';
import { setContact, updateProfile } from './profile.js';

const EXPORTS_PER_MINUTE = 3;

const switches = Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, flag]));
const profileChanges = z.object({ ...profileShape, ...switches }).partial();

const described = (summary, schema) => ({ schema: { summary, ...schema } });

export default async function account(app) {
  app.get('/me', described('My account'), ({ userId }) => loadUser(app.db, userId));

  const change = described('Change my name or settings', { body: profileChanges });
  app.patch('/me', change, ({ userId, body }) =>
    app.transaction((tx) => updateProfile(app, tx, userId, body)),
  );

  app.delete('/me', described('Delete my account'), async ({ userId }, reply) => {
    await deleteAccount(app, userId);
    return reply.code(204).send();
  });
  app.timedWork.add('finishing deletions', (now) => finishDeletions(app, now), { everyMs: HOUR });

  const download = {
    ...described('All my data and files, as a zip'),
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

  app.get('/me/channels', described('Whether SMS and e-mail can reach me'), async ({ userId }) => {
    const user = await loadUser(app.db, userId);
    const reach = ([kind, channel]) => [channel, app.messages.canSend(channel, user[kind])];
    return Object.fromEntries(Object.entries(CHANNEL_OF).map(reach));
  });

  const askCode = described('Send a code to a new phone or e-mail', { body: withContact() });
  app.post('/me/contacts/code', askCode, async ({ userId, body, ip }) => {
    const { language } = await loadUser(app.db, userId);
    const contact = contactOf(body);
    return issueCode(app, { ...newContactOf(userId), contact, language, address: ip });
  });

  const verify = described('Add or replace my phone or e-mail', {
    body: withContact({ code: oneTimeCode }),
  });
  app.post('/me/contacts/verify', verify, ({ userId, body }) => {
    const contact = contactOf(body);
    return redeemCode(app, { ...newContactOf(userId), contact, code: body.code }, (tx) =>
      setContact(app, tx, userId, contact),
    );
  });

  const remove = described('Remove one of my two contacts', {
    params: z.object({ kind: z.enum(CONTACT_KINDS) }),
  });
  app.delete('/me/contacts/:kind', remove, ({ userId, params: { kind } }) =>
    app.transaction((tx) => setContact(app, tx, userId, { kind, value: null })),
  );
}
