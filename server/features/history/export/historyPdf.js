import { READING_RESOURCES } from '../../../../domain/records/resources.js';
import { Refusal } from '../../../../domain/refusal.js';
import { loadVehicleEntry, pagesOf } from '../../records/queries.js';
import { jsonIn, recordIn } from '../../records/rows.js';

const MAX_SERVICES = 10_000;
const OF_A_READING = ['id', 'vehicleId', 'date', 'odometerKm', 'oldOdometerKm', 'createdAt'];

/** The entries go to the worker as JSON text, which is copied between threads far faster than objects. */
export async function historyPdf(db, vehicleId, { inWorker, ...options }) {
  const pages = [];
  let services = 0;
  for (const resource of READING_RESOURCES) {
    for await (const rows of pagesOf(db, vehicleId, resource)) {
      const isWhole = resource === 'service-records';
      if (isWhole) services += rows.length;
      if (services > MAX_SERVICES) throw new Refusal(413, 'history_too_long');
      const json = isWhole
        ? `[${rows.map(jsonIn)}]`
        : JSON.stringify(rows.map(recordIn), OF_A_READING);
      pages.push({ resource, json });
    }
  }
  const vehicle = await loadVehicleEntry(db, vehicleId);
  return Buffer.from(
    await inWorker('export/renderPdf.js', 'renderPdf', { ...options, vehicle, pages }),
  );
}
