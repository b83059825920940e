// The licence of a driver for hire: a source of deadlines, as ../reminders/plugin.js describes them.
import { licenceStage, nextLicenceNoticeAt } from '../../../domain/drivers/profile.js';
import { dateInTanzania } from '../../../domain/time.js';

function standingOf({ id, userId, verification, licenceExpiryDate: expiryDate }, now) {
  if (verification !== 'approved') return { deadlines: [], nextAt: null };
  const stage = licenceStage(expiryDate, dateInTanzania(now));
  const topic = `licence:${id}:${expiryDate}`;
  const params = { context: stage, expiryDate };
  const said = { type: 'driverLicence', params, link: 'applications/driver' };
  return {
    deadlines: stage
      ? [{ userId, topic, said, due: { key: `${topic}:${stage}`, stage, at: now } }]
      : [],
    nextAt: nextLicenceNoticeAt(expiryDate, now),
  };
}

export const licenceDeadlines = {
  table: 'drivers',
  idColumn: 'driverId',
  orderColumn: 'driverId',
  async load(tx, ids, now) {
    const providers = await tx
      .selectFrom('providers')
      .select(['id', 'userId', 'verification', 'licenceExpiryDate'])
      .where('id', 'in', ids)
      .execute();
    return new Map(providers.map((provider) => [provider.id, standingOf(provider, now)]));
  },
};
