import { MAKES } from '../../../../../domain/makes.js';
import { tidy } from '../../../../../domain/numbers.js';
import { readPlate } from '../../../../../domain/plate.js';
import { RESOURCES } from '../../../../../domain/records/resources.js';
import { textsIn } from '../../../../texts.js';
import {
  isFilled,
  isUnknown,
  problemAt,
  readCellDate,
  saysTotal,
  textAt,
} from '../../read/cells.js';
import { CHOICES, DATES, DETAILS, DRIVER } from './fields.js';

const { vehicles, assignments } = RESOURCES;

const CHOICE_BY_LABEL = Object.fromEntries(
  Object.entries(CHOICES).map(([field, { values, labels }]) => {
    const labelled = (language) =>
      values.map((value) => [tidy(textsIn(language)(`${labels}.${value}`)), value]);
    return [field, new Map(['en', 'sw'].flatMap(labelled))];
  }),
);

function readCell(field, text, { monthFirst, today }) {
  if (DATES.includes(field)) return readCellDate(text, monthFirst);
  const schema = vehicles.fields.shape[field] ?? assignments.fields.shape[DRIVER[field]];
  const typed = field in CHOICES ? (CHOICE_BY_LABEL[field].get(tidy(text)) ?? tidy(text)) : text;
  const { data: value, error } = schema.safeParse(typed);
  const problem = error?.issues[0].message ?? vehicles.check({ [field]: value }, today)?.[field];
  return problem ? { problem } : { value };
}

/** "Toyota Coaster" in one column. Only a known make is parted from what follows it. */
function partedMake(name) {
  const make = MAKES.find((known) => name.toLowerCase().startsWith(`${known.toLowerCase()} `));
  return make && { make, model: vehicles.fields.shape.model.parse(name.slice(make.length)) };
}

/** A bad cell costs its row nothing else. `places` say where each value stood. */
function readVehicle(row, plate, table) {
  const [values, places, problems] = [{}, {}, []];
  for (const [field, [column]] of table.byField) {
    const text = textAt(row.cells, column).replace(/[^\S ]+/g, ' ');
    places[field] = problemAt(row, column);
    if (field === 'plate' || isUnknown(text)) continue;
    const { value, problem } = readCell(field, text, table);
    if (problem) problems.push(problemAt(row, column, problem));
    else values[field] = value;
  }
  if (values.make && !table.byField.has('model')) Object.assign(values, partedMake(values.make));
  const details = Object.fromEntries(
    DETAILS.filter((field) => field in values).map((field) => [field, values[field]]),
  );
  return { row: { line: row.line, plate, details, values, places }, problems };
}

/** `{ row, problems }` for each line that names a vehicle, or should. */
export function readRows(table) {
  const [column] = table.byField.get('plate');
  const seen = new Set();
  return table.rows.flatMap((row) => {
    const text = textAt(row.cells, column);
    const filled = row.cells.filter(isFilled);
    const saysNothing = [...table.byField.values()].every(([one]) => !textAt(row.cells, one));
    if (
      saysNothing ||
      saysTotal(text) ||
      (!/\d[^a-z]*[a-z]/i.test(text) && filled.some(saysTotal))
    ) {
      return [];
    }
    if (table.delimiter && row.cells.slice(table.header.length).some(isFilled)) {
      return { problems: [{ line: row.line, reason: 'import_extra_cells' }] };
    }
    const { value: plate, problem } = readPlate(isUnknown(text) ? '' : text);
    // A plate can be a name, but a word or a number alone on its line is a caption or a count.
    const isCaption = /^\d+$/.test(plate) || (filled.length === 1 && !/\d/.test(text));
    const reason =
      problem || (isCaption && 'import_not_a_plate') || (seen.has(plate) && 'import_plate_twice');
    if (reason) return { problems: [problemAt(row, column, reason)] };
    seen.add(plate);
    return readVehicle(row, plate, table);
  });
}
