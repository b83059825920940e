import { buffer } from 'node:stream/consumers';
import { formatKm } from '../../../../domain/distance.js';
import { formatDate } from '../../../../domain/formatDate.js';
import { isConfirmed } from '../../../../domain/history/attestation.js';
import { totalCost } from '../../../../domain/history/costs.js';
import { timelineOf } from '../../../../domain/history/timeline.js';
import { formatMoney } from '../../../../domain/money.js';
import { formatPlate } from '../../../../domain/plate.js';
import {
  backwardSteps,
  distanceTravelled,
  readingsOf,
  replacementsIn,
} from '../../../../domain/records/odometer.js';
import { emptyVehicleRecord, withChanges } from '../../../../domain/records/vehicleRecord.js';
import { vehicleLine } from '../../../../domain/vehicleName.js';
import { textsIn } from '../../../texts.js';
import { drawOdometer } from './pdfChart.js';
import { drawLink } from './pdfLink.js';
import { INK, newDocument, PAGE, write } from './pdfPage.js';
import { drawHeadings, drawRecord, HEADINGS_HEIGHT } from './pdfTable.js';

const note = { size: 8, color: INK.grey };

function drawSummary(doc, { records, readings }, { t, vehicle, language, costs }) {
  const { year, fuel } = vehicle;
  const last = readings.at(-1);
  write(doc, t('history.title'), { y: 44, bold: true, size: 11, color: INK.grey });
  write(doc, vehicleLine(vehicle), { bold: true, size: 20 });
  const reading = last && { km: formatKm(last.odometerKm), date: formatDate(last.date, language) };
  const facts = [
    year,
    fuel && t(`fuel.${fuel}`),
    reading && t('history.odometer.reading', reading),
  ];
  const confirmed = records.filter((record) => isConfirmed(record, vehicle)).length;
  const counts = [
    t('history.records', { count: records.length }),
    `${t('attestations.mark.confirmed')}: ${confirmed}`,
    costs && `${t('history.costs.total')}: ${formatMoney(totalCost(records))}`,
  ];
  for (const line of [facts, counts]) {
    write(doc, line.filter(Boolean).join('  ·  '), { y: doc.y + 4, size: 10 });
  }
  write(doc, t('historyFile.source'), { ...note, y: doc.y + 6 });

  const travelledAt = distanceTravelled(readings);
  const replacements = replacementsIn(readings);
  const warning = { size: 8, bold: true };
  for (const { date, oldOdometerKm, odometerKm } of replacements) {
    const change = {
      date: formatDate(date, language),
      old: formatKm(oldOdometerKm),
      km: formatKm(odometerKm),
    };
    write(doc, t('historyFile.replaced', change), { ...warning, y: doc.y + 4 });
  }
  if (replacements.length > 0) {
    write(doc, `${t('historyFile.travelled')}: ${formatKm(travelledAt(last))}`, {
      ...warning,
      y: doc.y + 4,
    });
  }

  if (!last || last.date === readings[0].date) return;
  const heading = replacements.length > 0 ? t('historyFile.travelled') : t('historyFile.odometer');
  write(doc, heading, { y: doc.y + 16, bold: true, size: 11 });
  drawOdometer(
    doc,
    readings.map((one) => ({ date: one.date, odometerKm: travelledAt(one) })),
    language,
  );
  const [step] = backwardSteps(readings);
  const date = step && formatDate(step[1].date, language);
  if (step) write(doc, t('historyFile.backwards', { date }), { ...warning, y: doc.y + 4 });
}

/** Headings and page numbers go into the margins once the pages are known. */
function finishPages(doc, options) {
  const { t, vehicle, today, language } = options;
  const { count } = doc.bufferedPageRange();
  const made = t('historyFile.made', {
    app: t('common.appName'),
    date: formatDate(today, language),
  });
  for (let page = 1; page <= count; page += 1) {
    doc.switchToPage(page - 1).margins.bottom = 0;
    if (page > 1) drawHeadings(doc, PAGE.top - HEADINGS_HEIGHT, options);
    const foot = { ...note, y: PAGE.bottom + 24 };
    write(doc, `${formatPlate(vehicle.plate)} · ${made}`, foot);
    write(doc, t('historyFile.page', { page, pages: count }), { ...foot, align: 'right' });
  }
}

/** A worker's job. */
export function renderPdf({ vehicle, pages, language, costs, today, link }) {
  const changes = pages.flatMap(({ resource, json }) =>
    JSON.parse(json).map((record) => ({ resource, id: record.id, record })),
  );
  const vehicleRecord = withChanges(emptyVehicleRecord(vehicle), changes);
  const t = textsIn(language);
  const options = { t, vehicle, language, costs, today };
  const records = timelineOf([vehicleRecord]);
  const title = `${t('history.title')}: ${formatPlate(vehicle.plate)}`;
  const doc = newDocument({ title, language });

  drawSummary(doc, { records, readings: readingsOf(vehicleRecord) }, options);
  if (link) drawLink(doc, link, options);
  if (records.length > 0) drawHeadings(doc, doc.y + 22, options);
  for (const record of records) drawRecord(doc, record, options);
  finishPages(doc, options);
  doc.end();
  return buffer(doc);
}
