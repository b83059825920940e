import { choice, date, leadDays, optional, text, wholeNumber } from '../../fields.js';
import { conflict } from '../../refusal.js';
import { fieldsForNewDate } from '../repeats.js';
import { defineResource } from './defineResource.js';

const REMINDER_KINDS = ['service', 'insurance', 'inspection', 'registration', 'custom'];
const DERIVED_REMINDER_FIELDS = ['leadDays', 'status', 'closedFor'];

/** Custom reminders, and what has been changed of a derived one, which has the id of its source. */
export const reminders = defineResource({
  list: 'reminders',
  audience: 'managers',
  tier: 'papers',
  parent: { resource: 'documents', field: 'id' },
  fields: {
    kind: choice(REMINDER_KINDS).optional(),
    title: optional(text(80)),
    dueDate: date,
    leadDays: optional(leadDays),
    repeatMonths: optional(wholeNumber(1, 60, 'months_range')),
    status: choice(['scheduled', 'done', 'dismissed']).optional(),
    // The reminder's `cycle` when its status was set: a later deadline opens it again.
    closedFor: optional(text(40)),
  },
  defaults: { kind: 'custom', status: 'scheduled' },
  implied(id, find) {
    const document = find('documents', id);
    if (document === undefined) return find('vehicles', id) && { id, vehicleId: id, derived: true };
    return document && { id, vehicleId: document.vehicleId, derived: true };
  },
  afterChange({ before, after, fields, changed }) {
    if (before.derived && changed.some((name) => !DERIVED_REMINDER_FIELDS.includes(name))) {
      throw conflict('reminder_follows_source');
    }
    // Emptied lead days follow the setting; those never set follow the series' other papers.
    if (before.derived && 'leadDays' in fields) return { leadDaysCleared: !fields.leadDays };
    return fields.dueDate && !fields.status && fieldsForNewDate(before, after);
  },
});
