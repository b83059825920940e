import { z } from 'zod';
import { asStored, number, string, stringOrNull, strings } from '../../answers.js';

const problem = z.object({
  line: number,
  reason: string,
  field: string.optional(),
  column: string.optional(),
  value: string.optional(),
});

export function importAnswers({ list, shown }) {
  const answer = z.object({
    [list]: z.array(asStored(shown.extend({ line: number }))),
    problems: z.array(problem),
    alreadyStored: number,
    importId: stringOrNull,
    columns: z.array(
      z.object({ index: number, heading: string, sample: string, field: stringOrNull }),
    ),
    fields: strings,
    repeatable: strings,
    missing: strings,
    rivals: z.object({ first: string, second: string }).nullable(),
    ignoredColumns: strings,
    assumedDateOrder: stringOrNull,
    sheet: stringOrNull,
    sheets: strings,
  });
  return { 200: answer, 201: answer };
}

export const pastImport = z.object({
  id: string,
  fileName: string,
  count: number,
  createdAt: string,
});
export const undoAnswer = z.object({ undone: number, kept: number });
