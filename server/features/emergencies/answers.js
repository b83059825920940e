import { z } from 'zod';
import { boolean, number, numberOrNull, string, stringOrNull, strings } from '../../answers.js';

const position = z.object({ lat: number, lng: number, at: stringOrNull.optional() }).nullable();

export const emergencyAnswerFields = {
  type: string,
  lat: numberOrNull,
  lng: numberOrNull,
  landmark: stringOrNull,
  placeName: stringOrNull,
  ownerPosition: position,
  responderPosition: position,
  distanceKm: numberOrNull,
  declines: number,
  allDeclined: boolean,
  searchEndsAt: stringOrNull,
  // For the owner alone.
  offeredTo: strings.optional(),
};

const offer = z.object({
  requestId: string,
  type: string,
  make: stringOrNull,
  model: stringOrNull,
  landmark: stringOrNull,
  distanceKm: numberOrNull,
  expiresAt: string,
  msLeft: number,
});

export const dutyAnswer = z.object({
  onDuty: boolean,
  getsOffers: boolean,
  lastSeenAt: stringOrNull,
  offer: offer.nullable(),
  requestId: stringOrNull,
});
