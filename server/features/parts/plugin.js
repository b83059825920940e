import fp from 'fastify-plugin';
import { z } from 'zod';
import { choice, id, optional, text, wholeNumber } from '../../../domain/fields.js';
import { partCategory, partChanges, partFields } from '../../../domain/parts/catalogue.js';
import { MAX_ORDER_LINES } from '../../../domain/parts/orders.js';
import { notFound } from '../../../domain/refusal.js';
import { NO_CONTENT, number, pageOf, string, stringOrNull, strings } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { providerAnswer } from '../providers/answers.js';
import { findOwnProvider, requireApprovedProvider } from '../providers/queries.js';
import { createCandidates } from './createCandidates.js';
import { addPart, editPart, followSupplier, removePart } from './editParts.js';
import { isOnSale, PHOTO_COLUMNS } from './photos.js';
import {
  describePart,
  partsOfSupplier,
  partsOnSale,
  searchParts,
  withSuppliers,
} from './queries.js';

const partAnswer = z.object({
  id: string,
  supplierId: string,
  name: string,
  category: string,
  compatibleMakes: strings,
  priceTzs: number,
  stock: number,
  photoUrl: stringOrNull,
  thumbnailUrl: stringOrNull,
});
const partWithSupplier = partAnswer.extend({ supplier: providerAnswer });

const params = z.object({ id });
const idList = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(id).max(MAX_ORDER_LINES));

const schemas = {
  list: {
    summary: 'Parts of approved suppliers, newest first; my own with as=supplier',
    querystring: pageQuery.extend({
      limit: wholeNumber(1, 100).default(MAX_ORDER_LINES),
      as: choice(['supplier']).optional(),
      q: optional(text(100)),
      category: optional(partCategory),
      make: optional(text(100)),
      supplierId: optional(id),
      ids: idList.describe('Only these parts, separated by commas').optional(),
    }),
    response: { 200: pageOf(partWithSupplier) },
  },
  one: {
    summary: 'A part on sale, with its supplier',
    params,
    response: { 200: partWithSupplier },
  },
  create: {
    summary: 'Put a part on sale',
    body: partFields.extend({ id: id.optional() }),
    response: { 201: partAnswer },
  },
  edit: {
    summary: 'Change one of my parts',
    params,
    body: partChanges,
    response: { 200: partAnswer },
  },
  remove: { summary: 'Remove one of my parts', params, response: NO_CONTENT },
};

async function listParts(shop, userId, { as: role, supplierId: wanted, ...filters }) {
  const { db } = shop;
  const supplierId = role ? (await requireApprovedProvider(db, userId, role)).id : wanted;
  const source = partsOnSale(db).$if(Boolean(supplierId), (query) =>
    query.where('supplierId', '=', supplierId),
  );
  return searchParts(shop, source, filters);
}

async function loadPart(db, partId) {
  const [part] = await withSuppliers(db, await partsOnSale(db).where('id', '=', partId).execute());
  if (!part) throw notFound();
  return part;
}

async function collectParts(db, userId) {
  const supplier = await findOwnProvider(db, userId, 'supplier');
  return supplier ? (await partsOfSupplier(db, supplier.id).execute()).map(describePart) : [];
}

async function parts(app) {
  const shop = { db: app.db, candidatesFor: createCandidates(app) };
  app.get('/parts', { schema: schemas.list }, ({ userId, query }) =>
    listParts(shop, userId, query),
  );
  app.get('/parts/:id', { schema: schemas.one }, (request) => loadPart(app.db, request.params.id));
  app.post('/parts', { schema: schemas.create }, async ({ userId, body }, reply) =>
    reply.code(201).send(describePart(await addPart(app, userId, body))),
  );
  app.patch('/parts/:id', { schema: schemas.edit }, async (request) =>
    describePart(await editPart(app, request.userId, request.params.id, request.body)),
  );
  app.delete('/parts/:id', { schema: schemas.remove }, async (request, reply) => {
    await removePart(app, request.userId, request.params.id);
    return reply.code(204).send();
  });

  for (const column of PHOTO_COLUMNS) {
    const mayRead = (viewerId, fileId) => isOnSale(app.db, column, fileId);
    app.files.heldBy({ table: 'parts', column, mayRead });
  }
  app.providers.onChange(followSupplier);
  // Erasing the supplier's profile removes its parts.
  app.accountData.register('parts', { collect: collectParts });
}

export default fp(parts, { name: 'parts', dependencies: ['files', 'providers'] });
