import { SEEN_WITHIN } from '../../../domain/emergencies/matching.js';
import { later } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { requireApprovedProvider, updateProvider } from '../providers/queries.js';
import { endOffer, lockResponder, newSearch } from './offers.js';
import { findOpen, signedOutResponders } from './queries.js';
import { describeOffer } from './views.js';

const OFF_DUTY = { onDuty: 0, lastLat: null, lastLng: null, lastSeenAt: null, dutySessionId: null };

const getsOffers = ({ onDuty, lastSeenAt }, now) =>
  Boolean(onDuty) && lastSeenAt >= later(now, -SEEN_WITHIN);

/** A responder's own state: on duty or not, and the offer or job in hand. */
export function createDuty(app, jobs) {
  async function lockHeld(tx, column, responderId) {
    const held = await findOpen(tx, column, responderId);
    const job = held && (await lockRow(tx, 'emergencies', held.id));
    return job?.[column] === responderId && !job.endedAt ? job : undefined;
  }

  /** Forgets where they were, and passes on their offer or job. Needs the responder's lock. */
  async function standDown(tx, { id }, by) {
    await updateProvider(tx, id, OFF_DUTY);
    const offered = await lockHeld(tx, 'offeredId', id);
    if (offered) await endOffer(app, tx, offered);
    const job = await lockHeld(tx, 'responderId', id);
    if (job) await jobs.force(tx, job, 'searching', newSearch(app.clock.now(), id), by);
  }

  async function endSignedOut(tx, { id }) {
    const responder = await lockRow(tx, 'providers', id);
    if (!(await signedOutResponders(tx).where('id', '=', id).executeTakeFirst())) return;
    await standDown(tx, responder, 'provider');
    app.events.publish(tx, [responder.userId], 'responder.updated');
  }

  const change = (userId, { onDuty, lat, lng }, sessionId = null) =>
    app.transaction(async (tx) => {
      const responder = await lockResponder(tx, userId);
      const now = app.clock.now();
      const isNews = onDuty !== undefined || !getsOffers(responder, now);
      if (isNews) app.events.publish(tx, [userId], 'responder.updated');
      if (!(onDuty ?? responder.onDuty)) return standDown(tx, responder, 'provider');
      const seen = { lastLat: lat, lastLng: lng, lastSeenAt: now, dutySessionId: sessionId };
      return updateProvider(tx, responder.id, { onDuty: 1, ...seen });
    });

  async function load(userId) {
    const responder = await requireApprovedProvider(app.db, userId, 'responder');
    const offered = await findOpen(app.db, 'offeredId', responder.id);
    const job = await findOpen(app.db, 'responderId', responder.id);
    const now = app.clock.now();
    const from = responder.onDuty && { lat: responder.lastLat, lng: responder.lastLng };
    return {
      onDuty: Boolean(responder.onDuty),
      getsOffers: getsOffers(responder, now),
      lastSeenAt: responder.lastSeenAt,
      offer: offered?.dueAt > now ? await describeOffer(app.db, offered, from, now) : null,
      requestId: job?.id ?? null,
    };
  }

  return { standDown, endSignedOut, change, load };
}
