import fp from 'fastify-plugin';
import { z } from 'zod';
import * as rules from '../../../domain/drivers/hire.js';
import { choice, id, money, optional, text } from '../../../domain/fields.js';
import { conflict, forbidden } from '../../../domain/refusal.js';
import { later, SECOND } from '../../../domain/time.js';
import { UNDO_WITHIN } from '../../../domain/undo.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { hireKind } from './kind.js';
import { assertDriverFree, newRequest } from './requests.js';
import { updateGrantAndDeadline } from './grantAndDeadline.js';

const schemas = {
  create: {
    summary: 'Ask for a driver; a `priceTzs` that is no longer the price is refused',
    body: rules.hireFields.extend({ id: id.optional(), driverId: id, priceTzs: optional(money) }),
  },
  change: {
    summary: "Move a hire's status or, as its owner, give or withhold the papers",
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

async function hires(app) {
  const jobs = serveJobs(app, hireKind(app));

  async function setSharePapers(tx, hire, share) {
    const changed = await jobs.update(tx, hire, { sharePapers: Number(share) });
    await updateGrantAndDeadline(app, tx, changed);
    return changed;
  }

  async function change(tx, found, { body: { status, reason, sharePapers } }) {
    if (sharePapers !== undefined) {
      if (!found.parties.includes('owner')) throw forbidden();
      if (found.job.endedAt) throw conflict('move_not_allowed');
      found.job = await setSharePapers(tx, found.job, sharePapers);
    }
    if (!status) return;
    await jobs.move(tx, found, status, async () => {
      if (status === 'accepted') await assertDriverFree(tx, found.provider, found.job);
      if (status === 'active' && !rules.mayStart(found.job, app.clock.now())) {
        throw conflict('hire_too_early');
      }
      return status === 'declined' || status === 'cancelled' ? { reason } : {};
    });
  }

  jobs.serveCreate(schemas.create, (tx, { userId, body }) =>
    jobs.create(tx, userId, body, () => newRequest(tx, { userId, now: app.clock.now() }, body)),
  );
  jobs.serveChange(schemas.change, change);

  jobs.whenDue('following hires', {
    everyMs: 10 * SECOND,
    due: (all, now) => all.where('dueAt', '<=', now),
    handle(tx, found, now) {
      const deadline = rules.nextDeadline(found.job, now);
      return deadline?.at <= now
        ? jobs.move(tx, found, deadline.status)
        : updateGrantAndDeadline(app, tx, found.job);
    },
  });

  app.decorate('hires', {
    /** So that no hire that is open, or may be opened again, gives this person the vehicle's papers again. */
    async withholdPapers(tx, { ownerId, vehicleId, userId }) {
      const open = await tx
        .selectFrom('hires')
        .innerJoin('providers', 'providers.id', 'hires.driverId')
        .select('hires.id')
        .where((eb) => eb.and({ ownerId, vehicleId, userId, sharePapers: 1 }))
        .where((eb) =>
          eb('endedAt', 'is', null).or('endedAt', '>', later(app.clock.now(), -UNDO_WITHIN)),
        )
        .execute();
      for (const hire of open) {
        await setSharePapers(tx, (await jobs.lockAsSystem(tx, hire.id)).job, false);
      }
    },
  });
}

export default fp(hires, { name: 'hires', dependencies: ['providers', 'reviews', 'payments'] });
