// Reminders are derived from a VehicleRecord, so they appear offline at once and device and server agree.
// One that follows a document has the document's id, and the service reminder has the vehicle's.
import { addDays, addMonths } from '../dates.js';
import { dateInTanzania, instantInTanzania, toInstant } from '../time.js';
import { nextService } from './nextService.js';

export const DEFAULT_LEAD_DAYS = 14;
const NOTICE_TIME = '08:00';
const KINDS_OF_THEIR_OWN = ['insurance', 'inspection', 'registration'];

export const seriesOf = (document) => document.seriesId ?? document.id;
export const isOpen = ({ status }) => status === 'scheduled' || status === 'sent';

/** A reminder's two notices: its lead days before the deadline, then on the day. */
export const noticesOf = ({ dueDate, leadDays }) => [
  { stage: 'lead', at: instantInTanzania(addDays(dueDate, -leadDays), NOTICE_TIME) },
  { stage: 'due', at: instantInTanzania(dueDate, NOTICE_TIME) },
];

function documentDeadlines(documents) {
  const lastExpiry = new Map();
  for (const document of documents) {
    const expiry = document.expiryDate ?? '9999';
    if (expiry > (lastExpiry.get(seriesOf(document)) ?? '')) {
      lastExpiry.set(seriesOf(document), expiry);
    }
  }
  return documents
    .filter(({ expiryDate }) => expiryDate)
    .map((document) => ({
      id: document.id,
      source: 'document',
      kind: KINDS_OF_THEIR_OWN.includes(document.type) ? document.type : 'custom',
      title: document.title,
      documentId: document.id,
      documentType: document.type,
      preset: document.preset,
      dueDate: document.expiryDate,
      cycle: document.expiryDate,
      renewed: lastExpiry.get(seriesOf(document)) > document.expiryDate,
    }));
}

/** Each occurrence counts from the first, so one set for the 31st returns to the 31st. */
function currentOccurrence({ dueDate, repeatMonths, closedFor }, leadDays, today) {
  const leadWindowEnd = addDays(today, leadDays);
  let occurrence = dueDate;
  for (let count = 1; ; count += 1) {
    const next = addMonths(dueDate, count * repeatMonths);
    const isClosed = closedFor !== null && occurrence <= closedFor && occurrence < '2101';
    // One left unanswered must not silence the next.
    const isOvertaken = occurrence < today && next <= leadWindowEnd;
    if (!isClosed && !isOvertaken) return occurrence;
    occurrence = next;
  }
}

function customDeadline(stored, leadDays, today) {
  const { id, kind, title, repeatMonths } = stored;
  const repeats = repeatMonths !== null && stored.status !== 'dismissed';
  const dueDate = repeats
    ? currentOccurrence(stored, stored.leadDays ?? leadDays, today)
    : stored.dueDate;
  return { id, source: 'custom', kind, title, dueDate, cycle: dueDate, repeatMonths };
}

function closedStatus(deadline, stored) {
  if (deadline.renewed) return 'done';
  if (!stored || stored.status === 'scheduled') return null;
  if (stored.derived) return stored.closedFor === deadline.cycle ? stored.status : null;
  return stored.repeatMonths !== null && stored.status === 'done' ? null : stored.status;
}

/**
 * Every reminder of a VehicleRecord, soonest first. `leadDays` is the viewer's setting.
 * To close one, update it with `{ status, closedFor: reminder.cycle }`.
 */
export function remindersOf(vehicleRecord, { leadDays = DEFAULT_LEAD_DAYS, now }) {
  const { vehicle, documents, reminders } = vehicleRecord;
  if (vehicle.deletedAt) return [];
  const instant = toInstant(now);
  const storedById = new Map(reminders.map((stored) => [stored.id, stored]));
  const service = nextService(vehicleRecord);
  const deadlines = [
    ...documentDeadlines(documents),
    ...(service ? [{ id: vehicle.id, source: 'service', kind: 'service', ...service }] : []),
    ...reminders
      .filter(({ derived }) => !derived)
      .map((stored) => customDeadline(stored, leadDays, dateInTanzania(now))),
  ];

  return deadlines
    .map((deadline) => {
      const stored = storedById.get(deadline.id);
      const reminder = {
        vehicleId: vehicle.id,
        title: null,
        documentId: null,
        ...deadline,
        leadDays: stored?.leadDays ?? leadDays,
        followsSetting: !stored?.leadDays,
      };
      const closed = closedStatus(deadline, stored);
      if (closed) return { ...reminder, status: closed, notifyOn: null };
      const next = noticesOf(reminder).find(({ at }) => at > instant);
      return {
        ...reminder,
        status: next?.stage === 'lead' ? 'scheduled' : 'sent',
        notifyOn: next ? dateInTanzania(next.at) : null,
      };
    })
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));
}
