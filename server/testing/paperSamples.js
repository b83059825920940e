import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { drawPaper } from '../demo/drawPaper.js';

/** The opening box of an iPhone's photo. */
export const SAMPLE_HEIC = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')], 2000);

/** One page for each of `fonts`, which are standard ones and so not embedded. */
export function samplePdf({ fonts = ['Helvetica'], ...options } = {}) {
  const pdf = new PDFDocument({ size: 'A4', ...options });
  fonts.forEach((font, index) => {
    if (index > 0) pdf.addPage();
    pdf.font(font).fontSize(28).text('Sample cover note');
    pdf.fontSize(7).text('Sample small print of a policy, in seven points. '.repeat(60));
  });
  pdf.end();
  return buffer(pdf);
}

/** As a phone held sideways saves a paper: grainy, turned by EXIF, and with its location. */
export async function sidewaysPhoto({ width = 3000, height = 4000 } = {}) {
  const paper = await drawPaper({
    title: 'Insurance',
    rows: [['Plate', 'T 123 ABC']],
    width,
    height,
  });
  const noise = { type: 'gaussian', mean: 128, sigma: 24 };
  const input = { create: { width: height, height: width, channels: 3, noise } };
  return sharp(paper)
    .rotate(-90)
    .linear(0.7, 20)
    .composite([{ input, blend: 'overlay' }])
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 48/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** As an office scanner saves A4 papers: each page one colour JPEG of its own. */
export async function scannedPdf({ pages = 8, dotsPerInch = 600, progressive = false } = {}) {
  const [width, height] = [8.27, 11.69].map((inches) => Math.round(inches * dotsPerInch));
  const paper = await drawPaper({ title: 'Insurance', rows: [['Plate', 'T 123 ABC']] });
  const scan = await sharp(paper)
    .resize(width, height, { fit: 'fill' })
    .jpeg({ progressive })
    .toBuffer();
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (let page = 0; page < pages; page += 1) {
    pdf.addPage({ size: 'A4' }).image(scan, 0, 0, { width: pdf.page.width });
  }
  pdf.end();
  return buffer(pdf);
}
