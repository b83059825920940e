// The service record that an attestation makes in the owner's history.
import { randomUUID } from 'node:crypto';
import { confirmationOf } from '../../../domain/history/attestation.js';
import { newRecord } from '../../../domain/records/applyEdit.js';
import { conflict } from '../../../domain/refusal.js';
import { findRows } from '../records/queries.js';
import { recordIn, rowFor, tombstoneFor } from '../records/rows.js';

const resource = 'service-records';

export const FACTS = ['date', 'odometerKm', 'description', 'kinds'];
const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));
export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** `record` with the garage's latest word beside it, unless the garage worked for its own people. */
function withVouching(record, versions, { make, model, ownBusiness }) {
  if (ownBusiness) return record;
  const [latest, previous] = versions.toReversed();
  const isCorrected = latest.action === 'amended';
  const attestation = {
    ...pick(latest, ['garageId', 'garageName', 'plate', ...FACTS]),
    ...{ make, model },
    correction: isCorrected
      ? { at: latest.at, reason: latest.reason, before: pick(previous, FACTS) }
      : null,
  };
  return { ...record, attestation, confirmation: confirmationOf({ ...record, attestation }) };
}

/** The owner may have deleted it, and a record that a phone made under its id is not it. */
async function findCopy({ tx, lockOwner }, { ownerId, vehicleId, recordId, bookingId }) {
  await lockOwner(ownerId);
  const rows = recordId ? await findRows(tx, [recordId]) : [];
  const row = rows.find((one) => one.resource === resource && one.vehicleId === vehicleId);
  const record = row && recordIn(row);
  return record?.bookingId === bookingId ? { row, record } : undefined;
}

/** Gives the new record's id. */
export async function addCopy({ app, nextInstant, write }, { job, provider }, versions, join) {
  const fields = {
    ...pick(versions.at(-1), ['garageId', 'garageName', 'bookingId', ...FACTS]),
    ...{ id: randomUUID(), vehicleId: join.vehicleId, costTzs: job.costTzs },
  };
  const now = await nextInstant(join.ownerId, app.clock.now());
  const record = newRecord(resource, fields, { access: { userId: provider.userId }, now });
  await write(join.ownerId, [rowFor(resource, withVouching(record, versions, join))], 1);
  return record.id;
}

/** Each field goes from `before` to `after`, unless the owner has changed it. False without a copy. */
export async function correctCopy(writer, join, { versions, before, after, userId }) {
  const { row, record } = (await findCopy(writer, join)) ?? {};
  if (!record) return false;
  // The bill is the seller's, so a buyer's copy does not follow it.
  const followed = [...FACTS, ...(record.inherited ? [] : ['costTzs'])].filter((name) =>
    isSame(record[name], before[name]),
  );
  const updatedAt = await writer.nextInstant(join.ownerId, writer.app.clock.now());
  const corrected = { ...record, ...pick(after, followed), updatedBy: userId, updatedAt };
  const vouched = withVouching(corrected, versions, join);
  await writer.write(join.ownerId, [rowFor(resource, vouched, { previousRow: row })]);
  return true;
}

/**
 * Refuses once the owner has added to the record, or sold it on. Where that would tell the garage that
 * someone keeps the job (`isSecret`), the record stays as the owner's own word.
 */
export async function removeCopy(writer, join, { isSecret }) {
  const { row, record } = (await findCopy(writer, join)) ?? {};
  if (!record) return;
  if (record.updatedAt === record.createdAt && !record.inherited) {
    return writer.write(join.ownerId, [tombstoneFor(row, record.createdBy)], -1);
  }
  if (!isSecret) throw conflict('undo_record_changed');
  const own = { ...record, bookingId: null, attestation: null, confirmation: null };
  await writer.write(join.ownerId, [rowFor(resource, own, { previousRow: row })]);
}
