export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const NUMBER_FORMATS = { money: '#,##0', number: '0', decimal: '0.00' };

function cellOf(value, { type = 'text' }) {
  if (value === null || value === undefined) return null;
  if (type === 'date') return { type: Date, value: new Date(value), format: 'dd/mm/yyyy' };
  if (type !== 'text') return { type: Number, value, format: NUMBER_FORMATS[type] };
  // Formatted as text, it stays text when edited too: no formula, and a phone number keeps its zero.
  return { type: String, value: String(value), format: '@' };
}

/**
 * An .xlsx file; a job for `app.inWorker`. A sheet is `{ name, columns, rows }`, and a column
 * `{ key, heading, type, width }`, its type being `text` (the default), `date`, `money`, `number` or `decimal`.
 */
export async function workbookOf(sheets) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const sheetOf = ({ name, columns, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ heading, width = 14 }) => ({
      width: Math.max(width, heading.length + 2),
    })),
    data: [
      columns.map(({ heading }) => ({ ...cellOf(heading, {}), fontWeight: 'bold' })),
      ...rows.map((row) => columns.map((column) => cellOf(row[column.key], column))),
    ],
  });
  return writeExcelFile(sheets.map(sheetOf)).toBuffer();
}
