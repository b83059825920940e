import { newPageToken } from '../../pages/servePages.js';

export async function withNextServiceDate(tx, jobs) {
  const ids = jobs.map(({ id }) => id);
  const bills = tx.selectFrom('bills').select(['bookingId', 'nextServiceDate']);
  const rows = ids.length > 0 ? await bills.where('bookingId', 'in', ids).execute() : [];
  const dates = new Map(rows.map((row) => [row.bookingId, row.nextServiceDate]));
  return jobs.map((job) => ({ ...job, nextServiceDate: dates.get(job.id) }));
}

/** The links that were sent stop working, and the garage can still open and print each bill. */
export async function replaceLinks(tx, jobIds) {
  const links = tx.selectFrom('jobLinks').select('bookingId').where('bookingId', 'in', jobIds);
  for (const { bookingId } of await links.execute()) {
    const link = tx.updateTable('jobLinks').where('bookingId', '=', bookingId);
    await link.set({ token: newPageToken() }).execute();
  }
}
