import { z } from 'zod';
import * as field from '../../fields.js';

/** Who made an entry, who last changed it, and when. Null on one from before they were kept. */
const STAMPS = { createdBy: null, updatedBy: null, updatedAt: null };
/** What the server knows of an entry's file. */
export const NO_FILE = { fileType: null, previews: [], previewProblem: null };

/**
 * Declares a kind of entry. The API, the sync, the access rules and the phone's storage follow from it.
 *
 *   list            its array in a VehicleRecord
 *   fields          all that a client may set. A `fileUrl` gives it a file, and an `odometerKm` a reading.
 *   audience        who sees an entry: 'owner', 'managers' or 'drivers'; or a function of the entry
 *   tier            'papers' reach a phone first and keep their files on it; 'history' follows
 *
 * Optional:
 *   defaults        for fields that are not null when left out, and for those that the server owns
 *   parent          `{ resource, field }`: the entry that it is deleted with, and hidden with
 *   amount          the field that holds its sum of money
 *   check           `(entry, today)`: the problems that take the whole entry to see, by field
 *   driverMayEnter  `(entry)`: whether a driver may add it, and change it until someone else has
 *   driverOf        `(entry)`: the one driver who sees it outside its audience; by default its maker
 *   afterChange     `({ before, after, fields, changed })`: further fields that a change sets
 *   asSavedBy       `(entry, access)`: further fields that follow from who saves it
 *   forBuyer        `(entry, sale)`: the fields that go with a sale (see sales.js); by default, none
 *   implied         `(id, find)`: the entry that an id stands for before any is stored
 *   upgrade         `(stored)`: an entry of an earlier release in today's form
 */
export function defineResource({ fields, defaults, audience, createOnly, ...declared }) {
  const { list, parent, driverMayEnter } = declared;
  const links = list
    ? ['vehicleId', ...(parent && parent.field !== 'id' ? [parent.field] : [])]
    : [];
  const blanks = Object.fromEntries(Object.keys(fields).map((name) => [name, null]));
  const hasFile = 'fileUrl' in fields;
  return {
    check: () => null,
    afterChange: () => null,
    asSavedBy: () => null,
    upgrade: (stored) => stored,
    forBuyer: () => null,
    goesWithSale: 'forBuyer' in declared,
    driverOf: ({ createdBy }) => (driverMayEnter ? createdBy : null),
    ...declared,
    hasFile,
    hasReading: 'odometerKm' in fields,
    audienceOf: typeof audience === 'function' ? audience : () => audience,
    fields: z.object(fields),
    createSchema: z.object({
      ...Object.fromEntries(links.map((name) => [name, field.id])),
      ...createOnly,
      ...fields,
    }),
    updateSchema: z.object(fields).partial(),
    defaults: { ...blanks, ...(hasFile && NO_FILE), ...defaults, ...STAMPS },
  };
}

export const notInFuture = ({ date }, today) => (date > today ? { date: 'date_in_future' } : null);

/** The further files of an entry. They are seen by those who see it, and by no others. */
export const defineFilesOf = (parent, declared) =>
  defineResource({
    ...declared,
    parent,
    audience: 'drivers',
    fields: { fileUrl: field.fileUrl, position: field.wholeNumber(0, 1000).optional() },
    defaults: { position: 1 },
  });
