// A suspension shuts an account out and erases nothing, on the server or on its phones.
import { ENDING } from '../../../domain/sessionEndings.js';
import { lockRow } from '../../database/portable.js';
import { textsIn } from '../../texts.js';
import { providersOfUser, updateProvider } from '../providers/queries.js';
import { endSessions, releaseSuspended } from '../sessions/sessions.js';
import { assertNotSuspended, lockAccount } from './accounts.js';
import { recordAct, tellContacts } from './acts.js';
import { endRequest } from './newContact.js';

async function* lockedProvidersOf(tx, userId) {
  for (const { id } of await providersOfUser(tx, userId)) yield lockRow(tx, 'providers', id);
}

async function changeStanding(app, tx, before, columns) {
  const revision = before.revision + 1;
  const provider = await updateProvider(tx, before.id, { ...columns, onDuty: 0, revision });
  await app.providers.changed(tx, provider, before);
  return { id: before.id, revision };
}

async function mark(app, tx, user, suspendedAt, act) {
  await tx.updateTable('users').set({ suspendedAt }).where('id', '=', user.id).execute();
  await recordAct(app, tx, act);
  const t = textsIn(user.language);
  await tellContacts(app, tx, user, {
    subject: t(`deskMessage.${act.act}.subject`),
    text: t(`deskMessage.${act.act}.text`),
  });
}

export async function suspend(app, tx, act) {
  const user = await lockAccount(tx, act.userId);
  if (user.suspendedAt) return;
  // Its holder can no longer object.
  await endRequest(app, tx, { ...act, act: 'contactCancelled' });
  await mark(app, tx, user, app.clock.now(), { ...act, act: 'suspended' });
  await endSessions(app, tx, { userId: user.id }, ENDING.suspended);
  for await (const provider of lockedProvidersOf(tx, user.id)) {
    if (provider.verification !== 'approved') continue;
    const withdrawn = { verification: 'rejected', decision: 'withdrawn' };
    const taken = await changeStanding(app, tx, provider, withdrawn);
    await tx.insertInto('suspendedProviders').values(taken).execute();
  }
}

export async function reinstate(app, tx, act) {
  const user = await lockRow(tx, 'users', act.userId);
  if (!user?.suspendedAt) return;
  await mark(app, tx, user, null, { ...act, act: 'reinstated' });
  await releaseSuspended(tx, user.id);
  for await (const provider of lockedProvidersOf(tx, user.id)) {
    const taken = tx.deleteFrom('suspendedProviders').where('id', '=', provider.id);
    const { revision } = (await taken.returning('revision').executeTakeFirst()) ?? {};
    // A decision that an admin has made since stands.
    if (revision !== provider.revision) continue;
    await changeStanding(app, tx, provider, { verification: 'approved', decision: 'approved' });
  }
}

/** Keeps a suspended account's business out of search, whoever approves it. */
export async function refuseApproval(tx, provider, before) {
  if (provider.verification !== 'approved' || before?.verification === 'approved') return;
  const holder = tx.selectFrom('users').select('suspendedAt').where('id', '=', provider.userId);
  assertNotSuspended(await holder.executeTakeFirst());
}
