import { sql } from 'kysely';
import { chargeFor } from '../../../domain/parking/charge.js';
import { usualStay, windowOf, windowProblem } from '../../../domain/parking/window.js';
import { invalid } from '../../../domain/refusal.js';
import { nearestProviders } from '../providers/nearest.js';
import { findListedProvider } from '../providers/queries.js';
import { publicProvider } from '../providers/views.js';
import { vacanciesOf } from './availability.js';

const FULL = { freeSpaces: 0, hourlyRateTzs: null, amountTzs: null };

export function checkedWindow({ start, end }, now) {
  const problem = windowProblem({ start, end }, now);
  if (problem) throw invalid(problem);
  return { start, end };
}

/** A search that leaves times out is for the usual stay. */
function windowAsked({ start, end }, now) {
  const usual = windowOf({ ...usualStay(now), ...(start && { start }) });
  return checkedWindow({ ...usual, ...(end && { end }) }, now);
}

async function withVacancies(db, yards, window, now) {
  const ids = yards.map(({ id }) => id);
  const vacancies = await vacanciesOf(db, ids, window, now);
  return yards.map((yard) => {
    const vacancy = vacancies.get(yard.id);
    const charge = vacancy && chargeFor(window.start, window.end, vacancy.hourlyRateTzs);
    return { ...publicProvider(yard), ...FULL, ...vacancy, ...charge };
  });
}

const havingSpaces = (query) =>
  query.where(
    sql`exists (select 1 from "parkingSpaces" where "yardId" = providers.id and active = 1)`,
  );

export async function searchYards(db, query, now) {
  const window = windowAsked(query, now);
  const page = await nearestProviders(db, 'yard', query, { refine: havingSpaces });
  return { ...page, items: await withVacancies(db, page.items, window, now) };
}

export async function describeYard(db, id, query, now) {
  const window = windowAsked(query, now);
  const yard = await findListedProvider(db, id, 'yard');
  return (await withVacancies(db, [yard], window, now))[0];
}
