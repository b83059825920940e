import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export const INK = {
  text: '#1C1C1E',
  grey: '#62626B',
  line: '#D9D9DE',
  accent: '#FA6205',
  good: '#047857',
};
export const PAGE = { left: 48, width: 499, top: 72, bottom: 780 };

const fontFile = (weight) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`,
  );

export function newDocument({ title, language }) {
  return new PDFDocument({
    size: 'A4',
    margins: { left: PAGE.left, right: PAGE.left, top: PAGE.top, bottom: 50 },
    bufferPages: true,
    font: null,
    lang: language,
    info: { Title: title },
  })
    .registerFont('regular', fontFile('400Regular'))
    .registerFont('bold', fontFile('700Bold'));
}

export const styled = (doc, { bold, size = 9, color = INK.text } = {}) =>
  doc.font(bold ? 'bold' : 'regular', size).fillColor(color);

/** Text that starts at `x`, `y` and wraps within `width`. */
export function write(
  doc,
  text,
  { x = PAGE.left, y = doc.y, width = PAGE.width, align, ...style },
) {
  styled(doc, style).text(text, x, y, { width, align });
}

export function rule(doc, y) {
  doc.moveTo(PAGE.left, y).lineTo(PAGE.left + PAGE.width, y);
  doc.lineWidth(0.5).stroke(INK.line);
}
