import { hasPosition } from '../../../domain/emergencies/emergency.js';
import { conflict } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { updateProvider } from '../providers/queries.js';
import { newSearch, noSearch } from './offers.js';
import { findOpen, hasCandidates, savePing } from './queries.js';

/** What the owner and the assigned responder do with a request. */
export function createRequests(app, jobs, offers) {
  async function placeOf({ lat, lng, landmark }) {
    if (hasPosition({ lat, lng })) return { lat, lng, landmark };
    const place = await app.places.findLandmark(landmark);
    return { lat: place?.lat, lng: place?.lng, landmark, placeName: place?.name };
  }

  /** A request that found nobody gives way to a new one. */
  async function makeRoom(tx, ownerId) {
    const open = await findOpen(tx, 'ownerId', ownerId);
    const job = open && (await lockRow(tx, 'emergencies', open.id));
    if (!job || job.endedAt) return;
    if (job.status !== 'unassigned') throw conflict('emergency_open');
    await jobs.force(tx, job, 'cancelled', {}, 'owner');
  }

  async function create(userId, body) {
    const place = await placeOf(body);
    const { id } = await app.transaction((tx) =>
      jobs.create(tx, userId, body, async () => {
        await makeRoom(tx, userId);
        const now = app.clock.now();
        const search = (await hasCandidates(tx, userId, now))
          ? { status: 'searching', ...newSearch(now) }
          : { status: 'unassigned', ...noSearch(now) };
        return { type: body.type, ...place, ...search };
      }),
    );
    await offers.advance(id);
    return id;
  }

  async function move(userId, id, status) {
    if (status === 'assigned') return offers.accept(userId, id);
    await app.transaction(async (tx) => {
      const found = await jobs.lock(tx, userId, id);
      const { job } = found;
      const now = app.clock.now();
      if (status !== 'searching') return jobs.move(tx, found, status);
      if (job.status === 'unassigned' && !(await hasCandidates(tx, userId, now))) {
        return jobs.update(tx, job, noSearch(now));
      }
      return jobs.move(tx, found, status, newSearch(now, job.responderId));
    });
    return offers.advance(id);
  }

  const ping = (userId, { requestId, lat, lng }) =>
    app.transaction(async (tx) => {
      const { job, provider, parties } = await jobs.lock(tx, userId, requestId);
      if (job.endedAt) throw conflict('emergency_ended');
      const reading = { requestId, userId, lat, lng, at: app.clock.now() };
      await savePing(tx, reading);
      if (parties.includes('provider')) {
        const seen = { lastLat: lat, lastLng: lng, lastSeenAt: reading.at };
        await updateProvider(tx, provider.id, seen);
      }
      const other = parties.includes('owner') ? provider?.userId : job.ownerId;
      app.events.publish(tx, [other], 'location.ping', reading);
    });

  return { create, move, ping };
}
