// A mechanic's access is read from `mechanics` each time, so it ends with their post.
const postsWhere = (db, columns) =>
  db.selectFrom('mechanics').where((eb) => eb.and({ ...columns, 'mechanics.endedAt': null }));

async function mechanicUserIds(db, { mechanicId }) {
  if (!mechanicId) return [];
  const posts = await postsWhere(db, { id: mechanicId }).select('userId').execute();
  return posts.map(({ userId }) => userId);
}

export const mechanicStaff = {
  party: 'mechanic',
  userIds: mechanicUserIds,
  where: (db, userId) => (eb) =>
    eb(
      'mechanicId',
      'in',
      postsWhere(db, { 'mechanics.userId': userId })
        .innerJoin('providers', 'providers.id', 'mechanics.garageId')
        .where('decision', '=', 'approved')
        .select('mechanics.id'),
    ),
};

export const ownerWorksAtGarage = async (db, { ownerId, garageId }) =>
  Boolean(await postsWhere(db, { garageId, userId: ownerId }).select('id').executeTakeFirst());

/** `{ id, displayName }` by id, for these bookings' mechanics, also those who have left. */
export async function mechanicsOf(db, bookings) {
  const ids = [...new Set(bookings.map(({ mechanicId }) => mechanicId))].filter(Boolean);
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('mechanics')
    .innerJoin('users', 'users.id', 'mechanics.userId')
    .select(['mechanics.id', 'displayName'])
    .where('mechanics.id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}
