// A finished job card is offered to the account that has its phone number. An offer is `new` until timed
// work has looked for that account, so the garage's own request is the same with or without one. It is
// then `open` or `closed`. A closed one stays, so that the number is not offered the job again.
import { randomUUID } from 'node:crypto';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { OFFER_LIFE_DAYS } from '../../../domain/customers.js';
import { invalid, notFound } from '../../../domain/refusal.js';
import { dateInTanzania, DAY, HOUR, later } from '../../../domain/time.js';
import { countRows } from '../../database/portable.js';
import { mayBeReissued } from '../account/contactChanges.js';
import { isUnused } from '../sessions/lastUse.js';
import { vehicleWithPlate, worksAt } from './claim.js';

const MAX_WRONG_PLATES = 5;

const offers = (db) => db.selectFrom('recordOffers').selectAll();
const offerWith = (db, columns) =>
  offers(db)
    .where((eb) => eb.and(columns))
    .executeTakeFirst();
const saveOffer = (tx, { id }, columns) =>
  tx.updateTable('recordOffers').set(columns).where('id', '=', id).execute();
const retract = (app, tx, { id, userId }) =>
  app.notices.retract(tx, userId ? [userId] : [], `recordOffer:${id}`);

export async function eraseOffers(app, tx, where) {
  const gone = tx.deleteFrom('recordOffers').where(where).returning(['id', 'userId']);
  for (const offer of await gone.execute()) await retract(app, tx, offer);
}

export async function closeOfferOf(app, tx, bookingId) {
  const offer = await offerWith(tx, { bookingId });
  if (!offer) return;
  await saveOffer(tx, offer, { status: 'closed' });
  await retract(app, tx, offer);
}

const numberToOffer = (job) => (job?.status === 'completed' ? job.customerPhone : null);

/** A corrected number moves the offer. Taking a finish back ends the offer and the claim. */
export async function followJobCard(app, tx, job, before) {
  if (!isJobCard(job)) return;
  if (before?.status === 'completed' && job.status !== 'completed') {
    await tx.deleteFrom('jobClaims').where('id', '=', job.id).execute();
  }
  const phone = numberToOffer(job);
  if (phone === numberToOffer(before)) return;
  await eraseOffers(app, tx, (eb) => eb('bookingId', '=', job.id));
  if (!phone) return;
  const offer = { id: randomUUID(), bookingId: job.id, phone, status: 'new' };
  await tx
    .insertInto('recordOffers')
    .values({ ...offer, createdAt: app.clock.now() })
    .execute();
}

/** Nobody, if the number may since have gone to someone else. */
async function accountToOffer(tx, phone, provider, now) {
  const users = tx.selectFrom('users').selectAll();
  const user = await users.where('phone', '=', phone).executeTakeFirst();
  if (!user || isUnused(user, now) || mayBeReissued(user, now)) return undefined;
  return (await worksAt(tx, user.id, provider)) ? undefined : user;
}

async function address(app, tx, { id, bookingId }, now) {
  const { job, provider } = await app.bookings.jobs.lockAsSystem(tx, bookingId);
  const offer = await offerWith(tx, { id, status: 'new' });
  if (!offer) return;
  const isFree = (await countRows(tx, 'jobClaims', { id: bookingId })) === 0;
  const user = isFree && (await accountToOffer(tx, offer.phone, provider, now));
  if (!user) return void (await saveOffer(tx, offer, { status: 'closed' }));

  const userId = user.id;
  const knowsPlate = Number(Boolean(await vehicleWithPlate(tx, { userId, now }, job.plate)));
  await saveOffer(tx, offer, { status: 'open', userId, knowsPlate });
  // With no `switch`, it is shown in the app and never texted.
  const notice = { key: `recordOffer:${id}`, type: 'recordOffered', link: `record-offers/${id}` };
  const params = { garage: provider.businessName, workDate: dateInTanzania(job.endedAt) };
  await app.notices.send(tx, [{ ...notice, params, userId, fromUserId: provider.userId }]);
}

const madeBefore = (now) => later(now, -OFFER_LIFE_DAYS * DAY);

export const addressingOffers = (app) => ({
  due: () => offers(app.db).where('status', '=', 'new'),
  handle: (tx, offer, now) => address(app, tx, offer, now),
});

export const endingOffers = (app) => ({
  everyMs: HOUR,
  due: (now) =>
    offers(app.db)
      .where('status', 'in', ['open', 'closed'])
      .where('createdAt', '<', madeBefore(now)),
  handle: (tx, { id }) => eraseOffers(app, tx, (eb) => eb('id', '=', id)),
});

/** The viewer's offer, while the number is still theirs. One that they took still leads to its record. */
export async function requireOffer(db, { userId }, id) {
  const offer = await offerWith(db, { id, userId });
  const holds = offer && (await countRows(db, 'users', { id: userId, phone: offer.phone }));
  const isLive =
    holds &&
    (offer.status === 'open' ||
      (await countRows(db, 'jobClaims', { id: offer.bookingId, userId })));
  if (!isLive) throw notFound();
  return offer;
}

/**
 * A number can be mistyped, or be an old one in the garage's book, so the account must also know the
 * plate. Gives a refusal to throw after the commit, which counts the try.
 */
export async function checkPlate(app, tx, offer, job, plate) {
  if (offer.knowsPlate) return undefined;
  if (!plate) return invalid({ plate: 'required' });
  if (plate === job.plate) return void (await saveOffer(tx, offer, { knowsPlate: 1 }));
  const wrongPlates = offer.wrongPlates + 1;
  await saveOffer(tx, offer, { wrongPlates });
  if (wrongPlates >= MAX_WRONG_PLATES) await closeOfferOf(app, tx, job.id);
  return invalid({ plate: 'not_this_jobs_plate' });
}
