// Expenses and hand-ins are kinds of the record; here are their sums.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { choice, date, id, optional } from '../../../domain/fields.js';
import { economyOf } from '../../../domain/money/fuel.js';
import { linesOf, sumsOf } from '../../../domain/money/ledger.js';
import { invalid } from '../../../domain/refusal.js';
import { fileOf, number, numberOrNull } from '../../answers.js';
import { XLSX_TYPE } from '../../workbook.js';
import { requireReadableVehicle } from '../records/access.js';
import { followHandIns } from './handInDrivers.js';
import { loadForSums } from './queries.js';
import { moneySheets } from './sheets.js';
import { followTurns } from './turnTerms.js';

const WORKBOOK = new URL('../../workbook.js', import.meta.url);
const params = z.object({ id });
const period = z.object({ from: optional(date), to: optional(date) });

const sumsSchema = {
  summary: 'What a vehicle earned and cost, service records included',
  params,
  querystring: period,
  response: {
    200: z.object({ incomeTzs: number, costTzs: number, netTzs: number, kmPerLitre: numberOrNull }),
  },
};
const workbookSchema = {
  summary: 'What a vehicle earned and cost, as an Excel workbook',
  params,
  querystring: period.extend({ language: choice(['en', 'sw']).default('en') }),
  response: fileOf(XLSX_TYPE),
};

async function money(app) {
  app.recordFollowers.push(followTurns, followHandIns);

  function vehicleOf({ userId, params: { id: vehicleId }, query: { from, to } }) {
    if (from && to && to < from) throw invalid({ to: 'until_before_since' });
    return requireReadableVehicle(app.db, { userId, now: app.clock.now() }, vehicleId, 'keep');
  }

  app.get('/vehicles/:id/money', { schema: sumsSchema }, async (request) => {
    const { query } = request;
    const record = await loadForSums(app.db, (await vehicleOf(request)).id, query);
    const economy = economyOf(record, query);
    const kmPerLitre = economy && !economy.isEstimate ? economy.kmPerLitre : null;
    return { ...sumsOf(linesOf(record, query)), kmPerLitre };
  });

  app.get('/vehicles/:id/money.xlsx', { schema: workbookSchema }, async (request, reply) => {
    const vehicle = await vehicleOf(request);
    const sheets = await moneySheets(app.db, vehicle.id, request.query);
    const bytes = await app.inWorker(WORKBOOK, 'workbookOf', sheets, { accountId: request.userId });
    return reply
      .type(XLSX_TYPE)
      .header('content-disposition', `attachment; filename="${vehicle.plate}-money.xlsx"`)
      .send(Buffer.from(bytes));
  });
}

export default fp(money, { name: 'money', dependencies: ['records', 'driving'] });
