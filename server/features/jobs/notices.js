// Tells the parties of a job. A notice is as features/notices takes it, with these in place of a user:
//
//   { to: ['provider', 'mechanic'], type: 'quoteApproved', about: quoteId, params }
//
// Its SMS is dropped once the job's status changes, or any of the columns that `restsOn` names instead.
// `about` tells it from others of its type. The provider's name is among the params, under its role.
import { peopleOf } from './parties.js';

const SWITCH_OF_PARTY = { provider: 'requests' };

/** The party that did not make a move; the owner, for a move by the system. */
export const otherParty = (by) => (by.startsWith('owner') ? 'provider' : 'owner');

export async function tellParties(app, tx, kind, job, notices) {
  if (notices.length === 0) return;
  const { provider, userIds } = await peopleOf(tx, kind, job);
  const address = ({ to, about = '', params, restsOn = ['status'], ...notice }) =>
    to.flatMap((party) =>
      userIds[party].map((userId) => ({
        userId,
        fromUserId: party === 'provider' ? job.ownerId : provider?.userId,
        key: `${kind.type}:${job.id}:${notice.type}:${about}`,
        link: `${kind.paths?.[party] ?? kind.table}/${job.id}`,
        switch: SWITCH_OF_PARTY[party] ?? 'updates',
        trueWhile: {
          table: kind.table,
          row: Object.fromEntries(['id', ...restsOn].map((name) => [name, job[name]])),
        },
        ...notice,
        params: { [kind.role]: provider?.businessName, ...kind.noticeParams?.(job), ...params },
      })),
    );
  await app.notices.send(tx, notices.flatMap(address));
}

/** Tells the notices of a job's last step from those of its other steps. */
export function aboutLastStep(job) {
  const steps = JSON.parse(job.steps);
  return `${steps.length}:${steps.at(-1).at}`;
}

/** Takes back what the parties were told of a job's last step, and so any SMS that has not left. */
export async function retractNoticesOfStep(app, tx, kind, job) {
  const userIds = Object.values((await peopleOf(tx, kind, job)).userIds).flat();
  const told = await tx
    .selectFrom('notices')
    .select('key')
    .where('userId', 'in', userIds)
    .where('key', 'like', `${kind.type}:${job.id}:%:${aboutLastStep(job)}`)
    .execute();
  for (const { key } of told) await app.notices.retract(tx, userIds, key);
}
