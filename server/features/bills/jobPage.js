// What the holder of a job's link sees. It names no customer.
import { isWithdrawn } from '../../../domain/bills/bill.js';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { approvedQuote } from '../../../domain/bookings/quotes.js';
import { formatPhone } from '../../../domain/contact.js';
import { formatInstant } from '../../../domain/formatDate.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { formatMoney } from '../../../domain/money.js';
import { html } from '../../pages/html.js';
import { rowsOfItems } from './words.js';

const TONES = { completed: 'good', awaiting_parts: 'warning', cancelled: 'bad', declined: 'bad' };

const cells = ([label, value]) =>
  html`<td>${label}</td>
    <td>${value}</td>`;
const rows = (list) =>
  list.map(
    (row) =>
      html`<tr>
        ${cells(row)}
      </tr>`,
  );
const totalRow = (row) =>
  row &&
  html`<tr class="total">
    ${cells(row)}
  </tr>`;
const words = (text) => text && html`<p class="words">${text}</p>`;

function statusCard({ job, provider, t, language }) {
  const { status, origin, slotStart, serviceName } = job;
  const isBooked = status === 'accepted' && origin !== 'walk_in';
  const label =
    status === 'accepted' && !isBooked ? 'jobPage.waiting' : `bookings.status.${status}`;
  const { phone } = provider;
  return html`<section class="card screen-only">
    <p><span class="pill ${TONES[status]}">${t(label)}</span></p>
    ${status !== 'completed' && words(serviceLabel(serviceName, t))}
    ${isBooked && words(t('bookings.next.accepted', { when: formatInstant(slotStart, language) }))}
    ${phone && html`<a class="button" href="tel:${phone}">${t('jobPage.call', { phone: formatPhone(phone) })}</a>`}
  </section>`;
}

function quoteAnswer({ job, path, t, language }, quote) {
  if (quote.status !== 'pending') {
    const isApproved = quote.status === 'approved';
    const name = isApproved && quote.inPerson ? 'inPerson' : quote.status;
    return html`<p class="pill ${isApproved ? 'good' : 'bad'}">${t(`jobPage.quote.${name}`)}</p>`;
  }
  if (!isJobCard(job)) return words(t('jobPage.quote.inApp'));
  return html`<form
    class="row"
    method="post"
    action="${path}/quotes/${quote.id}?language=${language}"
  >
    <button class="button" name="status" value="declined">${t('jobPage.quote.decline')}</button>
    <button class="button accent" name="status" value="approved">
      ${t('jobPage.quote.approve')}
    </button>
  </form>`;
}

/** The newest quote, and the one that binds the bill. */
function quoteCards(page) {
  const { job, t } = page;
  const quotes = JSON.parse(job.quotes);
  const shown = job.endedAt ? [] : [...new Set([quotes.at(-1), approvedQuote(quotes)])];
  return shown.filter(Boolean).map(
    (quote, index) =>
      html`<section class="card">
        <h2>${t(index === 0 ? 'jobPage.quote.title' : 'jobPage.quote.earlier')}</h2>
        <table>
          ${rows(rowsOfItems(quote.items))}${totalRow([t('payments.total'), formatMoney(quote.totalTzs)])}
        </table>
        ${words(quote.note)} ${quoteAnswer(page, quote)}
      </section>`,
  );
}

function billCard({ bill, shown, billWords: said, path, t, language }) {
  const query = (version) => `?language=${language}&version=${version}`;
  const link = (text, index) =>
    index + 1 === shown.version || isWithdrawn(bill.versions[index])
      ? html`<p class="note">${text}</p>`
      : html`<p class="note"><a href="${path + query(index + 1)}">${text}</a></p>`;
  if (isWithdrawn(shown))
    return html`<section class="card">${words(said.warning)}${said.versions.map(link)}</section>`;
  const isPaid = said.balance && bill.balanceTzs === 0;
  return html`<section class="card">
    <div class="row">
      <h2>${said.title}</h2>
      ${isPaid && html`<span class="pill good">${t('bills.paid')}</span>`}
    </div>
    ${said.warning && html`<p class="pill warning">${said.warning}</p>`}
    <table>
      ${rows(said.facts)}
    </table>
    ${words(said.work)}
    <table>
      ${rows(said.lines)}${totalRow(said.total)}${rows(said.paid)}${totalRow(said.balance)}
    </table>
    ${said.versions.map(link)} ${words(said.reason)}
    <p class="note">${said.disclaimer}</p>
    <div class="row">
      <a class="button" href="${path}/bill.pdf${query(shown.version)}">${t('jobPage.pdf')}</a>
      <a class="button" href="${path}/bill.txt${query(shown.version)}">${t('jobPage.text')}</a>
    </div>
  </section>`;
}

/** `extras` are the cards that other features add. */
export const jobPageBody = (page, { isStale, extras }) => html`
  ${isStale && html`<p class="card warning" role="alert">${page.t('jobPage.quote.stale')}</p>`}
  ${statusCard(page)} ${quoteCards(page)} ${page.bill && billCard(page)} ${extras}
`;
