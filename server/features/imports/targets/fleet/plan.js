// A value that an earlier sheet already gave changes nothing, so a correction made since then stands.
import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { driverOn, handoverEdits } from '../../../../../domain/drivers/assignments.js';
import { tidy } from '../../../../../domain/numbers.js';
import { seriesIdOf } from '../../../../../domain/records/cover.js';
import { kindOf } from '../../../../../domain/records/paperPresets.js';
import { Refusal } from '../../../../../domain/refusal.js';
import { searchTextOf } from '../../../../../domain/searchWords.js';
import { inChunks } from '../../../../database/portable.js';
import { MAX_OF_A_VEHICLE, MAX_VEHICLES } from '../../../records/vehicleRows.js';
import { digestOf } from '../../digest.js';
import { DRIVER, PAPERS } from './fields.js';
import { coverEnds, loadFleet } from './loadFleet.js';

const NO_RECORD = { documents: [], assignments: [], rows: [] };
const isSame = (a, b) => tidy(a ?? '') === tidy(b ?? '');

/** Gathers what one row does to one vehicle. */
function startItem({ line, places }, vehicleId, { rows }, saidBefore) {
  const item = { line, vehicleId, said: {}, edits: [], changes: [], problems: [], saidBefore };
  return Object.assign(item, {
    /** Notes what the sheet says under `key`, and tells whether that is news. */
    isNews(key, value) {
      if (saidBefore[key] === digestOf(value)) return false;
      item.said[key] = digestOf(value);
      return true;
    },
    create(resource, fields, keys, recordId = randomUUID()) {
      item.edits.push({ resource, action: 'create', recordId, fields, keys });
    },
    update(resource, recordId, fields, keys) {
      const previousRow = rows.find((row) => row.resource === resource && row.id === recordId);
      item.edits.push({ resource, action: 'update', recordId, fields, keys, previousRow });
    },
    show: (field, value, was = null) => item.changes.push({ field, value, was }),
    refuse(field, reason, key) {
      delete item.said[key];
      item.problems.push({ ...places[field], reason });
    },
  });
}

function planDetails(item, { plate, details, values }, { vehicle }, { ownerId }) {
  item.isNews(`plate/${plate}`, plate);
  const news = Object.entries(details).filter(([field, value]) => item.isNews(field, value));
  const changed = news.filter(([field, value]) => !isSame(value, vehicle?.[field]));
  for (const [field, value] of changed) item.show(field, value, vehicle?.[field]);
  const keys = changed.map(([field]) => field);
  if (!vehicle) {
    const implied = values.latra_licence && !details.use && { use: 'commercial' };
    if (implied) item.show('use', implied.use);
    const fields = { managedFor: ownerId, plate, ...implied, ...details };
    item.create('vehicles', fields, [`plate/${plate}`, ...keys], item.vehicleId);
  } else if (changed.length > 0) {
    item.update('vehicles', vehicle.id, Object.fromEntries(changed), keys);
  }
}

/** A later date is a renewal. With no issue date, its cover starts where the last one's ends. */
function planPaper(item, kind, expiryDate, { documents }) {
  const key = `${kind}/${expiryDate}`;
  if (!item.isNews(key, expiryDate)) return;
  const ends = coverEnds(documents, kind);
  const isHeld = (paper) => kindOf(paper) === kind && paper.expiryDate === expiryDate;
  if (documents.some(isHeld) || ends.some(({ to }) => to === expiryDate)) return;
  const [end] = ends;
  if (end?.to > expiryDate) return item.refuse(kind, 'import_earlier_expiry', key);
  if (documents.length >= MAX_OF_A_VEHICLE.documents)
    return item.refuse(kind, 'too_many_papers', key);
  const { type, preset, title = null, personal = null } = end?.paper ?? PAPERS[kind];
  const seriesId = end ? seriesIdOf(end.paper) : null;
  const fields = { vehicleId: item.vehicleId, type, preset, title, personal, expiryDate, seriesId };
  item.create('documents', fields, [key]);
  item.show(kind, expiryDate, end?.to);
}

function planSameDriver(item, driver, news, values) {
  const changed = news.filter((field) => values[field] !== driver[DRIVER[field]]);
  const isStale = (field) => field === 'licenceExpiryDate' && values[field] < driver[field];
  for (const field of changed) {
    if (isStale(field)) item.refuse(field, 'import_earlier_expiry', field);
    else item.show(field, values[field], driver[DRIVER[field]]);
  }
  const taken = changed.filter((field) => !isStale(field));
  const fields = Object.fromEntries(taken.map((field) => [DRIVER[field], values[field]]));
  if (taken.length > 0) item.update('assignments', driver.id, fields, taken);
}

