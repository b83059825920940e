import { parse } from 'csv-parse/sync';
import { searchTextOf } from '../../../domain/searchWords.js';

export class PlacesFileError extends Error {}

const HEADINGS = {
  name: ['name', 'place', 'place name', 'jina', 'mahali'],
  lat: ['lat', 'latitude', 'latitudo'],
  lng: ['lng', 'lon', 'long', 'longitude', 'longitudo'],
  kind: ['kind', 'type', 'aina'],
  district: ['district', 'wilaya'],
  region: ['region', 'mkoa'],
  population: ['population', 'idadi ya watu'],
};
const DELIMITERS = ['\t', ';', ','];
const MAX_TEXT = 120;

export const inTanzania = (lat, lng) => lat > -12.5 && lat < 0 && lng > 28.5 && lng < 41.5;

function readRows(bytes, options) {
  const lenient = { bom: true, relax_column_count: true, relax_quotes: true, trim: true };
  try {
    return parse(bytes, { ...lenient, skip_records_with_empty_values: true, ...options });
  } catch (error) {
    throw new PlacesFileError(`The file is not a CSV table: ${error.message}`);
  }
}

/** The heading row's delimiter, since the other rows may hold decimal commas, and each field's column. */
function readHeading(bytes) {
  const [record = []] = readRows(bytes, { delimiter: DELIMITERS, to: 1 });
  const titles = record.map((title) => searchTextOf(title));
  const columnOf = (name) => titles.findIndex((title) => HEADINGS[name].includes(title));
  if (['name', 'lat', 'lng'].some((name) => columnOf(name) < 0)) {
    throw new PlacesFileError('The first row must name the columns: name, lat and lng at least.');
  }
  return {
    delimiter: String.fromCharCode(
      bytes.find((byte) => DELIMITERS.includes(String.fromCharCode(byte))),
    ),
    columns: Object.keys(HEADINGS).map((name) => [name, columnOf(name)]),
  };
}

/** `-6.82`, `-6,82` or `6.82° S` */
function readDegrees(text) {
  const [, sign, digits, side] = /^([-−+]?)(\d+(?:[.,]\d+)?) ?°? ?([nsew]?)$/i.exec(text) ?? [];
  const isNegative = /[-−]/.test(sign) || /^[sw]$/i.test(side);
  return Number(digits?.replace(',', '.')) * (isNegative ? -1 : 1);
}

function problemOf(texts, lat, lng) {
  if (!texts.name) return 'the name is missing';
  const all = Object.values(texts);
  if (all.some((text) => /[\ufffd\0]/.test(text))) return 'not UTF-8: save the file as "CSV UTF-8"';
  if (all.some((text) => text.length > MAX_TEXT)) return `a value is over ${MAX_TEXT} characters`;
  if (Number.isNaN(lat + lng))
    return 'lat and lng must be decimal degrees, such as -6.82 and 39.27';
  if (inTanzania(lng, lat)) return 'lat and lng are swapped';
  if (inTanzania(-lat, lng)) return 'lat needs a minus sign: Tanzania is south of the equator';
  return inTanzania(lat, lng) ? null : 'the position is outside Tanzania';
}

/** `{ places, problems }`, each problem being `{ line, problem }`. */
export function readPlacesCsv(bytes) {
  const { delimiter, columns } = readHeading(bytes);
  const [places, problems] = [[], []];
  for (const { record, info } of readRows(bytes, { delimiter, from: 2, info: true })) {
    const cell = (column) => (record[column] ?? '').replace(/\s+/g, ' ').trim();
    const texts = Object.fromEntries(columns.map(([name, column]) => [name, cell(column)]));
    const [lat, lng] = [readDegrees(texts.lat), readDegrees(texts.lng)];
    const problem = problemOf(texts, lat, lng);
    if (problem) {
      problems.push({ line: info.lines, problem });
      continue;
    }
    const population = texts.population.replace(/[., ](?=\d{3})/g, '');
    places.push({
      name: texts.name,
      kind: texts.kind.toLowerCase() || 'place',
      district: texts.district || null,
      region: texts.region || null,
      lat,
      lng,
      population: /^\d{1,9}$/.test(population) ? Number(population) : null,
    });
  }
  return { places, problems };
}
