import { formatKm } from '../../../domain/distance.js';
import { formatDate } from '../../../domain/formatDate.js';
import { distanceTravelled, isReplacement } from '../../../domain/records/odometer.js';
import { dateInTanzania } from '../../../domain/time.js';
import { vehicleName } from '../../../domain/vehicleName.js';
import { html } from '../../pages/html.js';
import { textsIn } from '../../texts.js';
import { chartOf } from './chart.js';
import { itemCard } from './itemCard.js';

// With the style, the summary and the chart, a page stays under 50 KB.
const BYTES_OF_ITEMS = 38_000;

function summaryCard({ vehicle, readings, items }, { t, day }, linkTo) {
  const last = readings.at(-1);
  const attested = readings.filter((one) => one.attestation && !one.isOtherVehicle);
  const travelledAt = distanceTravelled(readings);
  // Without this, the green count beside a wound-back reading would seem to vouch for it.
  const higher = attested.findLast((one) => travelledAt(one) > travelledAt(last));
  const marked = items.filter(({ isMarked }) => isMarked).length;
  const chart = chartOf(readings, t('buyersPage.chart'));
  const travelled = readings.some(isReplacement) && formatKm(travelledAt(last));
  return html`<section class="card">
    <h2>${t('buyersPage.keptSince', { date: day(vehicle.createdAt) })}</h2>
    ${chart}
    ${chart && html`<p class="row note"><span>${day(readings[0].date)}</span><span>${day(last.date)}</span></p>`}
    <p class="row">
      <b>${last ? formatKm(last.odometerKm) : t('buyersPage.noReadings')}</b>
      ${attested.length > 0 && html`<span class="pill good">${t('buyersPage.byGarages', { count: attested.length })}</span>`}
    </p>
    ${last && html`<p class="note">${t('buyersPage.latest', { date: day(last.date) })}</p>`}
    ${higher && html`<p class="pill warning">${t('buyersPage.garageReadMore', { km: formatKm(higher.odometerKm), date: day(higher.date) })}</p>`}
    ${travelled && html`<p>${t('buyersPage.travelled', { km: travelled })}</p>`}
    ${!vehicle.createdBy && html`<p class="note">${t('buyersPage.olderRecord')}</p>`}
    ${marked > 0 && html`<a class="button" href="${linkTo({ only: 'marked' })}">${t('buyersPage.marked', { count: marked })}</a>`}
  </section>`;
}

/** As many cards as fit a page, and always one. */
function cardsFrom(items, from, words) {
  const cards = [];
  let bytes = 0;
  for (const item of items.slice(from)) {
    const card = itemCard(item, words);
    bytes += Buffer.byteLength(card.text);
    if (bytes > BYTES_OF_ITEMS && cards.length > 0) break;
    cards.push(card);
  }
  return cards;
}

/** What `sendPage` takes. The summary, with the count of all marked items, leads every page. */
export function buyersPage(view, { costs, expiresAt, path }, { language, from = 0, only }) {
  const t = textsIn(language);
  const day = (when) => formatDate(when.includes('T') ? dateInTanzania(when) : when, language);
  const words = { t, day, path, costs: Boolean(costs) };
  const linkTo = (query) => `?${new URLSearchParams({ language, ...query })}`;

  const { vehicle } = view;
  const items = only ? view.items.filter(({ isMarked }) => isMarked) : view.items;
  const cards = cardsFrom(items, from, words);
  const next = from + cards.length;
  const older = linkTo({ from: next, ...(only && { only }) });
  const body = html`${summaryCard(view, words, linkTo)} ${cards}
    ${view.items.length === 0 && html`<p class="card">${t('buyersPage.noServices')}</p>`}
    ${next < items.length && html`<a class="button accent" rel="next" href="${older}">${t('buyersPage.older', { count: items.length - next })}</a>`}
    ${(only || from > 0) && html`<a class="button" href="${linkTo()}">${t('buyersPage.whole')}</a>`}
    <p class="note">${t('buyersPage.limits')}</p>
    <p class="note">${t('buyersPage.until', { date: day(expiresAt) })}</p>`;
  const { chassisNumber, plate, year } = vehicle;
  return {
    ...{ language, plate, body },
    title: [vehicleName(vehicle), year].filter(Boolean).join(' '),
    subtitle: chassisNumber
      ? t('buyersPage.chassis', { number: chassisNumber })
      : t('buyersPage.noChassis'),
  };
}
