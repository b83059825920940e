// Drivvo and Fuelio put several tables in one file. Here they become the one table that sheet.js reads.
import { namesMiles } from '../../../../../domain/distance.js';
import { tidy } from '../../../../../domain/numbers.js';
import { unreadable } from '../../read/limits.js';

/** Both write numbers as a program does, so 45.527 has no thousands. 0 stands for "not known". */
function numberIn(text) {
  if (!/^\d+(?:[.,]\d+)?$/.test(text)) return text;
  return Number(text.replace(',', '.')) || '';
}

/** A price times a volume leaves cents. A small sum keeps them, as the sign of another currency. */
const shillingsIn = (text) =>
  numberIn(text) >= 1000 ? Math.round(numberIn(text)) : numberIn(text);
const joined = (...texts) => texts.filter(Boolean).join(' · ');

/** A section's rows as `{ line, cell }`, where `cell(heading, nth)` is the text under a heading. */
function recordsIn([header, ...rows] = []) {
  const headings = header?.cells.map((cell) => tidy(cell));
  const places = new Map();
  function placesOf(pattern) {
    const found = () => headings.flatMap((heading, at) => (pattern.test(heading) ? at : []));
    if (!places.has(pattern.source)) places.set(pattern.source, found());
    return places.get(pattern.source);
  }
  return rows.map(({ line, cells }) => ({
    line,
    cell: (pattern, nth = 0) => String(cells[placesOf(pattern)[nth]] ?? '').trim(),
  }));
}

function drivvoEntries(sections) {
  const from = (name, read) =>
    recordsIn(sections.get(name)).flatMap(({ line, cell }) => {
      const shared = { line, date: cell(/^date$/), vehicle: cell(/^vehicle(?: name)?$/) };
      const [reading, note] = [cell(/^odometer/), cell(/^notes?$/)];
      const own = read(cell, (nth) => cell(/^(?:total cost|total|value|amount)$/, nth));
      return [own]
        .flat()
        .map((one, nth) => ({ ...shared, ...(nth === 0 && { reading, note }), ...one }));
    });
  const fills = (cell, total) => [
    {
      kind: 'Fuel',
      cost: total(0),
      // Gas and electricity come in other units.
      litres: /cng|gnv|natural|electri/i.test(cell(/^fuel$/)) ? '' : cell(/^volume/),
      full: cell(/^(?:filled tank|full tank)/),
      missed: cell(/^missed/),
    },
    ...[1, 2]
      .filter((nth) => numberIn(total(nth)))
      .map((nth) => ({ kind: 'Fuel', cost: total(nth) })),
  ];
  return [
    ...from('refuelling', fills),
    ...from('refueling', fills),
    ...from('expense', (cell, total) => ({ kind: cell(/^type/), cost: total() })),
    ...from('income', (cell, total) => ({ kind: cell(/^type/), income: total() })),
  ];
}

function fuelioEntries(sections) {
  const vehicle = recordsIn(sections.get('vehicle'))[0]?.cell(/^plate$/);
  const names = new Map(
    recordsIn(sections.get('costcategories')).map(({ cell }) => [
      cell(/^costtypeid$/),
      cell(/^name$/),
    ]),
  );
  const fills = recordsIn(sections.get('log')).map(({ line, cell }) => {
    const isMainTank = cell(/^tanknumber$/) !== '2';
    return {
      line,
      date: cell(/^dat[ae]$/),
      kind: 'Fuel',
      cost: cell(/^price/),
      reading: cell(/^odo/),
      ...(isMainTank && { litres: cell(/^fuel \((?!kg|m3|kwh)/), full: cell(/^full$/) }),
      missed: cell(/^missed$/),
      note: cell(/^notes/),
    };
  });
  const costs = recordsIn(sections.get('costs'))
    .filter(({ cell }) => cell(/^istemplate$/) !== '1')
    .map(({ line, cell }) => ({
      line,
      date: cell(/^date$/),
      kind: names.get(cell(/^costtypeid$/)),
      [cell(/^isincome$/) === '1' ? 'income' : 'cost']: cell(/^cost$/),
      reading: cell(/^odo/),
      note: joined(cell(/^costtitle$/), cell(/^notes/)),
    }));
  return [...fills, ...costs].map((entry) => ({ ...entry, vehicle }));
}

/** The headings and rows of one table, from a file's rows by section. Lines keep their numbers. */
export function moneyOfSections(sections) {
  const isFuelio = sections.has('log') || sections.has('costs');
  const entries = (isFuelio ? fuelioEntries : drivvoEntries)(sections);
  if (!entries.some(({ date }) => date)) throw unreadable('import_no_money');
  const headings = [...sections.values()].flatMap(([header]) => header?.cells ?? []);
  const says = (pattern, test) => headings.some((cell) => pattern.test(cell) && test(cell));
  const inGallons = says(/^(?:price|volume|fuel)/i, (cell) => /gal/i.test(cell));
  const header = [
    ...['Date', 'Vehicle', 'Kind', 'Income', 'Cost'],
    inGallons ? 'Volume (gallons)' : 'Litres',
    says(/^odo/i, namesMiles) ? 'Odometer (miles)' : 'Odometer (km)',
    ...['Full tank', 'Missed fill', 'Note'],
  ];
  const rows = entries.map(
    ({ line, date, vehicle, kind, income, cost, litres, reading, ...rest }) => {
      const km = numberIn(reading);
      const cells = [
        ...[date, vehicle, kind, shillingsIn(income), shillingsIn(cost), numberIn(litres)],
        ...[typeof km === 'number' ? Math.round(km) : km, rest.full, rest.missed, rest.note],
      ];
      return { line, cells: cells.map((cell) => cell ?? '') };
    },
  );
  const isUsed = header.map((_, at) => rows.some(({ cells }) => cells[at] !== ''));
  return [{ line: 0, cells: header }, ...rows].map(({ line, cells }) => ({
    line,
    cells: cells.filter((_, at) => isUsed[at]),
  }));
}
