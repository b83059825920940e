import { addIndex, withDefault } from './frozen/columns.js';

const HOLDERS = [
  ['records', 'fileId'],
  ['providers', 'licenceFileId'],
  ['parts', 'photoFileId'],
  ['parts', 'thumbnailFileId'],
];

export async function up(db) {
  // Set while a PDF has pages to draw: the time from which a process may take that up.
  await db.schema.alterTable('files').addColumn('previewDueAt', 'text').execute();
  await addIndex(db, 'files', ['previewDueAt']).where('previewDueAt', 'is not', null).execute();
  // Tells a file that was deleted from an upload that still waits for its record.
  await db.schema.alterTable('files').addColumn('wasNamed', 'integer', withDefault(0)).execute();

  for (const [table, column] of HOLDERS) {
    const held = db.selectFrom(table).select(column).where(column, 'is not', null);
    await db.updateTable('files').set({ wasNamed: 1 }).where('id', 'in', held).execute();
  }

  // These were given up on by a clock that ran while they waited, or stopped short of 8 pages.
  await db
    .updateTable('files')
    .set((eb) => ({ previewDueAt: eb.ref('createdAt') }))
    .where('previewProblem', 'in', ['pdf_too_heavy', 'pdf_more_pages'])
    .where('previewCount', '<', 8)
    .execute();
}
