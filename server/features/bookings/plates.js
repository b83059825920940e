// A garage's own jobs, by plate. Each query is one short walk along an index of plates.
import { sql } from 'kysely';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { listWork } from './dashboard.js';

const MAX_FOUND = 20;
const MAX_VISITS_READ = 50;
// People say a plate by its digits, without the letters that come before them.
const USUAL_STARTS = ['T', 'MC'];
// Spelt as in its index, or the database would not use that.
const LAST_LETTERS = sql`substr(plate, length(plate) - 2)`;

const jobsOf = (db, garageId) => db.selectFrom('bookings').where('garageId', '=', garageId);

const startingSo = (jobs, text, start) =>
  jobs
    .selectAll()
    .where(text, '>=', start)
    .where(text, '<=', start.padEnd(20, 'Z'))
    .orderBy(text, 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MAX_FOUND)
    .execute();

/** The rows of jobs whose plate, its digits or its last letters start so, each plate's latest first. */
export async function searchByPlate(db, garageId, typed) {
  const jobs = jobsOf(db, garageId);
  const found = /^[A-Z]{2,3}$/.test(typed) ? await startingSo(jobs, LAST_LETTERS, typed) : [];
  for (const start of ['', ...(/^\d/.test(typed) ? USUAL_STARTS : [])]) {
    const rows = await startingSo(jobs, 'plate', start + typed);
    found.push(...rows.filter((row) => !found.some(({ id }) => id === row.id)));
  }
  return found.slice(0, MAX_FOUND);
}

/** What the garage knows of a plate. The customer is the last that it wrote down, never an account. */
export async function describePlate(db, garageId, plate) {
  const visits = await jobsOf(db, garageId)
    .select(['id', 'origin', 'endedAt', 'customerName', 'customerPhone'])
    .where('plate', '=', plate)
    .orderBy('createdAt', 'desc')
    .limit(MAX_VISITS_READ)
    .execute();
  const named = visits.find((job) => isJobCard(job) && (job.customerName || job.customerPhone));
  return {
    plate,
    customerName: named?.customerName ?? null,
    customerPhone: named?.customerPhone ?? null,
    openJobId: visits.find(({ endedAt }) => !endedAt)?.id ?? null,
    pastWork: await listWork(db, { garageId, plate }),
  };
}
