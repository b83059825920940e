// `await findService(tx, garageId, 'Breki')` gives the garage's service of that name, or undefined.
import { randomUUID } from 'node:crypto';
import { byServiceOrder, isInCatalogue, MAX_SERVICES } from '../../../domain/garages/services.js';
import { conflict, invalid, notFound } from '../../../domain/refusal.js';
import { searchTextOf, searchWords } from '../../../domain/searchWords.js';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { fewCandidates, indexWords, typedWords } from '../../database/wordSearch.js';
import { textsIn } from '../../texts.js';

const namesOfKind = (kind) => [kind, ...['en', 'sw'].map((code) => textsIn(code)(`work.${kind}`))];
const KIND_BY_WORDS = new Map(
  WORK_KINDS.flatMap((kind) => namesOfKind(kind).map((name) => [searchTextOf(name), kind])),
);

/** The same for every way to write a service: its catalogue code if it has one, in either language. */
export function serviceKeyOf(name) {
  const words = searchTextOf(name);
  return KIND_BY_WORDS.get(words) ?? words;
}

// Most garages have these, so they are left out of the index of words.
const CATALOGUE_WORDS = searchWords([...KIND_BY_WORDS.keys()].join(' '));
const isUncommon = (word) => !CATALOGUE_WORDS.some((common) => common.startsWith(word));

/** Call when a garage's name, address or services have changed. */
export async function indexGarage(tx, id) {
  const { searchText, serviceText } = await tx
    .selectFrom('providers')
    .innerJoin('garages', 'garages.garageId', 'providers.id')
    .select(['searchText', 'serviceText'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const words = searchWords(`${searchText} ${serviceText}`).filter(isUncommon);
  await indexWords(tx, 'garages', [{ id, searchText: words.join(' ') }]);
}

export const garagesThatMayMatch = (db, { service, q }) =>
  fewCandidates(db, 'garages', [...typedWords(q), ...typedWords(service)].filter(isUncommon));

const servicesOf = (db, garageId) =>
  db
    .selectFrom('garageServices')
    .select(['id', 'garageId', 'name', 'priceFromTzs', 'slots'])
    .where('garageId', '=', garageId);

export const listServices = async (db, garageId) =>
  (await servicesOf(db, garageId).execute()).sort(byServiceOrder);

export const findService = (db, garageId, name) =>
  servicesOf(db, garageId).where('nameKey', '=', serviceKeyOf(name)).executeTakeFirst();

/** How many slots this work takes: one, unless it is a service that says otherwise. */
export const slotsOfService = async (db, garageId, name) =>
  (name && (await findService(db, garageId, name))?.slots) || 1;

export const summaryColumns = (services) => ({
  serviceSummary: JSON.stringify(
    services.map(({ name, priceFromTzs }) => ({ name, priceFromTzs })),
  ),
  serviceText: searchTextOf(
    ...services.flatMap(({ name }) => (isInCatalogue(name) ? namesOfKind(name) : name)),
  ),
});

async function summarise(tx, garageId) {
  const services = await listServices(tx, garageId);
  if (services.length > MAX_SERVICES) throw conflict('too_many_services');
  if (services.length === 0) throw conflict('last_service');
  const columns = summaryColumns(services);
  await tx.updateTable('garages').set(columns).where('garageId', '=', garageId).execute();
  await indexGarage(tx, garageId);
}

/** Adds a service, or sets the price and slots of the one with that name. */
export async function saveService(tx, garageId, { name, priceFromTzs = null, slots }) {
  const nameKey = serviceKeyOf(name);
  if (!nameKey) throw invalid({ name: 'not_valid' });
  const shown = { name: isInCatalogue(nameKey) ? nameKey : name, priceFromTzs, slots };
  await tx
    .insertInto('garageServices')
    .values({ id: randomUUID(), garageId, nameKey, ...shown })
    .onConflict((existing) => existing.columns(['garageId', 'nameKey']).doUpdateSet(shown))
    .execute();
  await summarise(tx, garageId);
  return findService(tx, garageId, name);
}

export async function removeService(tx, garageId, id) {
  const removal = tx.deleteFrom('garageServices').where((eb) => eb.and({ id, garageId }));
  if (!(await removal.returning('id').executeTakeFirst())) throw notFound();
  await summarise(tx, garageId);
}
