// A service's `name` is a code of the catalogue (workKinds.js), or a garage's own words.
import { z } from 'zod';
import * as field from '../fields.js';
import { WORK_KINDS } from '../workKinds.js';

export const MAX_SERVICES = 40;
export const MAX_SLOTS = 12;
export const DEFAULT_SERVICES = ['service', 'repairs'];

export const isInCatalogue = (name) => WORK_KINDS.includes(name);

export const serviceLabel = (name, t) => (isInCatalogue(name) ? t(`work.${name}`) : name);

export const serviceFields = z.object({
  name: field.text(60),
  priceFromTzs: field.optional(field.money),
  slots: field.wholeNumber(1, MAX_SLOTS).optional(),
});

const rankOf = ({ name }) => (isInCatalogue(name) ? WORK_KINDS.indexOf(name) : WORK_KINDS.length);

/** The catalogue's order, then the garage's own by name. */
export const byServiceOrder = (a, b) => rankOf(a) - rankOf(b) || (a.name < b.name ? -1 : 1);
