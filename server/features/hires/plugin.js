import fp from 'fastify-plugin';
import { z } from 'zod';
import * as rules from '../../../domain/drivers/hire.js';
import { choice, id, money, optional, text } from '../../../domain/fields.js';
import { conflict, forbidden } from '../../../domain/refusal.js';
import { MINUTE } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { settle, tellOfMove } from './consequences.js';
import { assertDriverFree, newRequest } from './rules.js';

const BATCH = 100;

const schemas = {
  create: {
    summary: 'Ask for a driver; a `priceTzs` that is no longer the price is refused',
    body: rules.hireFields.extend({ id: id.optional(), driverId: id, priceTzs: optional(money) }),
  },
  change: {
    summary: "Move a hire's status or, as its owner, give or withhold the papers",
    params: z.object({ id }),
    body: z
      .object({
        status: choice(rules.hireStatuses.statuses).optional(),
        reason: optional(text(300)),
        sharePapers: z.boolean().optional(),
      })
      .refine(({ status, sharePapers }) => status || sharePapers !== undefined, {
        path: ['status'],
        message: 'required',
      }),
  },
};

const mayCall = ({ status }) => rules.AGREED.includes(status);

const describe = ({ contactPhone, dueAt, ...hire }) => ({
  ...hire,
  sharePapers: Boolean(hire.sharePapers),
  owner: { ...hire.owner, ...(mayCall(hire) && contactPhone && { phone: contactPhone }) },
});

function abandonedStatus({ status }, party) {
  // The driver has worked, and can still record the payment.
  if (status === 'active' && party === 'owner') return 'completed';
  return status === 'requested' && party === 'provider' ? 'declined' : 'cancelled';
}

async function hires(app) {
  const jobs = serveJobs(app, {
    type: 'hire',
    table: 'hires',
    role: 'driver',
    providerColumn: 'driverId',
    statuses: rules.hireStatuses,
    abandonedStatus,
    openOrder: 'start',
    personalColumns: ['pickup', 'contactPhone'],
    reviewedAt: 'completed',
    isPaid: true,
    mayCall,
    describe: (db, views) => views.map(describe),
    async moved(tx, hire, before, by) {
      await settle(app, tx, hire);
      await tellOfMove(app, tx, hire, by);
    },
  });

  async function setSharePapers(tx, hire, share) {
    const changed = await jobs.update(tx, hire, { sharePapers: Number(share) });
    await settle(app, tx, changed);
    return changed;
  }

  async function change(tx, { userId, params, body: { status, reason, sharePapers } }) {
    const found = await jobs.lock(tx, userId, params.id);
    if (sharePapers !== undefined) {
      if (!found.parties.includes('owner')) throw forbidden();
      if (found.job.endedAt) throw conflict('move_not_allowed');
      found.job = await setSharePapers(tx, found.job, sharePapers);
    }
    if (!status) return;
    await jobs.move(tx, found, status, async () => {
      if (status === 'accepted') await assertDriverFree(tx, found.provider, found.job);
      return status === 'declined' || status === 'cancelled' ? { reason } : {};
    });
  }

  app.post('/hires', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const hire = await app.transaction((tx) =>
      jobs.create(tx, userId, body, () => newRequest(tx, { userId, now: app.clock.now() }, body)),
    );
    return reply.code(201).send(await jobs.load(userId, hire.id));
  });
  app.patch('/hires/:id', { schema: schemas.change }, async (request) => {
    await app.transaction((tx) => change(tx, request));
    return jobs.load(request.userId, request.params.id);
  });

  app.payments.subject('hire', async (tx, hireId) => {
    const hire = await lockRow(tx, 'hires', hireId);
    if (!hire) return undefined;
    const { ownerId, driverId: providerId, priceTzs: amountTzs } = hire;
    return { ownerId, providerId, amountTzs, payable: rules.isPayable(hire) };
  });

  async function meetDeadline(tx, hireId, now) {
    const found = await jobs.lockAsSystem(tx, hireId);
    const deadline = rules.nextDeadline(found.job, now);
    if (deadline?.at <= now) await jobs.move(tx, found, deadline.status);
    else await settle(app, tx, found.job);
  }

  async function meetDeadlines(now) {
    const waiting = app.db.selectFrom('hires').select('id').where('dueAt', '<=', now);
    const due = await waiting.limit(BATCH).execute();
    for (const hire of due) await app.transaction((tx) => meetDeadline(tx, hire.id, now));
    return due.length === BATCH;
  }
  app.timedWork.add('following hires', meetDeadlines, { everyMs: MINUTE / 6 });

  app.decorate('hires', {
    /** So that no open hire gives this person the vehicle's papers again. */
    async withholdPapers(tx, { ownerId, vehicleId, userId }) {
      const open = await tx
        .selectFrom('hires')
        .innerJoin('providers', 'providers.id', 'hires.driverId')
        .select('hires.id')
        .where((eb) => eb.and({ ownerId, vehicleId, userId, sharePapers: 1 }))
        .where('endedAt', 'is', null)
        .execute();
      for (const hire of open) {
        await setSharePapers(tx, (await jobs.lockAsSystem(tx, hire.id)).job, false);
      }
    },
  });
}

export default fp(hires, { name: 'hires', dependencies: ['providers', 'reviews', 'payments'] });
