import { onlyChangeIsAtStake } from '../../../domain/providers/profile.js';
import { conflict, forbidden, notFound } from '../../../domain/refusal.js';
import { readPage } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import { hasWords, typedWords } from '../../database/wordSearch.js';
import { addRole } from '../sessions/users.js';
import { changeIn, settleChange } from './pendingChange.js';
import { updateProvider } from './queries.js';
import { applicationOf } from './views.js';

// A rejection of an approved provider withdraws the approval.
const DECISIONS = {
  approved: { pending: 'approved', rejected: 'approved' },
  rejected: { pending: 'rejected', approved: 'withdrawn' },
};

function decisionOn(before, { verification, reason, revision }) {
  if (onlyChangeIsAtStake(applicationOf(before))) return `change_${verification}`;
  // The rejection of a change, sent twice, must not go on to withdraw the approval.
  if (!revision && reason && reason === before.rejectReason) return undefined;
  return DECISIONS[verification][before.verification];
}

async function tellApplicant(app, tx, provider, context) {
  const { id, userId, role, revision, decision, rejectReason } = provider;
  await app.notices.send(tx, [
    {
      userId,
      key: `provider:${id}:${revision}`,
      type: 'providerDecided',
      params: { context, roleKey: `providers.role.${role}`, reason: rejectReason },
      link: 'applications',
      switch: 'requests',
      trueWhile: { table: 'providers', row: { id, decision } },
    },
  ]);
}

/** Decides on an application or a pending change, and records who did and when. */
export const decide = (app, { adminId, id, verification, reason = null, revision }) =>
  app.transaction(async (tx) => {
    const before = await lockRow(tx, 'providers', id);
    if (!before || before.deletedAt) throw notFound();
    const approves = verification === 'approved';
    if (approves && before.userId === adminId) throw forbidden('own_application');
    const decision = decisionOn(before, { verification, reason, revision });
    if (!decision) return before;
    if (revision && revision !== before.revision) throw conflict('application_changed');

    const provider = await updateProvider(tx, id, {
      ...settleChange(before, approves),
      ...(decision.startsWith('change_')
        ? { verification: 'approved' }
        : { verification, decision, onDuty: 0 }),
      rejectReason: reason,
      revision: before.revision + 1,
    });
    await tx
      .insertInto('providerDecisions')
      .values({
        providerId: id,
        revision: provider.revision,
        decision,
        reason,
        businessName: (changeIn(before) ?? before).businessName,
        decidedBy: adminId,
        at: app.clock.now(),
      })
      .execute();
    // The role outlives a withdrawal, so that its holder can still see why its screens are shut.
    if (approves) {
      await addRole(tx, provider.userId, provider.role);
      app.events.publish(tx, [provider.userId], 'user.updated', { id: provider.userId });
    }
    await tellApplicant(app, tx, provider, decision);
    return app.providers.changed(tx, provider, before);
  });

const applications = (db) =>
  db
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'providers.userId')
    .selectAll('providers')
    .select('users.displayName as applicantName')
    .where('providers.deletedAt', 'is', null);

const forAdmin = (row) => ({ ...applicationOf(row), applicantName: row.applicantName });

/** Those who wait come longest first; the decided, newest first. */
export async function listApplications(db, { verification, q, ...page }) {
  const hasChange = (eb) => (verification === 'pending' ? [eb('nextLicenceFileId', '>', '')] : []);
  let query = applications(db).where((eb) =>
    eb.or([eb('verification', '=', verification), ...hasChange(eb)]),
  );
  if (q) query = query.where(hasWords(['searchText'], typedWords(q)));
  const direction = verification === 'pending' ? 'asc' : 'desc';
  const order = { by: 'appliedAt', id: 'providers.id', direction };
  const { items, nextCursor } = await readPage(query, page, order);
  return { items: items.map(forAdmin), nextCursor };
}

const decisionsAbout = (db, providerId) =>
  db
    .selectFrom('providerDecisions')
    .innerJoin('users', 'users.id', 'decidedBy')
    .select(['revision', 'decision', 'reason', 'businessName', 'decidedBy', 'at'])
    .select('displayName as decidedByName')
    .where('providerId', '=', providerId)
    .orderBy('revision', 'desc')
    .execute();

export async function loadApplication(db, id) {
  const row = await applications(db).where('providers.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return { ...forAdmin(row), decisions: await decisionsAbout(db, id) };
}
