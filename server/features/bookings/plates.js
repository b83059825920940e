// A garage's own jobs, by plate. Each query is one short walk along the index of plates.
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { listWork } from './dashboard.js';

const MAX_FOUND = 20;
const MAX_VISITS_READ = 50;
// People say a plate by its digits, without the letters that come before them.
const USUAL_STARTS = ['T', 'MC'];

const jobsOf = (db, garageId) => db.selectFrom('bookings').where('garageId', '=', garageId);

/** The rows of jobs whose plate starts so, each plate's latest first. */
export async function searchByPlate(db, garageId, typed) {
  const starts = ['', ...(/^\d/.test(typed) ? USUAL_STARTS : [])].map((start) => start + typed);
  const found = [];
  for (const start of starts) {
    const rows = await jobsOf(db, garageId)
      .selectAll()
      .where('plate', '>=', start)
      .where('plate', '<=', start.padEnd(20, 'Z'))
      .orderBy('plate', 'desc')
      .orderBy('createdAt', 'desc')
      .limit(MAX_FOUND)
      .execute();
    found.push(...rows);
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
