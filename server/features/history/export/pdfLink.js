import { encode } from 'uqr';
import { formatDate } from '../../../../domain/formatDate.js';
import { dateInTanzania } from '../../../../domain/time.js';
import { INK, PAGE, write } from './pdfPage.js';

const SIDE = 76;

/** The link to the buyer's page, as a QR code and in words. */
export function drawLink(doc, { url, expiresAt }, { t, language }) {
  const top = doc.y + 12;
  const { data, size } = encode(url, { ecc: 'M', border: 0 });
  const cell = SIDE / size;
  for (const [y, row] of data.entries()) {
    for (const [x, isDark] of row.entries()) {
      if (isDark) doc.rect(PAGE.left + x * cell, top + y * cell, cell, cell);
    }
  }
  doc.fill(INK.text);
  const beside = { x: PAGE.left + SIDE + 16, width: PAGE.width - SIDE - 16 };
  const date = formatDate(dateInTanzania(expiresAt), language);
  write(doc, t('buyersPage.inPdf', { date }), { ...beside, y: top + 20, bold: true });
  write(doc, url, { ...beside, y: doc.y + 4, size: 8 });
  doc.link(PAGE.left, top, PAGE.width, SIDE, url);
  doc.y = top + SIDE;
}
