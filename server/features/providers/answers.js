// What views.js gives, for routes to declare.
import { z } from 'zod';
import { PROVIDER_ROLES } from '../../../domain/roles.js';
import { boolean, number, numberOrNull, string, stringOrNull, strings } from '../../answers.js';

/** Name, address, phone and licence are null once the account is deleted. */
export const providerAnswer = z.object({
  id: string,
  role: z.enum(PROVIDER_ROLES),
  businessName: stringOrNull,
  address: stringOrNull,
  phone: stringOrNull.optional(),
  lat: number,
  lng: number,
  ratingAvg: number,
  ratingCount: number,
  distanceKm: number.optional(),
});

const application = providerAnswer.extend({
  userId: string,
  licencePhotoUrl: stringOrNull,
  licenceClasses: strings,
  licenceExpiryDate: stringOrNull,
  pendingChange: z
    .object({
      businessName: string,
      licencePhotoUrl: string,
      licenceClasses: strings,
      licenceExpiryDate: stringOrNull,
    })
    .nullable(),
  verification: string,
  decision: stringOrNull,
  rejectReason: stringOrNull,
  revision: number,
  appliedAt: string,
});

export const ownProviderAnswer = application.extend({
  onDuty: boolean,
  lastLat: numberOrNull,
  lastLng: numberOrNull,
  lastSeenAt: stringOrNull,
});

export const applicationAnswer = application.extend({ applicantName: stringOrNull });

const decision = z.object({
  revision: number,
  decision: string,
  reason: stringOrNull,
  businessName: stringOrNull,
  decidedBy: string,
  decidedByName: stringOrNull,
  at: string,
});

export const applicationWithDecisions = applicationAnswer.extend({ decisions: z.array(decision) });
