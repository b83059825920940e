// Keeps `customers`, and each job's `customerId` and `dueBackOn`, in step with the jobs.
// All of it runs under the garage's lock.
import { randomUUID } from 'node:crypto';
import { customerKeyOf, customerSearchText } from '../../../domain/customers.js';
import { withNextServiceDate } from './bills.js';

const LATEST_JOBS = 100;

export const setOnJobs = (tx, where, columns) =>
  tx
    .updateTable('bookings')
    .set(columns)
    .where((eb) => eb.and(where))
    .execute();

async function customerIdFor(tx, job) {
  const knownBy = customerKeyOf(job);
  if (!knownBy) return null;
  const { garageId, ownerId, customerPhone: phone, createdAt: lastJobAt } = job;
  const known = tx.selectFrom('customers').select('id');
  const found = await known.where((eb) => eb.and({ garageId, knownBy })).executeTakeFirst();
  if (found) return found.id;
  const owner = tx.selectFrom('users').select('deletedAt').where('id', '=', ownerId);
  if (ownerId && (await owner.executeTakeFirst()).deletedAt) return null;
  const id = randomUUID();
  const row = { id, garageId, knownBy, ownerId, phone, lastJobAt };
  await tx.insertInto('customers').values(row).execute();
  return id;
}

/** The name is the latest that the garage wrote. A customer whose last job has left them goes. */
async function sumUp(tx, id) {
  const jobs = await tx
    .selectFrom('bookings')
    .select(['plate', 'customerName', 'customerPhone', 'createdAt'])
    .where('customerId', '=', id)
    .orderBy('createdAt', 'desc')
    .execute();
  if (jobs.length === 0) return tx.deleteFrom('customers').where('id', '=', id).execute();
  const [{ customerPhone: phone, createdAt: lastJobAt }] = jobs;
  const name = jobs.find((job) => job.customerName)?.customerName ?? null;
  const plates = [...new Set(jobs.map(({ plate }) => plate))];
  const searchText = customerSearchText({ name, phone, plates });
  return tx
    .updateTable('customers')
    .set({ name, searchText, lastJobAt, plates: JSON.stringify(plates), jobCount: jobs.length })
    .where('id', '=', id)
    .execute();
}

/**
 * A vehicle is due by its last bill that names a next service, unless it is here or booked. The date
 * goes on its latest job since then that has a customer, who is the one to call.
 */
async function markDueBack(tx, garageId, plate) {
  const latest = tx
    .selectFrom('bookings')
    .select(['id', 'status', 'endedAt', 'customerId', 'dueBackOn'])
    .where((eb) => eb.and({ garageId, plate }))
    .orderBy('createdAt', 'desc')
    .limit(LATEST_JOBS);
  const jobs = await withNextServiceDate(tx, await latest.execute());
  const done = jobs
    .filter(({ status }) => status === 'completed')
    .sort((a, b) => b.endedAt.localeCompare(a.endedAt));
  const at = done.findIndex((job) => job.nextServiceDate);
  const isExpected = jobs.some(({ endedAt, status }) => !endedAt && status !== 'requested');
  const marked = !isExpected && done.slice(0, at + 1).find((job) => job.customerId);
  for (const job of jobs) {
    const dueBackOn = job === marked ? done[at].nextServiceDate : null;
    if (job.dueBackOn !== dueBackOn) await setOnJobs(tx, { id: job.id }, { dueBackOn });
  }
}

export async function followJob(tx, job, before) {
  const customerId = await customerIdFor(tx, job);
  const hasMoved = customerId !== job.customerId;
  if (hasMoved) await setOnJobs(tx, { id: job.id }, { customerId });
  if (hasMoved || job.plate !== before?.plate || job.customerName !== before?.customerName) {
    for (const id of new Set([customerId, job.customerId])) if (id) await sumUp(tx, id);
  }
  for (const plate of new Set([job.plate, before?.plate ?? job.plate])) {
    await markDueBack(tx, job.garageId, plate);
  }
}
