import { randomUUID } from 'node:crypto';
import {
  asSent,
  licenceProblems,
  mayServeJobs,
  needsApprovalAgain,
} from '../../../domain/providers/profile.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { searchTextOf } from '../../../domain/searchWords.js';
import { dateInTanzania } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { findOwnFile } from '../files/files.js';
import { lockLivingUser } from '../sessions/users.js';
import { positionColumns } from './nearest.js';
import { asChange, NO_CHANGE, waitsForAdmin } from './pendingChange.js';
import { findOwnProvider, lockOwnProvider, updateProvider } from './queries.js';
import { applicationOf, positionToKeep } from './views.js';

const queuedAt = (appliedAt) => ({
  verification: 'pending',
  rejectReason: null,
  onDuty: 0,
  appliedAt,
});

function assertLicenceValid(profile, now) {
  const problems = licenceProblems(profile, dateInTanzania(now));
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

async function checkedColumns(tx, userId, profile) {
  const isDriver = profile.role === 'driver';
  const licence = await findOwnFile(tx, userId, profile.licencePhotoUrl);
  if (!licence.type.startsWith('image/')) throw invalid({ licencePhotoUrl: 'licence_required' });
  return {
    businessName: profile.businessName,
    licenceFileId: licence.id,
    licenceClasses: isDriver ? profile.licenceClasses.join(' ') : null,
    licenceExpiryDate: isDriver ? profile.licenceExpiryDate : null,
  };
}

const freeColumns = ({ role, businessName, address, phone, lat, lng }) => ({
  address,
  phone,
  searchText: searchTextOf(businessName, address),
  ...positionColumns(positionToKeep(role, { lat, lng })),
});

const columnsOf = async (tx, userId, profile) => ({
  ...(await checkedColumns(tx, userId, profile)),
  ...freeColumns(profile),
});

/** A first application for a role, or a new one after a rejection. */
export const apply = (app, userId, body) =>
  app.transaction(async (tx) => {
    const now = app.clock.now();
    const user = await lockLivingUser(tx, userId);
    await refuseChangedCreate(tx, userId, 'providers', body);
    const repeated = await findRepeatedCreate(tx, 'providers', body.id, ['userId', userId]);
    if (repeated && repeated.role !== body.role) throw conflict('id_taken');
    const earlier = await findOwnProvider(tx, userId, body.role);
    const before = earlier && (await lockRow(tx, 'providers', earlier.id));
    if (before && before.verification !== 'rejected') {
      if (repeated) return before;
      throw conflict('already_applied');
    }
    assertLicenceValid(body, now);
    const profile = { ...body, phone: body.phone ?? user.phone };
    const columns = { ...(await columnsOf(tx, userId, profile)), ...queuedAt(now) };
    const provider = before
      ? await updateProvider(tx, before.id, { ...columns, revision: before.revision + 1 })
      : await tx
          .insertInto('providers')
          .values({
            ...columns,
            id: body.id ?? randomUUID(),
            userId,
            role: body.role,
            createdAt: now,
          })
          .returningAll()
          .executeTakeFirst();
    return app.providers.changed(tx, provider, before, body);
  });

/** The approved name and licence stand. Sending them again takes back a change that waits. */
async function editApproved(tx, before, profile, now) {
  const columns = freeColumns({ ...profile, businessName: before.businessName });
  if (!needsApprovalAgain(applicationOf(before), profile)) return { ...columns, ...NO_CHANGE };
  return {
    ...columns,
    ...asChange(await checkedColumns(tx, before.userId, profile)),
    rejectReason: null,
    ...(!waitsForAdmin(before) && { appliedAt: now }),
  };
}

export const editProfile = (app, userId, id, changes) =>
  app.transaction(async (tx) => {
    const now = app.clock.now();
    const before = await lockOwnProvider(tx, userId, id);
    const sent = asSent(applicationOf(before));
    const profile = { ...sent, ...changes };
    const isNew = needsApprovalAgain(sent, changes);
    if (isNew && needsApprovalAgain(applicationOf(before), profile))
      assertLicenceValid(profile, now);
    const columns = mayServeJobs(before)
      ? await editApproved(tx, before, profile, now)
      : {
          ...(await columnsOf(tx, userId, profile)),
          ...(isNew && before.verification === 'rejected' && queuedAt(now)),
        };
    const provider = await updateProvider(tx, id, { ...columns, revision: before.revision + 1 });
    return app.providers.changed(tx, provider, before);
  });

/** The row stays, nameless and unlisted, for other people's bookings, payments and reviews. */
export async function eraseProvider(app, tx, before) {
  const provider = await updateProvider(tx, before.id, {
    businessName: null,
    address: null,
    phone: null,
    searchText: '',
    ...positionColumns({ lat: 0, lng: 0 }),
    licenceFileId: null,
    licenceClasses: null,
    licenceExpiryDate: null,
    ...NO_CHANGE,
    verification: 'rejected',
    rejectReason: null,
    onDuty: 0,
    lastLat: null,
    lastLng: null,
    lastSeenAt: null,
    deletedAt: app.clock.now(),
  });
  await tx
    .updateTable('providerDecisions')
    .set({ businessName: null, reason: null })
    .where('providerId', '=', before.id)
    .execute();
  await app.providers.changed(tx, provider, before);
}
