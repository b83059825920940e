import { z } from 'zod';
import * as field from '../fields.js';

export const reviewFields = z.object({
  stars: field.wholeNumber(1, 5, 'stars_range'),
  comment: field.optional(field.text(1000)),
});

export const replyFields = z.object({ reply: field.optional(field.text(1000)) });

export const subjectFields = z.object({ subjectType: field.text(20), subjectId: field.id });
