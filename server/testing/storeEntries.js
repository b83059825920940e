import { rowFor } from '../features/records/rows.js';
import { withRowWriter } from '../features/records/rowWriter.js';

/** Stores many `{ resource, record }` at once, unchecked. */
export function storeEntries(app, ownerId, entries) {
  const rows = entries.map(({ resource, record }) => rowFor(resource, record));
  return app.transaction((tx) =>
    withRowWriter(app, tx, ({ write }) => write(ownerId, rows, rows.length)),
  );
}
