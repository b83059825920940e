import { formatKm } from '../../../../domain/distance.js';
import { formatDate } from '../../../../domain/formatDate.js';
import { attestedWords } from '../../../../domain/history/attestedWords.js';
import { garageNameOf } from '../../../../domain/history/timeline.js';
import { formatMoney } from '../../../../domain/money.js';
import { INK, PAGE, rule, styled, write } from './pdfPage.js';

const PADDING = 6;
const COST_WIDTH = 100;
export const HEADINGS_HEIGHT = 16;

const columnsFor = (costs) => ({
  date: { x: PAGE.left, width: 72 },
  odometerKm: { x: PAGE.left + 72, width: 78 },
  description: { x: PAGE.left + 150, width: PAGE.width - 150 - (costs ? COST_WIDTH : 0) },
  ...(costs && {
    costTzs: { x: PAGE.left + PAGE.width - COST_WIDTH, width: COST_WIDTH, align: 'right' },
  }),
});

export function drawHeadings(doc, y, { t, costs }) {
  for (const [name, column] of Object.entries(columnsFor(costs))) {
    write(doc, t(`history.field.${name}`), { ...column, y, bold: true, size: 8, color: INK.grey });
  }
  doc.y = y + HEADINGS_HEIGHT;
}

function paragraphsOf(record, { t, vehicle, language }) {
  const kinds = record.kinds.map((kind) => t(`work.${kind}`)).join(', ');
  const details = [kinds !== record.description && kinds, garageNameOf(record)].filter(Boolean);
  const { standing, mark, detail } = attestedWords(record, vehicle, { t, language }) ?? {};
  return [
    [record.description, {}],
    [details.join(' · '), { size: 8, color: INK.grey }],
    [mark, { size: 8, bold: true, ...(standing === 'confirmed' && { color: INK.good }) }],
    [detail, { size: 8 }],
  ]
    .filter(([text]) => text)
    .map(([text, style]) => [text.replace(/\r\n?/g, '\n').replace(/\t/g, ' '), style]);
}

/** A record stays on one page, unless it is longer than a page. */
export function drawRecord(doc, record, options) {
  const { date, odometerKm, description, costTzs } = columnsFor(options.costs);
  const paragraphs = paragraphsOf(record, options);
  const height = paragraphs.reduce(
    (sum, [text, style]) =>
      sum + styled(doc, style).heightOfString(text, { width: description.width }),
    PADDING,
  );
  const needed = height > PAGE.bottom - PAGE.top ? 40 : height;
  if (doc.y + needed > PAGE.bottom) doc.addPage();

  rule(doc, doc.y);
  const y = doc.y + PADDING;
  const known = (value, format) => (value === null ? '–' : format(value));
  write(doc, formatDate(record.date, options.language), { ...date, y });
  write(doc, known(record.odometerKm, formatKm), { ...odometerKm, y });
  if (costTzs) write(doc, known(record.costTzs, formatMoney), { ...costTzs, y });
  doc.y = y;
  for (const [text, style] of paragraphs) write(doc, text, { ...description, ...style });
  doc.y += PADDING;
}
