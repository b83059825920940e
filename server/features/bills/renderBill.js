import { buffer } from 'node:stream/consumers';
import { INK, newDocument, PAGE, rule, styled, write } from '../history/export/pdfPage.js';

const VALUE_WIDTH = 140;
const GAP = 6;

const plain = (text) => text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');

function drawRow(doc, [label, value], bold) {
  const style = { size: 11, bold };
  const width = PAGE.width - VALUE_WIDTH;
  const height = styled(doc, style).heightOfString(plain(label), { width });
  if (doc.y + height + 2 * GAP > PAGE.bottom) doc.addPage();
  if (bold) rule(doc, (doc.y += GAP));
  const y = doc.y + GAP;
  write(doc, value, { ...style, y, align: 'right' });
  write(doc, plain(label), { ...style, y, width });
}

/** A worker's job. `words` come from words.js. */
export function renderBill({ words, language }) {
  const doc = newDocument({ title: words.title, language });
  const say = (text, gap, style) => text && write(doc, plain(text), { ...style, y: doc.y + gap });
  say(words.garageName, 0, { bold: true, size: 20 });
  say(words.contact, GAP, { size: 11 });
  say(words.title, GAP, { bold: true, size: 14 });
  say(words.warning, GAP, { bold: true, size: 11 });
  for (const row of words.facts) drawRow(doc, row);
  say(words.work, 2 * GAP, { size: 11 });
  rule(doc, (doc.y += 2 * GAP));
  for (const row of words.lines) drawRow(doc, row);
  drawRow(doc, words.total, true);
  for (const row of words.paid) drawRow(doc, row);
  if (words.balance) drawRow(doc, words.balance, true);
  doc.y += 2 * GAP;
  for (const note of [...words.versions, words.reason]) say(note, GAP, { color: INK.grey });
  say(words.disclaimer, GAP, { bold: true });
  doc.end();
  return buffer(doc);
}
