import { invalid, notFound } from '../../../domain/refusal.js';

/** The kinds of job that can be reviewed or paid for, each with its feature's way to load one. */
export function createSubjects() {
  const loaders = new Map();
  return {
    register: (type, load) => loaders.set(type, load),
    async load(tx, { subjectType, subjectId }) {
      if (!loaders.has(subjectType)) throw invalid({ subjectType: 'not_valid' });
      const subject = await loaders.get(subjectType)(tx, subjectId);
      if (!subject) throw notFound();
      return subject;
    },
  };
}

export const findAbout = (db, table, { subjectType, subjectId }) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and({ subjectType, subjectId }))
    .executeTakeFirst();
