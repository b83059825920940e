import { z } from 'zod';
import * as field from '../fields.js';
import { PROVIDER_ROLES } from '../roles.js';

export const LICENCE_CLASSES = 'A A1 A2 A3 B C C1 C2 C3 D E F G'.split(' ');

/** Roles with premises. The others are people: their phone and exact position are not published. */
export const hasPremises = (role) => role !== 'driver' && role !== 'responder';

/** What an admin checked. A change to any of them waits for approval, as `pendingChange`. */
const CHECKED = ['businessName', 'licencePhotoUrl', 'licenceClasses', 'licenceExpiryDate'];

export const needsApprovalAgain = (profile, changes) =>
  CHECKED.some((name) => name in changes && `${changes[name] ?? ''}` !== `${profile[name] ?? ''}`);

/** The profile as its holder last sent it, which is what an admin decides on. */
export const asSent = (profile) => ({ ...profile, ...profile.pendingChange });

/** pending, approved or rejected, as in `verification`, or withdrawn: rejected after an approval. */
export const standingOf = ({ verification, decision }) =>
  verification === 'rejected' && decision === 'withdrawn' ? 'withdrawn' : verification;

/** Its change was stored by 0.1.0, which overwrote the approved licence: unlisted until decided. */
export const isBeingRechecked = (profile) =>
  profile?.verification === 'pending' && profile.decision === 'approved';

/** A recheck stops new jobs, but owners rely on those that the provider already has. */
export const mayServeJobs = (profile) =>
  profile?.verification === 'approved' || isBeingRechecked(profile);

/** Whether a rejection leaves the approval. A driver cannot be listed on a licence that is lost. */
export const onlyChangeIsAtStake = (profile) =>
  profile.verification === 'approved'
    ? Boolean(profile.pendingChange)
    : isBeingRechecked(profile) && profile.role !== 'driver';

const licenceClasses = z
  .array(z.string().trim().toUpperCase().pipe(z.enum(LICENCE_CLASSES)))
  .max(LICENCE_CLASSES.length)
  .transform((chosen) => LICENCE_CLASSES.filter((name) => chosen.includes(name)));

export const profileFields = z.object({
  businessName: field.text(120),
  lat: field.latitude,
  lng: field.longitude,
  address: field.text(200),
  phone: field.businessPhone,
  licencePhotoUrl: field.fileUrl,
  licenceClasses: licenceClasses.optional(),
  licenceExpiryDate: field.optional(field.date),
});

const providerRole = field.choice(PROVIDER_ROLES);
export const application = profileFields.extend({
  id: field.id.optional(),
  role: providerRole,
  phone: field.businessPhone.optional().describe("The account's own number, if left out"),
});

/** The problems of a driver's licence, by field. */
export function licenceProblems({ role, licenceClasses: classes, licenceExpiryDate }, today) {
  const problems = {};
  if (role !== 'driver') return problems;
  if (!classes?.length) problems.licenceClasses = 'licence_class_required';
  if (!licenceExpiryDate) problems.licenceExpiryDate = 'required';
  else if (licenceExpiryDate < today) problems.licenceExpiryDate = 'licence_expired';
  return problems;
}

/** `revision` is the one that the admin looked at: a profile changed since then is not decided. */
export const approval = z.object({ revision: field.wholeNumber(1, 1e9).optional() });
export const rejection = approval.extend({ reason: field.text(300) });
