import { tidy } from '../../../../../domain/numbers.js';
import { digestOf } from '../../digest.js';
import { planEntries } from '../planEntries.js';

const keyOf = (resource, { date, odometerKm, costTzs, description }) =>
  digestOf([date, odometerKm, costTzs, tidy(description)]);

export const planHistory = (rows, context) =>
  planEntries(
    rows.map((row) => ({ ...row, resource: 'service-records' })),
    context,
    { keyOf, shownOf: ({ fields }) => fields },
  );
