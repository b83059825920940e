// What follows a right code. Each step gives the signed-in answer, or a refusal to throw after the commit.
import { conflict, forbidden, Refusal } from '../../../domain/refusal.js';
import { WORKING_ROLES } from '../../../domain/roles.js';
import { ENDING } from '../../../domain/sessionEndings.js';
import { lockRow } from '../../database/portable.js';
import { findUndo, giveUpUndo } from '../account/contactChanges.js';
import { releaseNumber, undoContactChange } from '../account/contacts.js';
import { startSession } from '../sessions/sessions.js';
import { createUser, loadUser } from '../sessions/users.js';
import { findHolder } from './codes.js';
import { askForProof, checkProof, needsProof } from './secondProof.js';
import { issueTicket } from './tickets.js';

/** For an account that has never switched: its work, unless it keeps a vehicle. */
async function likelyRole(tx, { id, roles }) {
  const work = roles.find((role) => WORKING_ROLES.includes(role));
  const vehicles = tx.selectFrom('vehicles').select('id').where('ownerId', '=', id);
  const kept = vehicles.where('deletedAt', 'is', null).limit(1);
  return work && !(await kept.executeTakeFirst()) ? work : null;
}

async function signInTo(app, tx, userId) {
  if ((await lockRow(tx, 'users', userId)).suspendedAt) throw forbidden(ENDING.suspended);
  const user = await loadUser(tx, userId);
  user.lastRole ??= await likelyRole(tx, user);
  const { accessToken, refreshToken } = await startSession(app, tx, userId);
  return { accessToken, refreshToken, user };
}

async function register(app, tx, { contact, language }) {
  await giveUpUndo(tx, contact);
  const { id } = await createUser(tx, { [contact.kind]: contact.value, language }, app.clock.now());
  await app.invitations.tellWaiting(tx, id);
  return signInTo(app, tx, id);
}

/** The account that has this contact, locked. `isInDoubt` if the contact alone does not open it. */
export async function lockHolder(app, tx, contact) {
  const found = await findHolder(tx, contact);
  const holder = found && (await lockRow(tx, 'users', found.id));
  if (!holder) return {};
  // It gave the contact up while we waited for the lock.
  if (holder[contact.kind] !== contact.value) return lockHolder(app, tx, contact);
  return { holder, isInDoubt: contact.kind === 'phone' && needsProof(holder, app.clock.now()) };
}

export async function enter(app, tx, request) {
  const { contact } = request;
  const { holder, isInDoubt } = await lockHolder(app, tx, contact);
  const secondStep = (reason, params) =>
    new Refusal(403, reason, { params: { ticket: issueTicket(app, contact), ...params } });
  if (isInDoubt) return secondStep('proof_needed', { method: await askForProof(tx, holder) });
  if (holder) return signInTo(app, tx, holder.id);
  if (await findUndo(tx, contact, app.clock.now())) return secondStep('contact_removed');
  return register(app, tx, request);
}

// The steps below can be repeated after a lost answer: the contact then simply opens its account.

export async function enterWithProof(app, tx, request) {
  const { holder, isInDoubt } = await lockHolder(app, tx, request.contact);
  if (!isInDoubt) return enter(app, tx, request);
  const refusal = await checkProof(app, tx, holder, request);
  if (refusal) return refusal;
  const answer = await signInTo(app, tx, holder.id);
  const proven = { proofTries: null, returnedAt: null };
  await tx.updateTable('users').set(proven).where('id', '=', holder.id).execute();
  return answer;
}

export async function enterAfresh(app, tx, request) {
  const { holder, isInDoubt } = await lockHolder(app, tx, request.contact);
  if (holder && !isInDoubt) return signInTo(app, tx, holder.id);
  if (holder) await releaseNumber(app, tx, holder);
  return register(app, tx, request);
}

export async function enterByUndoing(app, tx, request) {
  const { contact } = request;
  const change = await findUndo(tx, contact, app.clock.now());
  if (change) await undoContactChange(app, tx, change);
  return (await findHolder(tx, contact)) ? enter(app, tx, request) : conflict('undo_over');
}
