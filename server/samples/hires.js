import { HOUR, later } from '../../domain/time.js';

/** For tests and the demo: a request's body, with `from` and `to` in hours from now. */
export const sampleHire = (app, driver, vehicle, { from = 1, to = 9, ...fields } = {}) => ({
  driverId: driver.id,
  vehicleId: vehicle.id,
  start: later(app.clock.now(), from * HOUR),
  end: later(app.clock.now(), to * HOUR),
  pickup: 'Mlimani City, main gate',
  ...fields,
});

export async function moveHire(account, { id }, ...statuses) {
  let hire;
  for (const status of statuses) hire = await account.must('PATCH', `/hires/${id}`, { status });
  return hire;
}
