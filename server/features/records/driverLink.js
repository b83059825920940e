// An assignment names an account only while the vehicle is shared with it. A typed number gives no access.

/** `{ userId, phone, contact }` for each person who has accepted a share of the vehicle. */
const sharesOf = (db, vehicleId) =>
  db
    .selectFrom('vehicleGrants')
    .innerJoin('users', 'users.id', 'vehicleGrants.userId')
    .select(['userId', 'phone', 'contact'])
    .where((eb) => eb.and({ vehicleId }).and('until', 'is', null))
    .execute();

export const hasNumber = (person, number) =>
  Boolean(number) && [person.phone, person.contact].includes(number);

/** The `driverUserId` that an assignment keeps after an edit. */
export async function accountOfDriver(db, before, after) {
  const { vehicleId, phone, driverUserId } = after;
  const isChosen = driverUserId !== (before?.driverUserId ?? null);
  if (!isChosen && phone === (before?.phone ?? null)) return driverUserId;
  const shares = await sharesOf(db, vehicleId);
  const named = shares.find(({ userId }) => userId === driverUserId);
  if (isChosen && (named || !driverUserId)) return driverUserId;
  const withNumber = shares.find((share) => hasNumber(share, phone));
  // An account that was linked by its phone number is unlinked when that number is changed.
  return (withNumber ?? (named && !hasNumber(named, before.phone) ? named : null))?.userId ?? null;
}
