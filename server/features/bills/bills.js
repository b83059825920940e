// Each write runs under the locks of its job and its garage, so numbers and balances hold until the commit.
import { isDeepStrictEqual } from 'node:util';
import * as rules from '../../../domain/bills/bill.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { amendAttestation } from '../attestations/attest.js';
import { versionsOf } from '../attestations/queries.js';
import { paidFor } from '../payments/parts.js';
import { findBill, subjectOf } from './queries.js';

const MAX_VERSIONS = 20;

/** Stores the versions, with the columns that follow from them and from the payments. */
export async function saveBill(tx, { bookingId, versions }) {
  const latest = versions.at(-1);
  const stands = !rules.isWithdrawn(latest);
  const balanceTzs = stands ? latest.totalTzs - (await paidFor(tx, subjectOf(bookingId))) : null;
  const issued = versions.findLast(({ action }) => action === 'issued');
  await tx
    .updateTable('bills')
    .set({
      versions: JSON.stringify(versions),
      plate: latest.plate,
      totalTzs: stands ? latest.totalTzs : null,
      balanceTzs,
      owedSince: balanceTzs > 0 ? issued.at : null,
      nextServiceDate: stands ? latest.nextServiceDate : null,
    })
    .where('bookingId', '=', bookingId)
    .execute();
}

function addVersion(app, tx, bill, action, changes) {
  const { versions } = bill;
  const stamp = { version: versions.length + 1, action, at: app.clock.now() };
  const added = { ...versions.at(-1), reason: null, ...changes, ...stamp };
  return saveBill(tx, { ...bill, versions: [...versions, added] });
}

async function takeNumber(tx, { id: bookingId, garageId }, numberedAt) {
  const theirs = tx.selectFrom('bills').where('garageId', '=', garageId);
  const { last } = await theirs.select((eb) => eb.fn.max('number').as('last')).executeTakeFirst();
  const row = { bookingId, garageId, number: (last ?? 0) + 1, numberedAt, versions: '[]' };
  await tx.insertInto('bills').values(row).execute();
  return { bookingId, versions: [] };
}

const attestedOf = async (tx, job) => (await versionsOf(tx, job.id)).at(-1);
const differs = (version, changes) => !isDeepStrictEqual({ ...version, ...changes }, version);

function assertNextService(values) {
  const problems = rules.nextServiceProblems(values);
  if (problems) throw invalid(problems);
}

/** On finishing, once the work is attested. `job` holds its cost. */
export async function issueBill(app, tx, { job, provider }, { nextServiceDate, nextServiceKm }) {
  const { date, odometerKm, description, kinds } = await attestedOf(tx, job);
  assertNextService({ nextServiceDate, nextServiceKm, date, odometerKm });
  const bill = (await findBill(tx, job.id)) ?? (await takeNumber(tx, job, app.clock.now()));
  await addVersion(app, tx, bill, 'issued', {
    ...{ garageName: provider.businessName, plate: job.plate, date, odometerKm, description },
    ...rules.linesFor(JSON.parse(job.quotes), job),
    totalTzs: job.costTzs,
    nextServiceDate: nextServiceDate ?? rules.usualNextService({ date, kinds }),
    nextServiceKm: nextServiceKm ?? null,
  });
}

/** On taking a finish back. */
export async function withdrawBill(app, tx, job) {
  const bill = await findBill(tx, job.id);
  if (!bill) return;
  if (bill.paidTzs > 0) throw conflict('undo_paid');
  if (bill.versions.length >= MAX_VERSIONS) throw conflict('too_many_bill_versions');
  await addVersion(app, tx, bill, 'withdrawn');
}

/** After the garage has amended the date, the reading or the work that it attested. */
export async function followAttestation(app, tx, job) {
  const bill = await findBill(tx, job.id);
  if (!bill) return;
  const { date, odometerKm, description, reason } = await attestedOf(tx, job);
  const latest = bill.versions.at(-1);
  const reworded = (item) =>
    item.description === rules.lineOf(latest.description)
      ? { ...item, description: rules.lineOf(description) }
      : item;
  const changes = { date, odometerKm, description, items: latest.items.map(reworded) };
  if (differs(latest, changes))
    await addVersion(app, tx, bill, 'corrected', { ...changes, reason });
}

/** Corrects the lines or the next service of the `version` that the garage saw. */
export async function correctBill(app, tx, found, { version, reason = null, ...given }) {
  const { job } = found;
  const { jobs } = app.bookings;
  const bill = await findBill(tx, job.id);
  const latest = bill?.versions.at(-1);
  if (!latest || rules.isWithdrawn(latest)) throw conflict('no_bill');
  const values = { ...latest, ...given };
  const totalTzs = rules.billTotal(values);
  const changes = { ...given, discountTzs: values.discountTzs ?? 0, totalTzs };
  // A repeat, after a lost reply.
  if (!differs(latest, changes)) return;
  if (version !== latest.version) throw conflict('bill_changed');
  if (version >= MAX_VERSIONS) throw conflict('too_many_bill_versions');
  const obstacle = rules.totalObstacle(totalTzs, { ...bill, quotes: JSON.parse(job.quotes) });
  if (obstacle) throw conflict(obstacle);
  assertNextService(values);

  await addVersion(app, tx, bill, 'corrected', { ...changes, reason });
  await amendAttestation(app, tx, found, { costTzs: totalTzs });
  const saved = await jobs.update(tx, job, { costTzs: totalTzs });
  const notice = { type: 'billCorrected', about: `bill${version}`, params: { totalTzs } };
  await jobs.tell(tx, saved, [{ to: ['owner'], restsOn: ['costTzs'], ...notice }]);
}
