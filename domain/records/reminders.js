// Reminders are derived from a VehicleRecord, so they appear offline at once and device and server agree.
// One that follows a document or a driver has that entry's id, and the service reminder has the vehicle's.
import { addDays } from '../dates.js';
import { licenceDeadlines } from '../drivers/licenceDeadlines.js';
import { NOTICE_HOUR } from '../noticeHours.js';
import { dateInTanzania, HOUR, millisOf } from '../time.js';
import { compare } from './cover.js';
import { nextService } from './nextService.js';
import { noticeDaysOf } from './noticeDays.js';
import { paperDeadlines } from './paperDeadlines.js';
import { customDeadline } from './repeats.js';
import { isInUse } from './resources/vehicles.js';

export const DEFAULT_LEAD_DAYS = 14;

export const isOpen = ({ status }) => status === 'scheduled' || status === 'sent';

/** What to call a reminder: the owner's own `name`, or the key of a text. */
export function nameOf({ source, title, preset, documentType }) {
  if (title) return { name: title };
  if (source !== 'document') return { nameKey: `reminders.untitled.${source}` };
  return { nameKey: preset ? `preset.${preset}` : `documentType.${documentType}` };
}

function closedStatus(deadline, stored) {
  if (deadline.renewed) return 'done';
  if (!stored || stored.status === 'scheduled') return null;
  if (stored.derived) return stored.closedFor === deadline.cycle ? stored.status : null;
  return stored.repeatMonths !== null && stored.status === 'done' ? null : stored.status;
}

/** The fields that give a reminder this status; `scheduled` opens it again. */
export function statusFields({ cycle, repeatMonths }, status) {
  if (status !== 'scheduled') return { status, closedFor: cycle };
  // The earlier times of a repeating one stay closed.
  return { status, closedFor: repeatMonths ? addDays(cycle, -1) : null };
}

export const bySoonest = (a, b) => compare(a.dueDate, b.dueDate) || (a.id < b.id ? -1 : 1);

/** Every reminder of a VehicleRecord, soonest first. `leadDays` is the viewer's setting. */
export function remindersOf(vehicleRecord, { leadDays = DEFAULT_LEAD_DAYS, now }) {
  const { vehicle, documents, reminders } = vehicleRecord;
  if (!isInUse(vehicle)) return [];
  const lastNoticeDay = dateInTanzania(millisOf(now) - NOTICE_HOUR * HOUR);
  const storedById = new Map(reminders.map((stored) => [stored.id, stored]));
  const service = nextService(vehicleRecord);
  const deadlines = [
    ...paperDeadlines(documents, storedById, dateInTanzania(now)),
    ...licenceDeadlines(vehicleRecord, dateInTanzania(now)),
    ...(service ? [{ id: vehicle.id, source: 'service', kind: 'service', ...service }] : []),
    ...reminders
      .filter(({ derived }) => !derived)
      .map((stored) => customDeadline(stored, dateInTanzania(now))),
  ];

  return deadlines
    .map(({ ownLeadDays, ...deadline }) => {
      const stored = storedById.get(deadline.id);
      const chosenLeadDays = ownLeadDays ?? stored?.leadDays;
      const reminder = {
        vehicleId: vehicle.id,
        title: null,
        documentId: null,
        ...deadline,
        leadDays: chosenLeadDays ?? leadDays,
        followsSetting: !chosenLeadDays,
      };
      const closed = closedStatus(deadline, stored);
      if (closed) return { ...reminder, status: closed, notifyOn: null };
      const notices = noticeDaysOf(reminder);
      const next = notices.find(({ day }) => day > lastNoticeDay);
      return {
        ...reminder,
        status: next === notices[0] ? 'scheduled' : 'sent',
        notifyOn: next?.day ?? null,
      };
    })
    .sort(bySoonest);
}
