import { daysBetween } from '../../../domain/dates.js';
import { distanceTravelled } from '../../../domain/records/odometer.js';
import { inChunks } from '../../database/portable.js';
import { html } from '../../pages/html.js';

const BOX = { width: 320, height: 110, margin: 7 };
const MOST_STRETCHES = 24;

/** Each stretch keeps its lowest and highest points and one of a garage's, so that no fall is smoothed away. */
function thinned(points) {
  const stretches = inChunks(points, Math.ceil(points.length / MOST_STRETCHES));
  return [...stretches].flatMap((stretch) => {
    const byKm = stretch.toSorted((a, b) => a.km - b.km);
    const kept = [byKm[0], byKm.at(-1), stretch.find(({ isAttested }) => isAttested)];
    return stretch.filter((point) => kept.includes(point));
  });
}

/** The distance travelled over time, or nothing for the readings of one day. */
export function chartOf(readings, label) {
  const days = readings.length > 0 && daysBetween(readings[0].date, readings.at(-1).date);
  if (!days) return null;
  const travelledAt = distanceTravelled(readings);
  const points = thinned(
    readings.map((reading) => ({
      date: reading.date,
      km: travelledAt(reading),
      isAttested: Boolean(reading.attestation) && !reading.isOtherVehicle,
    })),
  );
  const [least, most] = [Math.min, Math.max].map((pick) => pick(...points.map(({ km }) => km)));
  const along = (share, length) => Math.round(BOX.margin + share * (length - 2 * BOX.margin));
  const placed = points.map(({ date, km, isAttested }) => ({
    x: along(daysBetween(readings[0].date, date) / days, BOX.width),
    y: along((most - km) / (most - least || 1), BOX.height),
    isAttested,
  }));
  const dot = ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="4" />`;
  return html`<svg viewBox="0 0 ${BOX.width} ${BOX.height}" role="img" aria-label="${label}">
    <g stroke="#1C1C1E">
      <polyline fill="none" points="${placed.map(({ x, y }) => `${x},${y} `)}" />
      <g fill="#FFF">${placed.filter((one) => !one.isAttested).map(dot)}</g>
      <g fill="#047857">${placed.filter((one) => one.isAttested).map(dot)}</g>
    </g>
  </svg>`;
}
