// Carriers give an idle number to someone else, who then gets its codes and its reminders. So after
// a long pause the number alone no longer opens the account.
import { Refusal } from '../../../domain/refusal.js';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { isUnused } from '../sessions/lastUse.js';
import { checkCode } from './codes.js';

// In all, not in an hour: a stranger has all the time in the world.
const MAX_TRIES = 5;

/** Once asked for, the proof stays due, so that the owner's return does not let a stranger in. */
export const needsProof = (user, now) => user.proofTries !== null || isUnused(user, now);

export const proofCodeOf = ({ id, email }) => ({
  scope: `proof/${id}`,
  wording: 'secondProof',
  contact: { kind: 'email', value: email },
});

const saveTries = (tx, user, proofTries) =>
  tx.updateTable('users').set({ proofTries }).where('id', '=', user.id).execute();

/** The user's vehicles that can be asked about: one may have only its plate. */
async function describedVehicles(db, user) {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('resource', '=', 'vehicles')
    .where('id', 'in', db.selectFrom('vehicles').select('id').where('ownerId', '=', user.id))
    .where('body', 'is not', null)
    .execute();
  return rows.map(({ body }) => JSON.parse(body)).filter(({ model, year }) => model && year);
}

/** `email`, `vehicle` or `none`. A business has no secret to ask for: its details are listed. */
export async function proofMethodOf(db, user) {
  if (user.proofTries >= MAX_TRIES) return 'none';
  if (user.email) return 'email';
  const [vehicle] = await describedVehicles(db, user);
  return vehicle && user.displayName ? 'vehicle' : 'none';
}

/** Marks the proof as due, and says which one. */
export async function askForProof(tx, user) {
  await saveTries(tx, user, user.proofTries ?? 0);
  return proofMethodOf(tx, user);
}

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s-]/gu, '')
    .split(/[\s-]+/);
const nameKey = (name) => wordsOf(name).sort().join('');
const modelKey = (model) => wordsOf(model).join('');

/**
 * No message of ours words the holder's name, a model or a year. The plate is no secret: it only
 * ties the guess to one vehicle, as a fleet has most common models.
 */
async function knowsAccount(tx, user, { displayName, plate, model, year }) {
  const vehicles = await describedVehicles(tx, user);
  const fits = (vehicle) =>
    vehicle.plate === plate &&
    vehicle.year === year &&
    [vehicle.model, makeAndModel(vehicle)].map(modelKey).includes(modelKey(model));
  return nameKey(displayName) === nameKey(user.displayName) && vehicles.some(fits);
}

/** Nothing if the proof holds. Otherwise the refusal, which never says which answer was wrong. */
export async function checkProof(app, tx, user, { code, answers }) {
  const method = await proofMethodOf(tx, user);
  const noProof = new Refusal(403, 'no_proof_left');
  if (method === 'none') return noProof;
  if (!(method === 'email' ? code : answers)) return new Refusal(400, 'bad_request');

  let refusal = null;
  if (method === 'email') {
    refusal = await checkCode(app, tx, { ...proofCodeOf(user), code });
    if (refusal && refusal.reason !== 'code_wrong') return refusal;
  } else if (!(await knowsAccount(tx, user, answers))) {
    const params = { left: MAX_TRIES - user.proofTries - 1 };
    refusal = new Refusal(401, 'proof_wrong', { params });
  }
  if (!refusal) return null;
  await saveTries(tx, user, user.proofTries + 1);
  return user.proofTries + 1 < MAX_TRIES ? refusal : noProof;
}
