import { z } from 'zod';
import { withContact } from './account.js';
import { readEmail, readPhone } from './contact.js';
import { latitude, longitude, optional, text, typed } from './fields.js';

/** How long a contact that an admin gives waits for objections. */
export const CONTACT_WAIT_DAYS = 7;
/** The same when a suspension has signed out the devices that could have objected. */
export const LONG_CONTACT_WAIT_DAYS = 30;

export const withReason = z.object({ reason: text(500) });
export const newContactFields = withContact(withReason.shape);

/** A number or an e-mail typed into one box, as `{ phone }` or `{ email }`. */
export const anyContact = typed((input) => {
  const [kind, read] = String(input).includes('@') ? ['email', readEmail] : ['phone', readPhone];
  const { value, problem } = read(String(input));
  return problem ? { problem } : { value: { [kind]: value } };
}, 'A mobile number or an e-mail address');

export const placeFields = z.object({
  name: text(120),
  district: optional(text(120)),
  lat: latitude,
  lng: longitude,
});

const DEGREES = /^([-+]?\d+[.,]\d+) ?°? ?([ns]?)[,; ]+(\d+[.,]\d+) ?°? ?e?$/i;

/** `-6.7831, 39.2236` or `6.7831° S, 39.2236° E`, as copied from a map. */
export const typedPosition = typed((input) => {
  const [, lat, side, lng] = DEGREES.exec(String(input).replace('−', '-').trim()) ?? [];
  if (!lat) return { problem: 'position_unreadable' };
  const [north, east] = [lat, lng].map((part) => Number(part.replace(',', '.')));
  return { value: { lat: /s/i.test(side) ? -Math.abs(north) : north, lng: east } };
}, 'Latitude and longitude in decimal degrees');
