import { randomUUID } from 'node:crypto';
import { MAX_PARTS_PER_SUPPLIER, partSearchText } from '../../../domain/parts/catalogue.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { countRows, lockRow } from '../../database/portable.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { forgetWords, indexWords } from '../../database/wordSearch.js';
import { assertApproved, findOwnProvider, requireApprovedProvider } from '../providers/queries.js';
import { storePhoto } from './photos.js';
import { categoryOf, describePart, makeKeysOf, parts } from './queries.js';

export const partColumns = ({ name, category, compatibleMakes, priceTzs, stock }) => ({
  name,
  category: categoryOf(category),
  compatibleMakes: JSON.stringify(compatibleMakes),
  priceTzs,
  stock,
  searchText: partSearchText({ name, category: categoryOf(category), compatibleMakes }),
  makeKeys: makeKeysOf(compatibleMakes),
});

async function assertRoom(tx, supplierId) {
  if ((await countRows(tx, 'parts', { supplierId })) >= MAX_PARTS_PER_SUPPLIER) {
    throw conflict('too_many_parts');
  }
}

export async function addPart(app, userId, body) {
  const { id: supplierId } = await requireApprovedProvider(app.db, userId, 'supplier');
  const photo = await storePhoto(app, userId, body.photoUrl);
  return app.transaction(async (tx) => {
    assertApproved(await lockRow(tx, 'providers', supplierId));
    await refuseChangedCreate(tx, userId, 'parts', body);
    const repeated = await findRepeatedCreate(tx, 'parts', body.id, ['supplierId', supplierId]);
    if (repeated) return repeated;
    await assertRoom(tx, supplierId);
    const own = { id: body.id ?? randomUUID(), supplierId, listed: 1, createdAt: app.clock.now() };
    app.events.publish(tx, [userId], 'part.updated', { id: own.id });
    const row = { ...own, ...partColumns(body), ...photo };
    await indexWords(tx, 'parts', [row]);
    return tx.insertInto('parts').values(row).returningAll().executeTakeFirst();
  });
}

async function requireOwnPart(db, userId, id) {
  const supplier = await findOwnProvider(db, userId, 'supplier');
  const part = await parts(db).where('id', '=', id).executeTakeFirst();
  if (!part || part.supplierId !== supplier?.id) throw notFound();
  assertApproved(supplier);
  return describePart(part);
}

/** A count typed before an order was confirmed would put the parts that it took back on sale. */
function assertStockAsSeen(part, { stock, stockWas }) {
  if (stock === undefined || stockWas === undefined) return;
  if ([stock, stockWas].includes(part.stock)) return;
  const reason = 'part_stock_moved';
  throw conflict(reason, { fields: { stock: reason }, params: { stock: part.stock } });
}

export async function editPart(app, userId, id, changes) {
  const { photoUrl } = await requireOwnPart(app.db, userId, id);
  const photo = changes.photoUrl !== photoUrl && (await storePhoto(app, userId, changes.photoUrl));
  return app.transaction(async (tx) => {
    const part = await lockRow(tx, 'parts', id);
    if (!part) throw notFound();
    assertStockAsSeen(part, changes);
    app.events.publish(tx, [userId], 'part.updated', { id });
    const columns = partColumns({ ...describePart(part), ...changes });
    await indexWords(tx, 'parts', [{ id, ...columns }]);
    return tx
      .updateTable('parts')
      .set({ ...columns, ...photo })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
  });
}

/** Orders keep their own copy of the part's name and price. */
export const removePart = (app, userId, id) =>
  app.transaction(async (tx) => {
    await requireOwnPart(tx, userId, id);
    await forgetWords(tx, [id]);
    await tx.deleteFrom('parts').where('id', '=', id).execute();
    app.events.publish(tx, [userId], 'part.updated', { id });
  });

/** A supplier's parts are on sale only while it is approved, and go with its account. */
export async function followSupplier(tx, { id, role, verification, deletedAt }, before) {
  if (role !== 'supplier') return;
  if (deletedAt) {
    await forgetWords(tx, tx.selectFrom('parts').select('id').where('supplierId', '=', id));
    await tx.deleteFrom('parts').where('supplierId', '=', id).execute();
  } else if (verification !== before?.verification) {
    const listed = Number(verification === 'approved');
    await tx.updateTable('parts').set({ listed }).where('supplierId', '=', id).execute();
  }
}
