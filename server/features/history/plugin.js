import { z } from 'zod';
import { choice, flag, id } from '../../../domain/fields.js';
import { dateInTanzania } from '../../../domain/time.js';
import { fileOf } from '../../answers.js';
import { requireReadableVehicle } from '../records/access.js';
import { historyCsv } from './export/historyCsv.js';
import { historyPdf } from './export/historyPdf.js';

const params = z.object({ id });
const language = choice(['en', 'sw']).default('en');

export default async function history(app) {
  const viewerOf = ({ userId }) => ({ userId, now: app.clock.now() });
  const vehicleOf = (request) =>
    requireReadableVehicle(app.db, viewerOf(request), request.params.id, 'keep');
  const inWorker = ({ userId }, file, name, input) =>
    app.inWorker(new URL(file, import.meta.url), name, input, { accountId: userId });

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
