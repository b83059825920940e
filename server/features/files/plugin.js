import { open, stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import fp from 'fastify-plugin';
import { z } from 'zod';
import { fileUrl, id, wholeNumber } from '../../../domain/fields.js';
import { MAX_FILE_BYTES } from '../../../domain/files.js';
import { MAX_IDS_PER_QUESTION } from '../../../domain/records/lostEntries.js';
import { notFound, Refusal } from '../../../domain/refusal.js';
import { HOUR, SECOND } from '../../../domain/time.js';
import { fileOf, numberOrNull, string, stringOrNull, strings } from '../../answers.js';
import { describeFile, saveUpload } from './files.js';
import { filePath } from './fileStore.js';
import { previewMaker } from './previews.js';
import { readUpload } from './readUpload.js';
import { unheldFileClearer } from './unheld.js';
import { clearUnsettled } from './unsettled.js';

// An upload waits this long for a PDF's pages, and then answers with those that it has.
const WAIT_FOR_PAGES = 5 * SECOND;

const fileAnswer = z.object({
  url: string,
  type: string,
  previews: strings,
  previewProblem: stringOrNull,
});

const sizesSchema = {
  summary: 'The size of each file or page of a PDF, in order; null for one that cannot be fetched',
  body: z.object({ urls: z.array(fileUrl).max(MAX_IDS_PER_QUESTION) }),
  response: { 200: z.object({ bytes: z.array(numberOrNull) }) },
};

const encodeName = (name) =>
  encodeURIComponent(name.toWellFormed()).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );

async function files(app) {
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, parts: 10 } });

  const holders = [];
  app.decorate('files', {
    holders,
    /** The row of a file that this user may see, or a 404. */
    findReadable,
    /**
     * Names a column that holds file ids. `mayRead(viewerId, fileId)` lets in others than the uploader,
     * and `onPreviews(tx, file)` hears when a PDF's pages change.
     */
    heldBy: (holder) => holders.push(holder),
  });

  const previews = previewMaker(app);
  app.timedWork.add('drawing the pages of PDFs', previews.prepareDue, { everyMs: 5 * SECOND });
  app.timedWork.add('clearing unheld files', unheldFileClearer(app), { everyMs: HOUR });
  app.timedWork.add('clearing files with no row', () => clearUnsettled(app), { everyMs: HOUR });

  async function findReadable(viewerId, fileId) {
    const query = app.db.selectFrom('files').selectAll().where('id', '=', fileId);
    const file = await query.executeTakeFirst();
    if (file?.ownerId === viewerId) return file;
    for (const { mayRead } of file ? holders : []) if (await mayRead(viewerId, fileId)) return file;
    throw notFound();
  }

  async function sendFile({ userId, params: { id: fileId, page } }, reply) {
    const file = await findReadable(userId, fileId);
    if (page > file.previewCount) throw notFound();
    const handle = await open(filePath(app.config.dataDir, fileId, page));
    return reply
      .type(page ? 'image/jpeg' : file.type)
      .header('content-length', (await handle.stat()).size)
      .header('content-disposition', `attachment; filename*=UTF-8''${encodeName(file.name)}`)
      .header('content-security-policy', 'sandbox')
      .send(handle.createReadStream());
  }

  async function sizeOf(userId, url) {
    const [, fileId = '', page] = url.match(/^\/files\/([\w-]+)(?:\/pages\/(\d{1,4}))?$/) ?? [];
    try {
      const file = await findReadable(userId, fileId);
      return (await stat(filePath(app.config.dataDir, file.id, page))).size;
    } catch (error) {
      if (error instanceof Refusal || error.code === 'ENOENT') return null;
      throw error;
    }
  }

  app.post('/files/sizes', { schema: sizesSchema }, async ({ userId, body }) => {
    const bytes = [];
    for (const url of body.urls) bytes.push(await sizeOf(userId, url));
    return { bytes };
  });

  const upload = {
    config: { upload: true },
    schema: { summary: 'Store a JPEG, PNG or PDF', response: { 201: fileAnswer } },
  };
  app.post('/files', upload, async (request, reply) => {
    const file = await saveUpload(app, request.userId, await readUpload(request));
    if (!file.previewDueAt) return reply.code(201).send(describeFile(file));
    await Promise.race([previews.prepareNew(file), sleep(WAIT_FOR_PAGES, null, { ref: false })]);
    return reply.code(201).send(describeFile(await findReadable(request.userId, file.id)));
  });

  const download = (summary, params, types) => ({
    compress: false,
    schema: { summary, params: z.object(params), response: fileOf(...types) },
  });
  app.get(
    '/files/:id',
    download('A stored file', { id }, ['image/jpeg', 'image/png', 'application/pdf']),
    sendFile,
  );
  const page = wholeNumber(1, 1000);
  app.get(
    '/files/:id/pages/:page',
    download('A page of a PDF, as a JPEG', { id, page }, ['image/jpeg']),
    sendFile,
  );
}

export default fp(files, { name: 'files' });
