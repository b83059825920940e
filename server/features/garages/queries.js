import { sql } from 'kysely';
import { DEFAULT_SCHEDULE, openAt } from '../../../domain/garages/hours.js';
import { DEFAULT_SERVICES } from '../../../domain/garages/services.js';
import { forgetWords, hasWords, typedWords } from '../../database/wordSearch.js';
import { nearestProviders } from '../providers/nearest.js';
import { publicProvider } from '../providers/views.js';
import { changeSchedule, loadSchedule, scheduleColumns } from './schedule.js';
import {
  garagesThatMayMatch,
  listServices,
  saveService,
  serviceKeyOf,
  summaryColumns,
} from './services.js';

/** Takes the choices of an application. A first one that leaves some out gets the usual ones. */
export async function setUpGarage(tx, garageId, { isFirst, today }, { services, ...schedule }) {
  if (isFirst) {
    const columns = { garageId, ...scheduleColumns(DEFAULT_SCHEDULE), ...summaryColumns([]) };
    await tx.insertInto('garages').values(columns).execute();
  }
  await changeSchedule(tx, garageId, schedule, today);
  if (!isFirst && !services) return;
  await tx.deleteFrom('garageServices').where('garageId', '=', garageId).execute();
  for (const service of services ?? DEFAULT_SERVICES.map((name) => ({ name }))) {
    await saveService(tx, garageId, service);
  }
}

export async function eraseGarage(tx, garageId) {
  await tx.deleteFrom('garageServices').where('garageId', '=', garageId).execute();
  await tx
    .updateTable('garages')
    .set(summaryColumns([]))
    .where('garageId', '=', garageId)
    .execute();
  await forgetWords(tx, [garageId]);
}

export async function describeGarage(db, provider, now) {
  const schedule = await loadSchedule(db, provider.id);
  const services = await listServices(db, provider.id);
  return { ...publicProvider(provider), ...schedule, openNow: openAt(now)(schedule), services };
}

const offers = (service) =>
  sql`exists (select 1 from "garageServices" where "garageServices"."garageId" = providers.id and "nameKey" = ${serviceKeyOf(service)})`;

/** Many garages keep the same hours, so each stored schedule is read once. */
function storedScheduleOpenAt(now) {
  const isOpen = openAt(now);
  const answers = new Map();
  return ({ hours, closedDays }) => {
    const key = hours + closedDays;
    if (!answers.has(key))
      answers.set(key, isOpen({ hours: JSON.parse(hours), closedDays: JSON.parse(closedDays) }));
    return answers.get(key);
  };
}

export async function searchGarages(db, { service, q, ...page }, now) {
  function refine(nearest) {
    let query = nearest
      .innerJoin('garages', 'garages.garageId', 'providers.id')
      .select(['hours', 'closedDays', 'serviceSummary']);
    if (service) query = query.where(offers(service));
    return q ? query.where(hasWords(['searchText', 'serviceText'], typedWords(q))) : query;
  }
  const filterName = `${service ?? ''} ${q ?? ''}`;
  const among = await garagesThatMayMatch(db, { service, q });
  const options = { refine, filterName, among };
  const { items, nextCursor } = await nearestProviders(db, 'garage', page, options);
  const isOpen = storedScheduleOpenAt(now);
  const describeFoundGarage = (row) =>
    Object.assign(publicProvider(row), {
      openNow: isOpen(row),
      services: JSON.parse(row.serviceSummary),
    });
  return { items: items.map(describeFoundGarage), nextCursor };
}
