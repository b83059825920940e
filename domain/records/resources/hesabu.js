// What a driver has agreed to hand in. Each belongs to one assignment, whose driver sees it.
import { choice, date, money, optional, text } from '../../fields.js';
import { defineResource } from './defineResource.js';

export const DAYS_PER = { day: 1, week: 7 };

const ofAssignment = {
  audience: 'managers',
  tier: 'history',
  parent: { resource: 'assignments', field: 'assignmentId' },
};

/** It holds from its `date` until the next one. With a `totalTzs` it is a mkataba's. */
export const rates = defineResource({
  ...ofAssignment,
  list: 'rates',
  fields: {
    date,
    amountTzs: money,
    per: choice(Object.keys(DAYS_PER)),
    totalTzs: optional(money),
  },
  check: ({ amountTzs, totalTzs }) =>
    totalTzs !== null && totalTzs <= amountTzs ? { totalTzs: 'total_below_rate' } : null,
});

/** Nothing is due from `date` to `until`, both included; without an `until`, on that one day. */
export const excusedDays = defineResource({
  ...ofAssignment,
  list: 'excusedDays',
  fields: { date, until: optional(date), note: optional(text(200)) },
  check: (days) => (days.until && days.until < days.date ? { until: 'until_before_since' } : null),
});
