import { daysBetween } from '../../../../domain/dates.js';
import { formatKm } from '../../../../domain/distance.js';
import { formatDate } from '../../../../domain/formatDate.js';
import { INK, PAGE, rule, write } from './pdfPage.js';

const HEIGHT = 100;
const LABEL_WIDTH = 70;
const MOST_DOTS = 80;

/** The odometer against time. A reading that runs backwards shows as a dip. */
export function drawOdometer(doc, readings, language) {
  const [first, last] = [readings[0], readings.at(-1)];
  const kms = readings.map(({ odometerKm }) => odometerKm).sort((a, b) => a - b);
  const [least, most] = [kms[0], kms.at(-1)];
  const top = doc.y + 16;
  const [left, width] = [PAGE.left + LABEL_WIDTH, PAGE.width - LABEL_WIDTH];
  const days = daysBetween(first.date, last.date);
  const points = readings.map(({ date, odometerKm }) => [
    left + (width * daysBetween(first.date, date)) / days,
    top + HEIGHT - (HEIGHT * (odometerKm - least)) / (most - least || 1),
  ]);

  const label = { size: 8, color: INK.grey };
  for (const [km, y] of [
    [most, top],
    [least, top + HEIGHT],
  ]) {
    rule(doc, y);
    write(doc, formatKm(km), { ...label, y: y - 11 });
  }
  doc.moveTo(...points[0]);
  for (const point of points) doc.lineTo(...point);
  doc.lineWidth(1.5).lineJoin('round').stroke(INK.accent);
  if (points.length <= MOST_DOTS)
    for (const point of points) doc.circle(...point, 2).fill(INK.text);
  const under = { ...label, x: left, y: top + HEIGHT + 5, width };
  write(doc, formatDate(first.date, language), under);
  write(doc, formatDate(last.date, language), { ...under, align: 'right' });
}
