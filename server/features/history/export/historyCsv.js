// A history may be larger than memory, so it is read twice: for its order, and then to be sent.
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { attestedWords } from '../../../../domain/history/attestedWords.js';
import { garageNameOf } from '../../../../domain/history/timeline.js';
import {
  distanceTravelled,
  isReplacement,
  replacementsIn,
} from '../../../../domain/records/odometer.js';
import { inChunks } from '../../../database/portable.js';
import { csvOf } from '../../../spreadsheet.js';
import { textsIn } from '../../../texts.js';
import { livingRecords, loadVehicleEntry, pagesOf } from '../../records/queries.js';
import { BODY, recordIn } from '../../records/rows.js';

const resource = 'service-records';

/** `places` is JSON text for each page: what `byDate` needs of each service. */
async function survey(db, vehicleId) {
  const places = [];
  let hasListedGarage = false;
  let isAttested = false;
  for await (const rows of pagesOf(db, vehicleId, resource)) {
    const records = rows.map(recordIn);
    places.push(JSON.stringify(records, ['id', 'date', 'odometerKm', 'createdAt']));
    hasListedGarage ||= records.some(({ garageId }) => garageId);
    isAttested ||= records.some(({ attestation }) => attestation);
  }
  return { places, hasListedGarage, isAttested };
}

async function loadReplacements(db, vehicleId) {
  const byDay = new Map();
  for await (const rows of pagesOf(db, vehicleId, 'odometer-readings')) {
    for (const one of rows.map(recordIn).filter(isReplacement)) {
      byDay.set(one.date, replacementsIn([byDay.get(one.date) ?? one, one])[0]);
    }
  }
  return [...byDay.values()];
}

async function* recordsInOrder(db, ids) {
  for (const some of inChunks(ids, 250)) {
    const rows = livingRecords(db)
      .select(['id', ...BODY])
      .where('id', 'in', some);
    const found = await rows.where('resource', '=', resource).execute();
    const byId = new Map(found.map((row) => [row.id, recordIn(row)]));
    yield some.flatMap((id) => byId.get(id) ?? []);
    await letOthersRun();
  }
}

/** A stream of a vehicle's services, oldest first. `inWorker(file, name, input)` sorts them. */
export async function historyCsv(db, vehicleId, { language, inWorker }) {
  const t = textsIn(language);
  const field = (name) => t(`history.field.${name}`);
  const { places, hasListedGarage, isAttested } = await survey(db, vehicleId);
  const ids = await inWorker('export/sortServices.js', 'sortServices', places);
  const replacements = await loadReplacements(db, vehicleId);
  const travelledAt = distanceTravelled(replacements);
  const headings = {
    date: field('date'),
    odometerKm: `${field('odometerKm')} (km)`,
    ...(replacements.length > 0 && { travelledKm: `${t('historyFile.travelled')} (km)` }),
    description: field('description'),
    costTzs: `${field('costTzs')} (TSh)`,
    kinds: field('kinds'),
    garageName: field('garageName'),
    ...(hasListedGarage && { garageId: t('historyFile.garageId') }),
    ...(isAttested && { attested: t('historyFile.attested') }),
  };
  const vehicle = await loadVehicleEntry(db, vehicleId);
  function attestedText(record) {
    const words = attestedWords(record, vehicle, { t, language });
    return words && [words.mark, words.detail].filter(Boolean).join('. ');
  }
  const lineOf = (record) => ({
    ...record,
    travelledKm: record.odometerKm === null ? null : travelledAt(record),
    kinds: record.kinds.map((kind) => t(`work.${kind}`)).join(', '),
    garageName: garageNameOf(record),
    attested: attestedText(record),
  });
  async function* pages() {
    for await (const records of recordsInOrder(db, ids)) yield records.map(lineOf);
  }
  return Readable.from(csvOf(headings, pages()), { objectMode: false });
}
