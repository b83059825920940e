import { hasPosition, isLocatedByPhone } from '../../../domain/emergencies/emergency.js';
import { conflict, invalid, notFound } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { updateProvider } from '../providers/queries.js';
import { newSearch, noSearch } from './offers.js';
import { findOpen, hasCandidates, savePing, userIdOfResponder } from './queries.js';

const columnsOfPlace = (place) => ({
  lat: place?.lat ?? null,
  lng: place?.lng ?? null,
  placeName: place?.name ?? null,
});

/** What the owner and the assigned responder do with a request. */
export function createRequests(app, jobs, offers) {
  /** A request that found nobody gives way to a new one. */
  async function makeRoom(tx, ownerId) {
    const open = await findOpen(tx, 'ownerId', ownerId);
    const job = open && (await lockRow(tx, 'emergencies', open.id));
    if (!job || job.endedAt) return;
    if (job.status !== 'unassigned') throw conflict('emergency_open');
    await jobs.force(tx, job, 'cancelled', {}, 'owner');
  }

  async function create(userId, body, replacing = {}) {
    const { type, lat, lng, landmark, place, callbackPhone } = body;
    const position = hasPosition(body) ? { lat, lng } : columnsOfPlace(place);
    const { id } = await app.transaction(async (tx) => {
      await jobs.cancelReplaced(tx, userId, replacing);
      return jobs.create(tx, userId, body, async () => {
        await makeRoom(tx, userId);
        const now = app.clock.now();
        const search = (await hasCandidates(tx, userId, now))
          ? { status: 'searching', ...newSearch(now) }
          : { status: 'unassigned', ...noSearch(now) };
        return { type, landmark, callbackPhone, ...position, ...search };
      });
    });
    await offers.advance(id);
    return id;
  }

  /** Changes the details that are given. A confirmed place goes with the landmark that it was for. */
  async function correct(tx, { job, parties }, { vehicleId, place, ...columns }) {
    if (!parties.includes('owner')) throw notFound();
    if (job.endedAt) throw conflict('emergency_ended');
    if (vehicleId !== undefined && vehicleId !== job.vehicleId) {
      const vehicle = vehicleId && (await jobs.loadVehicle(tx, job.ownerId, vehicleId));
      const { plate = null, make = null, model = null } = vehicle ?? {};
      Object.assign(columns, { vehicleId, plate, make, model });
    }
    const { landmark = job.landmark } = columns;
    if (!isLocatedByPhone(job) && (place !== undefined || landmark !== job.landmark)) {
      if (!landmark) throw invalid({ landmark: 'required' });
      Object.assign(columns, columnsOfPlace(place));
    }
    await jobs.update(tx, job, columns);
    if (!job.offeredId) return;
    app.events.publish(tx, [await userIdOfResponder(tx, job.offeredId)], 'responder.updated');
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

  const ping = ({ userId, sessionId }, { requestId, lat, lng }) =>
    app.transaction(async (tx) => {
      const { job, provider, parties } = await jobs.lock(tx, userId, requestId);
      if (job.endedAt) throw conflict('emergency_ended');
      const reading = { requestId, userId, lat, lng, at: app.clock.now() };
      await savePing(tx, reading);
      if (parties.includes('provider')) {
        const seen = { lastLat: lat, lastLng: lng, lastSeenAt: reading.at };
        await updateProvider(tx, provider.id, { ...seen, dutySessionId: sessionId });
      }
      const other = parties.includes('owner') ? provider?.userId : job.ownerId;
      app.events.publish(tx, [other], 'location.ping', reading);
    });

  return { create, correct, move, ping };
}
