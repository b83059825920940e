import { open } from 'node:fs/promises';
import { choice, id, wholeNumber } from '../../../domain/fields.js';
import { PDF } from '../../../domain/fileContent.js';
import { notFound } from '../../../domain/refusal.js';
import {
  languageQuery,
  pagePath,
  sendPage,
  servePages,
  tokenParams,
} from '../../pages/servePages.js';
import { filePath } from '../files/fileStore.js';
import { livingRecords } from '../records/queries.js';
import { buyersView } from './buyersView.js';
import { PAGE_NAME, requireLink } from './links.js';
import { buyersPage } from './page.js';

const querystring = languageQuery.extend({
  from: wholeNumber(0, 1_000_000).optional().catch(undefined),
  only: choice(['marked']).optional().catch(undefined),
});

export default function pageRoutes(app) {
  const linkOf = ({ params }) => requireLink(app.db, params.token, app.clock.now());

  async function sendHistory(request, reply) {
    const link = await linkOf(request);
    const view = await buyersView(app.db, link);
    const path = pagePath(PAGE_NAME, link.token);
    const language = request.query.language ?? link.language;
    return sendPage(reply, buyersPage(view, { ...link, path }, { ...request.query, language }));
  }

  // The file's own name stays behind, since it may be a person's.
  async function sendReceipt(request, reply) {
    const { vehicleId, costs } = await linkOf(request);
    const receipt = { 'records.id': request.params.id, resource: 'receipts', vehicleId };
    const file =
      costs &&
      (await livingRecords(app.db)
        .innerJoin('files', 'files.id', 'fileId')
        .select(['files.id', 'files.type'])
        .where((eb) => eb.and(receipt))
        .executeTakeFirst());
    if (!file) throw notFound();
    const handle = await open(filePath(app.config.dataDir, file.id));
    if (file.type === PDF)
      reply.header('content-disposition', 'attachment; filename="receipt.pdf"');
    return reply.type(file.type).send(handle.createReadStream());
  }

  return servePages(app, PAGE_NAME, (pages) => {
    pages.get('/:token', { schema: { params: tokenParams, querystring } }, sendHistory);
    const schema = { params: tokenParams.extend({ id }) };
    pages.get('/:token/receipts/:id', { schema, compress: false }, sendReceipt);
  });
}
