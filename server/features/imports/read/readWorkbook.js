import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { Refusal } from '../../../../domain/refusal.js';
import { MAX_LINES, tooManyRows, unreadable } from './limits.js';
import { foreignUnitsByStyle, spellOutCells } from './shownValues.js';

const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
const MAX_ENTRIES = 1000;
const MAX_CELLS = 3_000_000;
const EXCEL_ROWS = 1_048_576;

const tooLarge = () => new Refusal(413, 'import_workbook_too_large');

/** The XML parts by name. yauzl fails an entry that outgrows its declared size. */
async function unpack(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(Buffer.from(bytes), { lazyEntries: false });
  if (zip.entryCount > MAX_ENTRIES) throw tooLarge();
  const entries = [];
  zip.on('entry', (entry) => /\.(?:xml|rels)$/.test(entry.fileName) && entries.push(entry));
  await new Promise((resolve, reject) => zip.on('end', resolve).on('error', reject));
  const size = entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (size > MAX_UNPACKED_BYTES) throw tooLarge();
  const open = promisify(zip.openReadStream.bind(zip));
  const parts = new Map();
  for (const entry of entries) parts.set(entry.fileName, String(await buffer(await open(entry))));
  return parts;
}

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle, so one far cell in a tiny file could fill the memory. */
function cellsSpanned(xml) {
  let [rows, columns, lastRow] = [0, 0, 0];
  const addresses = /\sr=["']([A-Z]{0,9})(\d{1,12})["'][^<>]{0,300}?(\/?)>/g;
  for (const [, letters, row, isEmpty] of xml.matchAll(addresses)) {
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || isEmpty) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (rows > MAX_LINES || lastRow > EXCEL_ROWS) throw tooManyRows();
  return rows * columns + lastRow;
}

/** Packed again, so that the reader sees only what was measured here. */
function repack(parts) {
  const units = foreignUnitsByStyle(parts.get('xl/styles.xml') ?? '');
  const zip = new yazl.ZipFile();
  let cells = 0;
  for (const [name, xml] of parts) {
    const isSheet = xml.includes('sheetData');
    if (isSheet) cells += cellsSpanned(xml);
    if (cells > MAX_CELLS) throw tooLarge();
    const content = isSheet ? spellOutCells(xml, units) : xml;
    zip.addBuffer(Buffer.from(content), name, { compress: false });
  }
  zip.end();
  return buffer(zip.outputStream);
}

// A date cell has no zone: the reader gives its wall-clock time as UTC.
const plainValue = (cell) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : (cell ?? '');

/** Each sheet as `{ name, rows: [{ line, cells }] }`. Numbers stay numbers. */
export async function readWorkbook(bytes) {
  try {
    const sheets = await readExcelFile(await repack(await unpack(bytes)));
    return sheets.map(({ sheet, data }) => ({
      name: sheet.trim(),
      rows: data.map((cells, index) => ({ line: index + 1, cells: cells.map(plainValue) })),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('import_workbook_unreadable');
  }
}
