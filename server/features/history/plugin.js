import { z } from 'zod';
import { choice, flag, id, text } from '../../../domain/fields.js';
import { RESOURCES } from '../../../domain/records/resources.js';
import { dateInTanzania } from '../../../domain/time.js';
import { asStored, fileOf, number, string, stringOrNull, strings } from '../../answers.js';
import { readUpload } from '../files/readUpload.js';
import { requireVehicle } from '../records/access.js';
import { historyCsv } from './export/historyCsv.js';
import { historyPdf } from './export/historyPdf.js';
import { findNewRecords, storeImport } from './import/storeImport.js';

const problem = z.object({
  line: number,
  reason: string,
  field: string.optional(),
  column: string.optional(),
  value: string.optional(),
});
const importAnswer = z.object({
  records: z.array(asStored(RESOURCES['service-records'].fields.extend({ line: number }))),
  problems: z.array(problem),
  alreadyStored: number,
  assumedDateOrder: stringOrNull,
  ignoredColumns: strings,
  sheet: stringOrNull,
  sheets: strings,
});

const params = z.object({ id });
const language = choice(['en', 'sw']).default('en');

export default async function history(app) {
  const viewerOf = ({ userId }) => ({ userId, now: app.clock.now() });
  const vehicleOf = (request) =>
    requireVehicle(app.db, viewerOf(request), request.params.id, 'keep');
  const inWorker = ({ userId }, file, name, input) =>
    app.inWorker(new URL(file, import.meta.url), name, input, { accountId: userId });

  async function importFile(request, reply) {
    const vehicle = await vehicleOf(request);
    const viewer = viewerOf(request);
    const { dryRun, ...options } = request.query;
    const { bytes } = await readUpload(request);
    const read = await inWorker(request, 'import/readHistory.js', 'readHistory', {
      ...options,
      bytes,
      plate: vehicle.plate,
      today: dateInTanzania(viewer.now),
    });
    const records = dryRun
      ? await findNewRecords(app.db, vehicle.id, read.records)
      : await storeImport(app, viewer, vehicle, read.records);
    reply.code(dryRun || records.length === 0 ? 200 : 201);
    return { ...read, records, alreadyStored: read.records.length - records.length };
  }

  const exportAs = (extension, type, render) => async (request, reply) => {
    const vehicle = await vehicleOf(request);
    const file = await render(app.db, vehicle.id, {
      ...request.query,
      today: dateInTanzania(app.clock.now()),
      inWorker: (...job) => inWorker(request, ...job),
    });
    return reply
      .type(type)
      .header('content-disposition', `attachment; filename="${vehicle.plate}.${extension}"`)
      .send(file);
  };

  const schema = (summary, query, response) => ({
    summary,
    params,
    querystring: z.object(query),
    response,
  });
  app.post(
    '/vehicles/:id/import',
    {
      config: { upload: true },
      schema: schema(
        'Import service records from CSV or .xlsx, or preview them',
        {
          dryRun: flag.optional(),
          monthFirst: flag.optional(),
          sheet: text(100).optional(),
        },
        { 200: importAnswer, 201: importAnswer },
      ),
    },
    importFile,
  );
  app.get(
    '/vehicles/:id/history.csv',
    { schema: schema('The service history as CSV', { language }, fileOf('text/csv')) },
    exportAs('csv', 'text/csv; charset=utf-8', historyCsv),
  );
  app.get(
    '/vehicles/:id/history.pdf',
    {
      schema: schema(
        'The service history as a PDF',
        { language, costs: flag.default(true) },
        fileOf('application/pdf'),
      ),
    },
    exportAs('pdf', 'application/pdf', historyPdf),
  );
}
