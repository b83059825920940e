import { licenceStage, nextLicenceNoticeAt } from '../../../domain/drivers/profile.js';
import { dateInTanzania, MINUTE } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { updateDriver } from './queries.js';

/** Says what is due about a locked provider's licence, and notes when to look again. */
export async function followLicence(app, tx, provider) {
  const { id, userId, verification, licenceExpiryDate: expiryDate } = provider;
  if (verification !== 'approved') return updateDriver(tx, id, { noticeAt: null });
  const now = app.clock.now();
  const stage = licenceStage(expiryDate, dateInTanzania(now));
  const notice = {
    userId,
    key: `licence:${id}:${expiryDate}:${stage}`,
    type: 'driverLicence',
    params: { context: stage, expiryDate },
    link: 'applications/driver',
    switch: 'reminders',
  };
  if (stage) await app.notices.send(tx, [notice]);
  return updateDriver(tx, id, { noticeAt: nextLicenceNoticeAt(expiryDate, now) });
}

export const tellingOfLicences = (app) => ({
  everyMs: MINUTE,
  due: (now) => app.db.selectFrom('drivers').select('driverId as id').where('noticeAt', '<=', now),
  handle: async (tx, { id }) => followLicence(app, tx, await lockRow(tx, 'providers', id)),
});
