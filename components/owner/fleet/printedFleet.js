import escapeHtml from 'escape-html';
import { formatPlate } from '../../../domain/plate.js';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { cellsIn } from './columns';

const STYLE = `
  @page { size: A4 landscape; margin: 12mm }
  body { font: 9pt sans-serif }
  h1 { margin: 0; font-size: 14pt }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 4pt; border-bottom: 0.5pt solid #888; text-align: left; vertical-align: top }
  tbody th { white-space: nowrap }`;

const element = (tag, text) => `<${tag}>${escapeHtml(text ?? '')}</${tag}>`;

/** The rows as an HTML page for paper, where dates need their year and bold stands for colour. */
export function printedFleet({ title, note, rows, columns }, { t, words, resultOf }) {
  function deadline(cell) {
    const { label, tone } = words.cell(cell, { withYear: true });
    const text = cell.state === 'missing' ? t('fleet.group.missing') : label;
    const line = cell.column === 'other' ? `${words.name(cell)}: ${text}` : text;
    return element(tone || cell.state === 'missing' ? 'b' : 'span', line);
  }
  const line = (row) =>
    [
      element('th', formatPlate(row.vehicle.plate)),
      element('td', makeAndModel(row.vehicle)),
      element('td', row.driver?.name),
      ...columns.map((name) => `<td>${cellsIn(row, name).map(deadline).join('<br>')}</td>`),
      element('td', resultOf(row)),
    ].join('');
  const headings = ['plate', 'vehicle', 'driver', ...columns, 'result'].map((name) =>
    element('th', t(`fleet.column.${name}`)),
  );
  return `<!doctype html><meta charset="utf-8">${element('title', title)}<style>${STYLE}</style>
    ${element('h1', title)}${element('p', note)}
    <table><thead><tr>${headings.join('')}</tr></thead>
    <tbody>${rows.map((row) => `<tr>${line(row)}</tr>`).join('')}</tbody></table>`;
}
