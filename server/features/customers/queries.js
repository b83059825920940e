import { customerSearchWords, DUE_BACK_DAYS } from '../../../domain/customers.js';
import { addDays } from '../../../domain/dates.js';
import { notFound } from '../../../domain/refusal.js';
import { readPage } from '../../database/paging.js';

const MOST_PLATES_LISTED = 20;

/** An owner who booked in the app goes by their account's name, and their number stays their own. */
const nameOf = (eb) => eb.fn.coalesce('users.displayName', 'customers.name').as('name');

export const customersOf = (db, garageId) =>
  db
    .selectFrom('customers')
    .leftJoin('users', 'users.id', 'customers.ownerId')
    .select(['customers.id', 'customers.phone', 'ownerId', 'plates', 'jobCount', 'lastJobAt'])
    .select(nameOf)
    .where('garageId', '=', garageId);

const personIn = ({ ownerId, ...row }) => ({ ...row, booksInApp: Boolean(ownerId) });

export const customerIn = (row) => ({
  ...personIn(row),
  plates: JSON.parse(row.plates).slice(0, MOST_PLATES_LISTED),
});

export async function requireCustomer(db, garageId, id) {
  const row = await customersOf(db, garageId).where('customers.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return row;
}

export async function listCustomers(db, garageId, { q = '', ...page }) {
  const has = (word) => (eb) =>
    eb('searchText', 'like', `%${word}%`).or(eb.fn('lower', ['displayName']), 'like', `%${word}%`);
  const found = customerSearchWords(q).reduce(
    (query, word) => query.where(has(word)),
    customersOf(db, garageId),
  );
  const { items, nextCursor } = await readPage(found, page, {
    by: 'lastJobAt',
    id: 'customers.id',
  });
  return { items: items.map(customerIn), nextCursor };
}

/** The longest overdue come last: they are the least likely to come. */
export async function listDueBack(db, garageId, today, page) {
  const due = db
    .selectFrom('bookings')
    .innerJoin('customers', 'customers.id', 'bookings.customerId')
    .leftJoin('users', 'users.id', 'customers.ownerId')
    .select(['bookings.id', 'customerId', 'plate', 'dueBackOn', 'customers.phone'])
    .select(['customers.ownerId', nameOf])
    .where('bookings.garageId', '=', garageId)
    .where('dueBackOn', '>=', addDays(today, -DUE_BACK_DAYS.after))
    .where('dueBackOn', '<=', addDays(today, DUE_BACK_DAYS.before));
  const { items, nextCursor } = await readPage(due, page, { by: 'dueBackOn', id: 'bookings.id' });
  return { items: items.map(personIn), nextCursor };
}

export const listJobsOf = (db, customerId, page) =>
  readPage(
    db
      .selectFrom('bookings')
      .leftJoin('bills', 'bills.bookingId', 'bookings.id')
      .select(['id', 'bookings.plate', 'serviceName', 'status', 'costTzs', 'createdAt'])
      .select('balanceTzs')
      .where('customerId', '=', customerId),
    page,
  );
