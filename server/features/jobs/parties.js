import { mayServeJobs } from '../../../domain/providers/profile.js';
import { notFound } from '../../../domain/refusal.js';
import { managerIdsOf } from '../managers/queries.js';
import { assertMayServeJobs, findProvider } from '../providers/queries.js';

/** The owner's side of a job: the owner, and for some kinds their managers. A job card may have none. */
const ownersOf = async (db, { managersAct }, { ownerId }) =>
  ownerId ? [ownerId, ...(managersAct ? await managerIdsOf(db, ownerId) : [])] : [];

/** A job's provider, if it has one yet, and the accounts of each party. */
export async function peopleOf(db, kind, job) {
  const { providerColumn, staff } = kind;
  const provider = job[providerColumn] ? await findProvider(db, job[providerColumn]) : undefined;
  const userIds = {
    owner: await ownersOf(db, kind, job),
    provider: provider ? [provider.userId] : [],
  };
  if (staff) userIds[staff.party] = await staff.userIds(db, job);
  return { provider, userIds };
}

/** What this user is to a job: any of owner, provider and the kind's staff. */
export async function partiesOf(db, kind, { job, provider }, userId) {
  const { staff, outlivesApproval } = kind;
  const isOwner = job.ownerId === userId || (await ownersOf(db, kind, job)).includes(userId);
  const isServing = mayServeJobs(provider);
  // The operator can do all that the staff can.
  const mayBeStaff = staff && isServing && provider.userId !== userId;
  const isStaff = mayBeStaff && (await staff.userIds(db, job)).includes(userId);
  const mayServe = isServing || outlivesApproval?.(job);
  return [
    isOwner && 'owner',
    mayServe && provider.userId === userId && 'provider',
    isStaff && staff.party,
  ].filter(Boolean);
}

/** The same, or a 403 for the job's unapproved provider and a 404 for anyone else. */
export async function requireParties(db, kind, found, userId) {
  const parties = await partiesOf(db, kind, found, userId);
  if (parties.length > 0) return parties;
  if (found.provider?.userId === userId) assertMayServeJobs(found.provider);
  throw notFound();
}
