// For tests and the demo. `account` is a client from `server.signUp()` or the demo's `as(…)`:
//
//   const yard = await addProvider(server.app, account, 'yard', { businessName, lat, lng });
import { addDays } from '../../domain/dates.js';
import { dateInTanzania } from '../../domain/time.js';
import { addAdmin } from '../features/providers/addAdmin.js';
import { decide } from '../features/providers/decisions.js';
import { ownProvider } from '../features/providers/views.js';
import { uploadPhoto } from './vehicles.js';

export const SINZA = { lat: -6.7831, lng: 39.2236 };
export const SAMPLE_ADMIN = 'admin@example.com';

export const sampleApplication = async (app, account, role, fields = {}) => ({
  role,
  businessName: `Sample ${role}`,
  address: 'Sinza, Dar es Salaam',
  phone: '0700 000 001',
  ...SINZA,
  licencePhotoUrl: fields.licencePhotoUrl ?? (await uploadPhoto(account)),
  ...(role === 'driver' && {
    licenceClasses: ['B', 'D'],
    licenceExpiryDate: addDays(dateInTanzania(app.clock.now()), 700),
  }),
  ...fields,
});

/** A profile that waits in the admin's queue. */
export const addApplication = async (app, account, role, fields) =>
  account.create('/providers', await sampleApplication(app, account, role, fields));

const sampleAdmins = new WeakMap();

/** Approves or, given a reason, rejects or withdraws. */
export async function decideAsAdmin(app, { id }, reason) {
  if (!sampleAdmins.has(app)) sampleAdmins.set(app, addAdmin(app, SAMPLE_ADMIN));
  const { user } = await sampleAdmins.get(app);
  const verification = reason ? 'rejected' : 'approved';
  return ownProvider(await decide(app, { adminId: user.id, id, verification, reason }));
}

/** An approved profile of any role, as its holder sees it. */
export const addProvider = async (app, account, role, fields) =>
  decideAsAdmin(app, await addApplication(app, account, role, fields));
