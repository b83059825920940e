// One offer at a time. All of a search's state is in its row, so any process can carry it on.
// Every transaction here locks the responder before the request, as the jobs core does.
import { UNASSIGNED_KEPT_FOR } from '../../../domain/emergencies/emergency.js';
import { MAX_DECLINES, OFFER_LASTS, SEARCH_LASTS } from '../../../domain/emergencies/matching.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { later } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { assertApproved, requireApprovedProvider } from '../providers/queries.js';
import {
  findEmergency,
  freeCandidates,
  haveAllDeclined,
  savePing,
  saveSearch,
  userIdOfResponder,
} from './queries.js';
import { rankResponders } from './ranking.js';
import { describeOffer } from './views.js';

const including = (list, id) => JSON.stringify([...JSON.parse(list), id]);

/** The columns that start a search. `droppedBy` is a responder who has just given the request up. */
export const newSearch = (now, droppedBy) => ({
  responderId: null,
  missedBy: '[]',
  refusedBy: JSON.stringify(droppedBy ? [droppedBy] : []),
  declines: 0,
  allDeclined: 0,
  searchEndsAt: later(now, SEARCH_LASTS),
  dueAt: now,
});

export const noSearch = (now) => ({ dueAt: later(now, UNASSIGNED_KEPT_FOR) });

/** Takes the offer back from whoever holds it, which makes the next one due. */
export async function endOffer(app, tx, job, columns = {}) {
  const userId = await userIdOfResponder(tx, job.offeredId);
  app.events.publish(tx, [userId], 'responder.updated');
  return saveSearch(tx, job, { offeredId: null, dueAt: app.clock.now(), ...columns });
}

export async function lockResponder(tx, userId) {
  const { id } = await requireApprovedProvider(tx, userId, 'responder');
  return assertApproved(await lockRow(tx, 'providers', id));
}

export function createOffers(app, jobs) {
  const isDue = (job) =>
    ['searching', 'unassigned'].includes(job.status) && job.dueAt <= app.clock.now();
  const isOver = (job) => job.declines >= MAX_DECLINES || job.searchEndsAt <= app.clock.now();
  const needsOffer = (job) => job.status === 'searching' && !job.offeredId && !isOver(job);

  /** Ends what has run out: the offer, the search, or the wait for a retry. */
  async function expire(tx, id) {
    let job = await lockRow(tx, 'emergencies', id);
    if (!isDue(job)) return job;
    if (job.status === 'unassigned') return jobs.force(tx, job, 'cancelled');
    if (job.offeredId) {
      job = await endOffer(app, tx, job, { missedBy: including(job.missedBy, job.offeredId) });
    }
    return isOver(job) ? jobs.force(tx, job, 'unassigned', noSearch(app.clock.now())) : job;
  }

  /** Gives false if this responder was taken since the ranking, so that the next should be tried. */
  async function offer(tx, id, responderId) {
    await lockRow(tx, 'providers', responderId);
    const job = await lockRow(tx, 'emergencies', id);
    if (!needsOffer(job)) return true;
    const now = app.clock.now();
    const [responder] = await freeCandidates(tx, job, now, responderId);
    if (!responder) return false;
    const [dueAt] = [later(now, OFFER_LASTS), job.searchEndsAt].sort();
    const offeredTo = JSON.stringify([...new Set([...JSON.parse(job.offeredTo), responderId])]);
    const offered = await saveSearch(tx, job, { offeredId: responderId, offeredTo, dueAt });
    const view = await describeOffer(tx, offered, responder, now);
    app.events.publish(tx, [responder.userId], 'emergency.offer', view);
    if (job.allDeclined) await jobs.update(tx, offered, { allDeclined: 0 });
    return true;
  }

  /** With nobody to ask, tells the owner when that comes to be because all have declined. */
  async function noteDeclines(job) {
    const declinedNow = async (db, row) => Number(await haveAllDeclined(db, row, app.clock.now()));
    if ((await declinedNow(app.db, job)) === job.allDeclined) return;
    await app.transaction(async (tx) => {
      const locked = await lockRow(tx, 'emergencies', job.id);
      await jobs.update(tx, locked, { allDeclined: await declinedNow(tx, locked) });
    });
  }

  /** Does whatever is due for a request. Call it outside any transaction. */
  async function advance(id) {
    let job = await findEmergency(app.db, id);
    if (isDue(job) && !needsOffer(job)) job = await app.transaction((tx) => expire(tx, id));
    if (!needsOffer(job)) return;
    for (const responder of await rankResponders(app, job)) {
      if (await app.transaction((tx) => offer(tx, id, responder.id))) return;
    }
    await noteDeclines(job);
  }

  async function lockOffer(tx, userId, id) {
    const responder = await lockResponder(tx, userId);
    const job = await lockRow(tx, 'emergencies', id);
    if (!job || !JSON.parse(job.offeredTo).includes(responder.id)) throw notFound();
    return { responder, job };
  }

  function assertHolds(job, responder) {
    if (job.offeredId !== responder.id || isDue(job)) throw conflict('offer_ended');
  }

  const accept = (userId, id) =>
    app.transaction(async (tx) => {
      const { responder, job } = await lockOffer(tx, userId, id);
      if (job.responderId === responder.id && !job.endedAt) return;
      assertHolds(job, responder);
      const { lastLat: lat, lastLng: lng, lastSeenAt: at } = responder;
      await savePing(tx, { requestId: id, userId, lat, lng, at });
      await jobs.force(tx, job, 'assigned', { responderId: responder.id }, 'provider');
    });

  async function decline(userId, id) {
    await app.transaction(async (tx) => {
      const { responder, job } = await lockOffer(tx, userId, id);
      if (JSON.parse(job.refusedBy).includes(responder.id)) return;
      assertHolds(job, responder);
      const refusedBy = including(job.refusedBy, responder.id);
      await endOffer(app, tx, job, { refusedBy, declines: job.declines + 1 });
    });
    await advance(id);
  }

  return { advance, accept, decline };
}
