import { AGREED, hirePrice, periodProblems } from '../../../domain/drivers/hire.js';
import { licenceEndsAt } from '../../../domain/drivers/profile.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { findListedDriver } from '../drivers/queries.js';

/** Call under the driver's lock. Periods are half open, so one hire may start as another ends. */
export async function assertDriverFree(tx, provider, { start, end }) {
  if (end > licenceEndsAt(provider.licenceExpiryDate)) throw conflict('licence_ends_first');
  const clash = await tx
    .selectFrom('hires')
    .select('id')
    .where('driverId', '=', provider.id)
    .where('endedAt', 'is', null)
    .where('status', 'in', AGREED)
    .where('start', '<', end)
    .where('end', '>', start)
    .executeTakeFirst();
  if (clash) throw conflict('driver_not_available');
}

/** The columns of a new request. `body.priceTzs`, if given, is the price that the owner was shown. */
export async function newRequest(tx, { userId, now }, body) {
  const { start, end, pickup, contactPhone, sharePapers } = body;
  const driver = await findListedDriver(tx, body.driverId, now);
  if (driver.userId === userId) throw conflict('own_driver_profile');
  const problems = periodProblems(body, now);
  if (problems) throw invalid(problems);
  await assertDriverFree(tx, driver, body);
  const { dailyRateTzs } = driver;
  const { priceTzs } = hirePrice(body, dailyRateTzs);
  if ((body.priceTzs ?? priceTzs) !== priceTzs) throw conflict('hire_price_changed');
  return {
    ...{ status: 'requested', start, end, pickup, contactPhone, dailyRateTzs, priceTzs },
    sharePapers: Number(sharePapers),
  };
}
