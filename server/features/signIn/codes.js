// One-time codes. `scope` says what a code is good for: signing in, or one account's new contact or second proof.
import { randomInt, randomUUID } from 'node:crypto';
import { CHANNEL_OF, CODE_LIFE_MINUTES } from '../../../domain/account.js';
import { Refusal } from '../../../domain/refusal.js';
import { later, MINUTE } from '../../../domain/time.js';
import { resetAllowances, spendAllowance } from '../../database/allowances.js';
import { textsIn } from '../../texts.js';
import { lockLimit, MAX_GUESSES } from './limits.js';

export const SIGN_IN = { scope: 'signIn', wording: 'signIn' };
export const newContactOf = (userId) => ({ scope: `contact/${userId}`, wording: 'newContact' });

export const randomCode = () => String(randomInt(1e6)).padStart(6, '0');

const addresseeOf = (app, { scope, contact }) =>
  app.tokens.sign('addressee', `${scope}:${contact.value}`);
const hashOf = (app, id, code) => app.tokens.sign('code', `${id}:${code}`);
const badCode = (reason) => new Refusal(401, reason, { fields: { code: reason } });

export const findHolder = (db, { kind, value }) =>
  db.selectFrom('users').select('id').where(kind, '=', value).executeTakeFirst();

function deliveryFor(app, { kind }) {
  return app.messages.hasSender(CHANNEL_OF[kind]) ? CHANNEL_OF[kind] : 'terminal';
}

/** Stores the code's hash, and gives the ids of the limits that it counted against. */
async function storeCode(app, tx, request, { id, code, isSent }) {
  const { contact, address } = request;
  const guesses = await lockLimit(app, tx, 'guesses', contact.value);
  const counted = [await lockLimit(app, tx, 'codes', contact.value)];
  if (isSent) counted.push(await lockLimit(app, tx, 'network', address));
  for (const { refusal } of [guesses, ...counted]) if (refusal) throw refusal;
  for (const limit of counted) await spendAllowance(tx, limit.id);
  const expiresAt = later(app.clock.now(), CODE_LIFE_MINUTES * MINUTE);
  await tx
    .insertInto('oneTimeCodes')
    .values({ id, addressee: addresseeOf(app, request), hash: hashOf(app, id, code), expiresAt })
    .execute();
  return counted.map((limit) => limit.id);
}

async function withdrawCode(tx, id, limitIds) {
  for (const limitId of limitIds) await spendAllowance(tx, limitId, -1);
  await tx.deleteFrom('oneTimeCodes').where('id', '=', id).execute();
}

function messageFor({ contact, wording, language }, code) {
  const t = textsIn(language);
  const values = { code, minutes: CODE_LIFE_MINUTES };
  return {
    channel: CHANNEL_OF[contact.kind],
    to: contact.value,
    subject: t(`codeMessage.${wording}.subject`),
    text: t(`codeMessage.${wording}.text`, values),
  };
}

/**
 * Makes and sends a code, and answers where it went. Earlier codes stay good, since an SMS can be
 * late and a stranger can ask for another. It never looks at accounts, so it cannot reveal one.
 */
export async function issueCode(app, request) {
  const delivery = deliveryFor(app, request.contact);
  const isSent = delivery === CHANNEL_OF[request.contact.kind];
  const id = randomUUID();
  const code = app.makeCode();
  const limitIds = await app.transaction((tx) => storeCode(app, tx, request, { id, code, isSent }));

  if (delivery === 'terminal') console.log(`Sign-in code for ${request.contact.value}: ${code}`);
  if (isSent) {
    await app.messages.sendCode(messageFor(request, code)).catch(async (error) => {
      const mayArrive = error.reason === 'code_unconfirmed';
      if (!mayArrive) await app.transaction((tx) => withdrawCode(tx, id, limitIds));
      throw error;
    });
  }
  return { delivery };
}

/**
 * Nothing if the code is right, which uses it up. Otherwise the refusal. A code used with an
 * `attemptId` stays good for that attempt alone, whose answer may get lost.
 */
export async function checkCode(app, tx, request) {
  const { scope, contact, code, attemptId } = request;
  const ofContact = await lockLimit(app, tx, 'guesses', contact.value);
  if (ofContact.refusal) return ofContact.refusal;
  const ofAttempt = attemptId && addresseeOf(app, { scope: `${scope}/${attemptId}`, contact });
  const addressee = addresseeOf(app, request);
  const live = await tx
    .updateTable('oneTimeCodes')
    .set((eb) => ({ guesses: eb('guesses', '+', 1) }))
    .where('addressee', 'in', [addressee, ofAttempt].filter(Boolean))
    .where('expiresAt', '>', app.clock.now())
    .where('guesses', '<', MAX_GUESSES)
    .returning(['id', 'hash'])
    .execute();
  if (live.length === 0) return badCode('code_expired');

  // An account's two contacts share its guesses. Only a right code is told so: to anyone else,
  // that would show that the two belong together.
  const holder = await findHolder(tx, contact);
  const ofAccount = await lockLimit(app, tx, 'guesses', holder?.id ?? `new ${contact.value}`);
  const right = live.find(({ id, hash }) => hash === hashOf(app, id, code));
  if (!right) {
    for (const { id } of [ofContact, ofAccount]) await spendAllowance(tx, id);
    return badCode('code_wrong');
  }
  if (ofAttempt && !ofAccount.refusal) {
    const reserved = tx.updateTable('oneTimeCodes').set({ addressee: ofAttempt, guesses: 0 });
    await reserved.where('id', '=', right.id).execute();
  }
  await tx.deleteFrom('oneTimeCodes').where('addressee', '=', addressee).execute();
  if (ofAccount.refusal) return ofAccount.refusal;
  const codes = await lockLimit(app, tx, 'codes', contact.value);
  await resetAllowances(tx, [ofContact.id, ofAccount.id, codes.id]);
  return null;
}

/** A transaction whose work may give a refusal, which is thrown only once that work is committed. */
export async function commitThenRefuse(app, work) {
  const result = await app.transaction(work);
  if (result instanceof Refusal) throw result;
  return result;
}

/** Runs `work(tx)` if the code is right. A wrong guess counts. */
export const redeemCode = (app, request, work) =>
  commitThenRefuse(app, async (tx) => (await checkCode(app, tx, request)) || work(tx));

export const forgetExpiredCodes = (db, now) =>
  db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
