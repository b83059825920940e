import { randomUUID } from 'node:crypto';
import { inChunks } from '../../database/portable.js';

const VERSION = ['id', '=', 'placesVersion'];

export async function placesVersion(db) {
  const setting = db
    .selectFrom('settings')
    .select('value')
    .where(...VERSION);
  return (await setting.executeTakeFirst()).value;
}

export const markPlacesChanged = (tx) =>
  tx
    .updateTable('settings')
    .set({ value: randomUUID() })
    .where(...VERSION)
    .execute();

export async function storedPlaces(db) {
  const imported = await db.selectFrom('places').selectAll().execute();
  const addresses = await db
    .selectFrom('providers')
    .select(['address as name', 'lat', 'lng'])
    .where('verification', '=', 'approved')
    .execute();
  return [...imported, ...addresses.map((row) => ({ ...row, kind: 'address' }))];
}

/** Gives how many were new. */
export async function storePlaces(tx, places) {
  let added = 0;
  for (const chunk of inChunks(places)) {
    const insert = tx.insertInto('places').values(chunk);
    const result = await insert.onConflict((conflict) => conflict.doNothing()).executeTakeFirst();
    added += Number(result.numInsertedOrUpdatedRows);
  }
  await markPlacesChanged(tx);
  return added;
}
