import { distanceKm } from '../../../domain/geo.js';
import { millisOf } from '../../../domain/time.js';
import { positionsOf } from './queries.js';

const UNSENT_COLUMNS = ['offeredId', 'missedBy', 'refusedBy', 'dueAt', 'callbackPhone'];
const NO_POSITIONS = { ownerPosition: null, responderPosition: null };
const NO_PLACE = { lat: null, lng: null, landmark: null, placeName: null };

const kmBetween = (from, to, decimals) =>
  from && to ? Number(distanceKm(from, to).toFixed(decimals)) : null;

async function describeEmergency(db, job) {
  const isOwner = job.parties.includes('owner');
  const positions = job.endedAt ? NO_POSITIONS : await positionsOf(db, job);
  return {
    ...Object.fromEntries(Object.entries(job).filter(([name]) => !UNSENT_COLUMNS.includes(name))),
    ...(job.endedAt && !isOwner && NO_PLACE),
    ...positions,
    owner: { ...job.owner, phone: job.endedAt ? null : (job.callbackPhone ?? job.owner.phone) },
    allDeclined: job.status === 'searching' && Boolean(job.allDeclined),
    distanceKm: kmBetween(positions.responderPosition, positions.ownerPosition, 3),
    offeredTo: isOwner ? JSON.parse(job.offeredTo) : undefined,
  };
}

/** Adds where the two are. Once a request has ended, its responder no longer sees where it was. */
export async function describeEmergencies(db, jobs) {
  const views = [];
  for (const job of jobs) views.push(await describeEmergency(db, job));
  return views;
}

/** Enough to decide on, with no name, plate or position. `msLeft` spares the phone's own clock. */
export async function describeOffer(db, job, responder, now) {
  const { ownerPosition } = await positionsOf(db, job);
  return {
    requestId: job.id,
    type: job.type,
    make: job.make,
    model: job.model,
    landmark: job.landmark,
    distanceKm: kmBetween(responder, ownerPosition, 1),
    expiresAt: job.dueAt,
    msLeft: millisOf(job.dueAt) - millisOf(now),
  };
}
