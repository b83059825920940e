import { z } from 'zod';
import { businessPhone, choice, flag, id, latitude, longitude, optional, text } from '../fields.js';
import { statusTable } from '../statusTable.js';
import { HOUR } from '../time.js';

export const INCIDENT_TYPES = ['breakdown', 'accident', 'flat_tyre', 'fuel', 'other'];
export const DEFAULT_INCIDENT = 'other';

export const COUNTDOWN_SECONDS = 5;
export const PING_KEPT_FOR = HOUR;
export const UNASSIGNED_KEPT_FOR = HOUR;

export const RESPONDER_STEPS = ['assigned', 'en_route', 'on_site', 'resolved'];

// Only an accepted offer makes a request `assigned`. A responder who drops out sends it back.
const exits = { cancelled: ['owner'], searching: ['provider'] };
export const emergencyStatuses = statusTable({
  searching: { assigned: ['system'], unassigned: ['system'], cancelled: ['owner'] },
  unassigned: { searching: ['owner'], cancelled: ['owner'] },
  assigned: { en_route: ['provider'], ...exits },
  en_route: { on_site: ['provider'], ...exits },
  on_site: { resolved: ['provider', 'owner'], ...exits },
});

export const hasPosition = ({ lat, lng }) => lat != null && lng != null;

const maybePosition = { lat: optional(latitude), lng: optional(longitude) };

function requirePosition(body, context) {
  for (const name of ['lat', 'lng'].filter((part) => body[part] == null)) {
    context.addIssue({ code: 'custom', path: [name], message: 'required' });
  }
}

const hasHalfPosition = ({ lat, lng }) => (lat == null) !== (lng == null);

const landmark = text(200);

// `place` is a known place that the owner has confirmed the landmark to be in.
const details = {
  vehicleId: optional(id),
  landmark: optional(landmark),
  place: optional(z.object({ name: text(300), lat: latitude, lng: longitude })),
  callbackPhone: optional(businessPhone),
};

/** What the owner can correct while a request is open. */
export const emergencyDetails = z.object(details);

/** A landmark is needed only where the phone gives no position. */
export const detailsForm = (isLocated) =>
  isLocated ? emergencyDetails : emergencyDetails.extend({ landmark });

/** Whether the request's own position came from the phone, and not from a landmark. */
export const isLocatedByPhone = (request) => hasPosition(request) && !request.placeName;

export const newEmergency = z
  .object({
    id: id.optional(),
    type: choice(INCIDENT_TYPES).default(DEFAULT_INCIDENT),
    ...maybePosition,
    ...details,
  })
  .superRefine((body, context) => {
    if (hasHalfPosition(body)) requirePosition(body, context);
    else if (!hasPosition(body) && !body.landmark) {
      context.addIssue({ code: 'custom', path: ['landmark'], message: 'required' });
    }
  });

export const emergencyMove = z.object({ status: choice(emergencyStatuses.statuses) });

export const position = z.object({ lat: latitude, lng: longitude });

/** A position with no `onDuty` only keeps a responder who is on duty fresh. */
export const dutyChange = z
  .object({ onDuty: flag.optional(), ...maybePosition })
  .superRefine((body, context) => body.onDuty !== false && requirePosition(body, context));
