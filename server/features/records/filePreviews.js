import { describeFile } from '../files/files.js';
import { livingRecords } from './queries.js';
import { withRowWriter } from './rowWriter.js';

/** Gives a PDF's new pages to the records that name it, so that phones hear of them as of any change. */
export const passOnPreviews = (app, tx, file) =>
  withRowWriter(app, tx, async ({ lockOwner, write }) => {
    const { previews, previewProblem } = describeFile(file);
    const naming = livingRecords(tx).where('fileId', '=', file.id);
    for (const { ownerId } of await naming.select('ownerId').distinct().execute()) {
      await lockOwner(ownerId);
      const rows = await naming.selectAll().where('ownerId', '=', ownerId).execute();
      const withPreviews = (row) => ({
        ...row,
        body: JSON.stringify({ ...JSON.parse(row.body), previews, previewProblem }),
      });
      await write(ownerId, rows.map(withPreviews));
    }
  });
