// One of buyersView's items, in words.
import { formatKm } from '../../../domain/distance.js';
import { isSettled } from '../../../domain/history/trail.js';
import { formatMoney } from '../../../domain/money.js';
import { formatPlate } from '../../../domain/plate.js';
import { isReplacement } from '../../../domain/records/odometer.js';
import { dateInTanzania } from '../../../domain/time.js';
import { html } from '../../pages/html.js';

// So that one item always fits a page.
const MOST_CHANGES = 8;
const MOST_RECEIPTS = 20;

const joined = (parts) => parts.filter(Boolean).join(' · ');
const km = (value) => (typeof value === 'number' ? formatKm(value) : null);
const readingOn = ({ date, odometerKm }, { day }) => joined([km(odometerKm), day(date)]);

function titleOf(item, { t }) {
  if (item.identity) return t(`buyersPage.identity.${item.identity.field}`);
  const what = isReplacement(item)
    ? t('buyersPage.replaced')
    : (item.description ?? t('buyersPage.reading'));
  return joined([what, km(item.odometerKm)]);
}

function pillsOf({ attestation, isOtherVehicle, identity, isRemoved, changes }, { t }) {
  if (isRemoved) return [['warning', t('buyersPage.mark.removed')]];
  if (identity) return [['warning', t('buyersPage.mark.changed')]];
  const voucher = attestation
    ? [
        isOtherVehicle ? 'warning' : 'good',
        t('buyersPage.mark.garage', {
          garage: attestation.garageName ?? t('buyersPage.someGarage'),
        }),
      ]
    : ['', t('buyersPage.mark.owner')];
  return changes.length > 0 ? [voucher, ['warning', t('buyersPage.mark.changed')]] : [voucher];
}

function stampsOf(item, { t, day }) {
  const { date, record, attestation } = item;
  const createdAt = item.attestedAt ?? item.createdAt;
  const isSameDay = createdAt && dateInTanzania(createdAt) === date;
  const owners = !attestation && record;
  return [
    day(date),
    createdAt &&
      (isSameDay
        ? t('buyersPage.enteredThatDay')
        : t('buyersPage.entered', { date: day(createdAt) })),
    owners?.updatedAt &&
      isSettled(createdAt, owners.updatedAt) &&
      t('buyersPage.edited', { date: day(owners.updatedAt) }),
    owners && !owners.createdBy && t('buyersPage.changesUnknown'),
  ];
}

/** Of very many, the first and the highest readings say most. */
function changeLines(changes, words) {
  const byKm = changes.slice(1).sort((a, b) => b.was.odometerKm - a.was.odometerKm);
  const kept = [changes[0], ...byKm.slice(0, MOST_CHANGES - 1)];
  const lines = changes
    .filter((change) => kept.includes(change))
    .map(({ kind, was, at }) => {
      const old =
        isReplacement(was) && words.t('buyersPage.oldOdometer', { km: km(was.oldOdometerKm) });
      const values = { was: joined([readingOn(was, words), old]), date: words.day(at) };
      return words.t(`buyersPage.change.${kind}`, values);
    });
  const count = changes.length - MOST_CHANGES;
  return count > 0 ? [...lines, words.t('buyersPage.moreChanges', { count })] : lines;
}

function attestationLines({ attestation, record, differs, isOtherVehicle }, words) {
  const { t, day } = words;
  const { plate, make, chassisNumber, earlier, action, at } = attestation;
  const [highest] = earlier.toSorted((a, b) => b.odometerKm - a.odometerKm);
  const vehicle = joined([plate && formatPlate(plate), make, chassisNumber]);
  return [
    action === 'amended' &&
      t('buyersPage.corrected', { date: day(at), was: readingOn(highest, words) }),
    isOtherVehicle && t('buyersPage.otherVehicle', { vehicle }),
    differs && t('buyersPage.differs', { reading: readingOn(record, words) }),
    !record && t('buyersPage.noCopy'),
  ];
}

function remarksOf(item, words) {
  const { t, day } = words;
  const { identity, attestation, changes, lowerThan } = item;
  if (identity) {
    const was = identity.field === 'plate' ? formatPlate(identity.was) : identity.was;
    return [t('buyersPage.wasUntil', { was, date: day(identity.at) })];
  }
  return [
    !item.isRemoved &&
      isReplacement(item) &&
      t('buyersPage.oldOdometer', { km: km(item.oldOdometerKm) }),
    ...(attestation ? attestationLines(item, words) : []),
    ...changeLines(changes, words),
    lowerThan && t('buyersPage.lowerThan', { reading: readingOn(lowerThan, words) }),
  ].filter(Boolean);
}

function costLine({ record, receipts = [] }, { t, path }) {
  const cost = typeof record?.costTzs === 'number' && formatMoney(record.costTzs);
  const links = receipts
    .slice(0, MOST_RECEIPTS)
    .map(
      ({ id }, at) =>
        html`<a class="button" href="${path}/receipts/${id}"
          >${t('buyersPage.receipt', { number: at + 1 })}</a
        >`,
    );
  return (cost || links.length > 0) && html`<p class="row">${cost}${links}</p>`;
}

/** `words` is `{ t, day, path, costs }`. */
export const itemCard = (item, words) =>
  html`<article class="card">
    <h3 class="words">${titleOf(item, words)}</h3>
    ${!item.identity && html`<p class="note">${joined(stampsOf(item, words))}</p>`}
    <p>
      ${pillsOf(item, words).map(([tone, label]) => html`<span class="pill ${tone}">${label}</span> `)}
    </p>
    ${remarksOf(item, words).map((remark) => html`<p>${remark}</p>`)}
    ${words.costs && costLine(item, words)}
  </article>`;
