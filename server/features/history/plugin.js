import { z } from 'zod';
import { choice, flag, id } from '../../../domain/fields.js';
import { may } from '../../../domain/records/access.js';
import { dateInTanzania } from '../../../domain/time.js';
import { fileOf } from '../../answers.js';
import { linksOf } from '../proofs/links.js';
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

  /** The newest link to the buyer's page that shows no more than the file does. It is the owner's to give. */
  async function linkFor(request, vehicle) {
    if (!may(vehicle.access, 'dispose')) return null;
    const links = await linksOf(app.db, vehicle.id, app.clock.now());
    const link = links.find(({ costs }) => request.query.costs || !costs);
    const protocol = app.config.httpsOnly ? 'https' : request.protocol;
    return link && { ...link, url: `${protocol}://${request.host}${link.url}` };
  }

  const exportAs = (extension, type, render) => async (request, reply) => {
    const vehicle = await vehicleOf(request);
    const file = await render(app.db, vehicle.id, {
      ...request.query,
      link: extension === 'pdf' && (await linkFor(request, vehicle)),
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