function planDriver(item, { values }, record, { today }) {
  const given = ['driverPhone', 'licenceExpiryDate'].filter((field) => field in values);
  if (!values.driverName) return given.length > 0 && item.refuse(given[0], 'import_needs_driver');
  const name = searchTextOf(values.driverName);
  const isNewName = item.isNews('driverName', name);
  const news = given.filter((field) => item.isNews(field, [name, values[field]]));
  const present = driverOn(record, today);
  const coming = record.assignments.filter(({ since }) => since > today);
  // The name may have been put right in the app since the last sheet.
  const isNamed = (one) =>
    searchTextOf(one.name) === name || (!isNewName && one.id === item.saidBefore.driverId);
  const same = [present ?? [], coming].flat().find(isNamed);
  if (isNewName) item.said.driverId = same?.id ?? randomUUID();
  if (same) return planSameDriver(item, same, news, values);
  if (!isNewName) return;

  const since = values.driverSince > (present?.since ?? '') ? values.driverSince : today;
  const keys = ['driverName', 'driverId', ...given];
  for (const { recordId, fields } of handoverEdits(record, since)) {
    item.update('assignments', recordId, fields, keys);
  }
  const named = ['driverName', ...given];
  const fields = Object.fromEntries(named.map((field) => [DRIVER[field], values[field]]));
  item.create(
    'assignments',
    { ...fields, vehicleId: item.vehicleId, since },
    keys,
    item.said.driverId,
  );
  for (const field of named)
    item.show(field, values[field], field === named[0] ? present?.name : null);
}

/** The vehicle of each plate: the one that has it, or else the one that an earlier sheet called so. */
function vehicleIdsByPlate({ said, byPlate }) {
  const ids = new Map();
  for (const [vehicleId, values] of said) {
    const plates = Object.keys(values).filter((key) => key.startsWith('plate/'));
    for (const key of plates) ids.set(key.slice('plate/'.length), vehicleId);
  }
  for (const [plate, { id }] of byPlate) ids.set(plate, id);
  return ids;
}

function planItem(row, id, record, context) {
  const item = startItem(row, id ?? randomUUID(), record, context.saidOf(id));
  planDetails(item, row, record, context);
  for (const kind of Object.keys(PAPERS)) {
    if (row.values[kind]) planPaper(item, kind, row.values[kind], record);
  }
  planDriver(item, row, record, context);
  return item;
}

export async function planFleet(rows, context) {
  const { db, access, byPlate, skip } = context;
  const idOf = vehicleIdsByPlate(context);
  const fleet = await loadFleet(
    db,
    rows.flatMap(({ plate }) => idOf.get(plate) ?? []),
    access,
  );
  // A sold vehicle's plate is free, but its old line, left in the sheet, must not bring it back.
  for (const row of rows) {
    const id = idOf.get(row.plate);
    if (!fleet.get(id)?.vehicle?.soldOn) continue;
    const { said } = planItem(row, id, fleet.get(id), context);
    if (Object.keys(said).length > 0) idOf.delete(row.plate);
  }
  const added = rows.filter(({ plate, line }) => !idOf.has(plate) && !skip.has(line));
  if (byPlate.size + added.length > MAX_VEHICLES) throw new Refusal(413, 'too_many_vehicles');
  const [items, problems, seen] = [[], [], new Set()];

  function planRow(row) {
    const id = idOf.get(row.plate);
    const record = id ? fleet.get(id) : NO_RECORD;
    const isGone = id && (!record?.vehicle || record.vehicle.deletedAt);
    const reason =
      (isGone && 'import_vehicle_deleted') ||
      (record?.vehicle?.soldOn && 'vehicle_sold') ||
      (id && seen.has(id) && 'import_plate_twice');
    if (reason) return problems.push({ ...row.places.plate, reason });
    seen.add(id);
    const item = planItem(row, id, record, context);
    const { line, plate, details } = row;
    item.shown = { plate, ...details, ...record.vehicle, line, isNew: !id, changes: item.changes };
    items.push(item);
    problems.push(...item.problems);
  }

  for (const some of inChunks(rows, 50)) {
    some.forEach(planRow);
    await letOthersRun();
  }
  return { items, problems };
}
