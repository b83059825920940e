import { z } from 'zod';
import { choice, flag, id, text } from '../../../domain/fields.js';
import { may } from '../../../domain/records/access.js';
import { notFound } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { fileOf, pageOf } from '../../answers.js';
import { XLSX_TYPE } from '../../workbook.js';
import { readUpload } from '../files/readUpload.js';
import { accessToFleet, requireVehicle } from '../records/access.js';
import { importAnswers, pastImport, undoAnswer } from './answers.js';
import { eraseImports, importsOf, loadMemories } from './ledger.js';
import { unreadable } from './read/limits.js';
import { planImport, storeImport } from './storeImport.js';
import { fleetSheet } from './targets/fleet/export.js';
import { TARGETS } from './targets/targets.js';
import { undoableSince, undoImport } from './undoImport.js';

const LISTED_IMPORTS = 10;

const listOf = (pattern) =>
  z.string().regex(new RegExp(`^(?:${pattern}(?:,${pattern})*)?$`), 'not_valid');
const choices = {
  dryRun: flag.optional(),
  monthFirst: flag.optional(),
  sheet: text(100).optional(),
  columns: listOf('\\d{1,3}:[a-zA-Z_]*').optional(),
  skip: listOf('\\d{1,6}(?:\\.\\d{1,4})?').optional(),
};
const managedFor = id.optional();
const partsOf = (list) => (list ? list.split(',') : []);
// The amounts of one line can share a problem.
const distinct = (problems) => [
  ...new Map(problems.map((one) => [JSON.stringify(one), one])).values(),
];

export default async function imports(app) {
  const viewerOf = ({ userId }) => ({ userId, now: app.clock.now() });
  const inWorker = ({ userId }, file, name, input) =>
    app.inWorker(new URL(file, import.meta.url), name, input, { accountId: userId });

  async function fleetOf({ userId, query }) {
    const ownerId = query.managedFor ?? userId;
    const access = await accessToFleet(app.db, userId, ownerId);
    if (!may(access, 'keep')) throw notFound();
    return { ownerId, access };
  }

  async function vehicleOf(request, vehicleId = request.params.id) {
    const vehicle = await requireVehicle(app.db, viewerOf(request), vehicleId, 'keep');
    return { ownerId: vehicle.ownerId, access: vehicle.access, vehicleId: vehicle.id };
  }

  const importAs = (target, scopeOf) => async (request, reply) => {
    const scope = await scopeOf(request);
    const { dryRun, monthFirst, sheet, columns, skip } = request.query;
    const { bytes, name: fileName } = await readUpload(request);
    const viewer = viewerOf(request);
    const chosen = Object.fromEntries(partsOf(columns).map((pair) => pair.split(':')));
    const read = await inWorker(request, 'read/readSheet.js', 'readSheet', {
      bytes,
      targetName: target.name,
      choices: { monthFirst, sheet, columns: chosen },
      earlier: await loadMemories(app.db, scope.ownerId, target.name),
      today: dateInTanzania(viewer.now),
    });
    const { missing, rivals } = read.understood;
    if (!dryRun && rivals) throw unreadable('import_rival_columns', rivals);
    if (!dryRun && missing.length > 0) throw unreadable('import_no_headings');

    const job = { ...viewer, ...scope, target, fileName, skip: new Set(partsOf(skip)) };
    const plan = await (dryRun ? planImport(app.db, job, read.rows) : storeImport(app, job, read));
    reply.code(plan.importId ? 201 : 200);
    return {
      ...read.understood,
      [target.list]: plan.changing.map(({ shown }) => shown),
      problems: distinct([...read.problems, ...plan.problems]).sort((a, b) => a.line - b.line),
      alreadyStored: plan.alreadyStored,
      importId: plan.importId ?? null,
    };
  };

  app.post(
    '/vehicles/import',
    {
      config: { upload: true },
      schema: {
        summary: 'Import vehicles, their papers and drivers from CSV or .xlsx, or preview them',
        querystring: z.object({ ...choices, managedFor }),
        response: importAnswers(TARGETS.fleet),
      },
    },
    importAs(TARGETS.fleet, fleetOf),
  );

  app.post(
    '/vehicles/:id/import',
    {
      config: { upload: true },
      schema: {
        summary: 'Import service records from CSV or .xlsx, or preview them',
        params: z.object({ id }),
        querystring: z.object(choices),
        response: importAnswers(TARGETS.history),
      },
    },
    importAs(TARGETS.history, vehicleOf),
  );

  app.post(
    '/money/import',
    {
      config: { upload: true },
      schema: {
        summary: 'Import income and costs from CSV or .xlsx, or preview them',
        querystring: z.object({ ...choices, managedFor, vehicleId: id.optional() }),
        response: importAnswers(TARGETS.money),
      },
    },
    importAs(TARGETS.money, (request) =>
      request.query.vehicleId ? vehicleOf(request, request.query.vehicleId) : fleetOf(request),
    ),
  );

  app.get(
    '/vehicles/export.xlsx',
    {
      schema: {
        summary: 'A fleet as an Excel workbook that imports back',
        querystring: z.object({ managedFor, language: choice(['en', 'sw']).default('en') }),
        response: fileOf(XLSX_TYPE),
      },
    },
    async (request, reply) => {
      const today = dateInTanzania(app.clock.now());
      const sheet = await fleetSheet(app.db, {
        ...request.query,
        ...(await fleetOf(request)),
        today,
      });
      const bytes = await inWorker(request, '../../workbook.js', 'workbookOf', [sheet]);
      return reply
        .type(XLSX_TYPE)
        .header('content-disposition', `attachment; filename="${sheet.name} ${today}.xlsx"`)
        .send(Buffer.from(bytes));
    },
  );

  app.get(
    '/imports',
    {
      schema: {
        summary: 'The latest imports that I can undo',
        querystring: z.object({
          managedFor,
          target: choice(Object.keys(TARGETS)).default('fleet'),
        }),
        response: { 200: pageOf(pastImport) },
      },
    },
    async (request) => {
      const { ownerId, access } = await fleetOf(request);
      const items = await importsOf(app.db, ownerId, request.query.target)
        .select(['id', 'fileName', 'count', 'createdAt'])
        .where('undone', 'is', null)
        .where('createdAt', '>=', undoableSince(app.clock.now()))
        .$if(!may(access, 'dispose'), (all) => all.where('userId', '=', request.userId))
        .orderBy('version', 'desc')
        .limit(LISTED_IMPORTS)
        .execute();
      return { items, nextCursor: null };
    },
  );

  app.post(
    '/imports/:id/undo',
    {
      schema: {
        summary: 'Take back an import, keeping what has been changed or built on since',
        params: z.object({ id }),
        response: { 200: undoAnswer },
      },
    },
    async (request) => {
      const found = app.db.selectFrom('imports').selectAll().where('id', '=', request.params.id);
      const done = await found.executeTakeFirst();
      if (![done?.ownerId, done?.userId].includes(request.userId)) throw notFound();
      return undoImport(app, viewerOf(request), done);
    },
  );

  app.accountData.register('imports', {
    collect: (db, userId) =>
      db
        .selectFrom('imports')
        .select(['id', 'target', 'fileName', 'count', 'createdAt'])
        .where('ownerId', '=', userId)
        .where('count', '>', 0)
        .orderBy('version')
        .execute(),
    erase: eraseImports,
  });
}
