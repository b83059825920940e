import { inviteAndAccept } from './invitations.js';

/** For tests and the demo: `driver` accepts `owner`'s invitation to a vehicle. */
export const shareVehicle = (owner, driver, { id }) =>
  inviteAndAccept(owner, driver, { kind: 'vehicle', subjectId: id });

/** Lets an account manage all of an owner's vehicles. Gives the function that ends it. */
export async function makeManager({ db, clock }, ownerId, { user }) {
  const row = { ownerId, userId: user.id };
  await db
    .insertInto('managers')
    .values({ ...row, createdAt: clock.now() })
    .execute();
  return () =>
    db
      .deleteFrom('managers')
      .where((eb) => eb.and(row))
      .execute();
}
