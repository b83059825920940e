import { setImmediate as letOthersRun } from 'node:timers/promises';
import { groupBy } from '../../../../../domain/groupBy.js';
import { coverOf, papersBySeries } from '../../../../../domain/records/cover.js';
import { kindOf } from '../../../../../domain/records/paperPresets.js';
import { inChunks } from '../../../../database/portable.js';
import { seenBy, sightOf } from '../../../records/access.js';
import { livingRecords, vehicleRecordOf } from '../../../records/queries.js';

/** By vehicle id: the vehicle, its papers and its drivers as far as `access` sees, with their `rows`. */
export async function loadFleet(db, vehicleIds, access) {
  const fleet = new Map();
  for (const some of inChunks(vehicleIds, 25)) {
    const found = await livingRecords(db)
      .selectAll()
      .where('vehicleId', 'in', some)
      .where('resource', 'in', ['vehicles', 'documents', 'assignments'])
      .where(seenBy(sightOf(access)))
      .execute();
    for (const [id, rows] of groupBy(found, ({ vehicleId }) => vehicleId)) {
      fleet.set(id, { ...vehicleRecordOf(rows), rows });
    }
    await letOthersRun();
  }
  return fleet;
}

/** For each series of this kind of paper, `{ paper, to }` where its cover ends; the first to end first. */
export const coverEnds = (documents, kind) =>
  [...papersBySeries(documents).values()]
    .filter((papers) => papers.some((paper) => kindOf(paper) === kind))
    .flatMap((papers) => coverOf(papers).stretches.slice(-1))
    .sort((a, b) => a.to.localeCompare(b.to));
