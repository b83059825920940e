import { readPage } from '../../database/paging.js';
import { newPageToken, pagePath } from '../../pages/servePages.js';
import { partsOf } from '../payments/parts.js';

export const subjectOf = (subjectId) => ({ subjectType: 'booking', subjectId });
export const jobPagePath = (token) => pagePath('job', token);

export const describeBill = (row) => ({
  ...row,
  versions: JSON.parse(row.versions),
  paidTzs: row.totalTzs - row.balanceTzs,
});

export async function findBill(db, bookingId) {
  const bills = db.selectFrom('bills').selectAll();
  const row = await bills.where('bookingId', '=', bookingId).executeTakeFirst();
  return row && describeBill(row);
}

export async function findBillWithPayments(db, bookingId) {
  const bill = await findBill(db, bookingId);
  return bill && { ...bill, payments: await partsOf(db, subjectOf(bookingId)) };
}

/** Gives a job its link, unless it has one. */
export const ensureLink = (tx, bookingId) =>
  tx
    .insertInto('jobLinks')
    .values({ bookingId, token: newPageToken() })
    .onConflict((clash) => clash.column('bookingId').doNothing())
    .execute();

export const findJobByToken = (db, token) =>
  db
    .selectFrom('jobLinks')
    .innerJoin('bookings', 'bookings.id', 'jobLinks.bookingId')
    .selectAll('bookings')
    .where('token', '=', token)
    .executeTakeFirst();

/** A mechanic sees no debts, and so not the page that shows them. */
export const maySeeMoney = ({ parties }) => parties.some((party) => party !== 'mechanic');

/** Adds `pageUrl`, `billUrl`, `billNumber` and `balanceTzs` to a page of jobs. */
export async function withBills(db, views) {
  const ids = views.filter(maySeeMoney).map(({ id }) => id);
  const linked = db
    .selectFrom('bookings')
    .leftJoin('jobLinks', 'jobLinks.bookingId', 'bookings.id')
    .leftJoin('bills', 'bills.bookingId', 'bookings.id')
    .select(['bookings.id', 'token', 'number', 'balanceTzs']);
  const rows = ids.length > 0 ? await linked.where('bookings.id', 'in', ids).execute() : [];
  const byId = new Map(rows.map((row) => [row.id, row]));
  return views.map((view) => {
    const { token, number, balanceTzs = null } = byId.get(view.id) ?? {};
    const pageUrl = token ? jobPagePath(token) : null;
    const stands = balanceTzs !== null;
    const bill = {
      billUrl: stands ? pageUrl : null,
      billNumber: stands ? number : null,
      balanceTzs,
    };
    return { ...view, pageUrl, ...bill };
  });
}

/** A garage's bills, each with its customer: as the garage wrote them, or whoever booked in the app. */
export const billsOf = (db, garageId) =>
  db
    .selectFrom('bills')
    .innerJoin('bookings', 'bookings.id', 'bills.bookingId')
    .leftJoin('users', (join) =>
      join
        .onRef('users.id', '=', 'bookings.ownerId')
        .on('bookings.origin', '=', 'app')
        .on('customerErased', '=', 0),
    )
    .select(['bookingId', 'number', 'bills.plate', 'totalTzs', 'balanceTzs', 'owedSince'])
    .select((eb) => eb.fn.coalesce('customerName', 'users.displayName').as('customerName'))
    .where('bills.garageId', '=', garageId);

/** The garage may call an owner who booked in the app for as long as they owe. */
export const debtsOf = (db, garageId) =>
  billsOf(db, garageId)
    .select((eb) => eb.fn.coalesce('customerPhone', 'users.phone').as('customerPhone'))
    .where('owedSince', '>', '');

/** The oldest first, with the sum of all. */
export async function listDebts(db, garageId, page) {
  const order = { by: 'owedSince', id: 'bookingId', direction: 'asc' };
  const { sum } = await db
    .selectFrom('bills')
    .select((eb) => eb.fn.sum('balanceTzs').as('sum'))
    .where('garageId', '=', garageId)
    .where('owedSince', '>', '')
    .executeTakeFirst();
  return { ...(await readPage(debtsOf(db, garageId), page, order)), owedTzs: Number(sum) };
}
