import { date } from '../fields.js';
import { completionFields, reasonField } from './fields.js';

/** What a garage can correct of a job that it attested. */
export const amendmentFields = completionFields
  .omit({ costTzs: true })
  .extend({ date, reason: reasonField });
