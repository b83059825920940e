import { dateInTanzania, DAY, instantInTanzania, later, millisOf } from '../time.js';
import { isQueued } from './jobCards.js';
import { isStarted } from './statuses.js';

export const endOfDay = (date) => later(instantInTanzania(date, '00:00'), DAY);

/** Jobs on one vehicle share a bay. */
export const vehicleOf = ({ vehicleId, plate }) => vehicleId ?? plate;

/** When work first began, if it has; a wait for parts does not change it. */
export function startedAt({ steps }) {
  const accepted = steps.findLastIndex((step) => step.status === 'accepted');
  const next = steps[accepted + 1];
  return next?.status === 'in_progress' ? next.at : undefined;
}

/** The time that a job is shown under: its slot, or when work began if that was earlier. */
export const timeOf = (job) => [job.slotStart, startedAt(job) ?? job.slotStart].sort()[0];

/**
 * When an open job has a bay, or null if it has none. Before work begins that is its slot. From then
 * it is as long as the slot, and a job that has overrun is taken to need as long again. One that waits
 * for parts keeps the rest of the day, and any keeps its bay through its `bayUntil` date.
 */
export function holdOf(job, now) {
  const { status, slotStart, slotEnd, bayUntil } = job;
  const vehicle = vehicleOf(job);
  if (!isStarted(job)) return isQueued(job) ? null : { start: slotStart, end: slotEnd, vehicle };
  if (job.outOfBay) return null;

  const length = millisOf(slotEnd) - millisOf(slotStart);
  const start = startedAt(job) ?? slotStart;
  const dates = [bayUntil, status === 'awaiting_parts' && dateInTanzania(now)].filter(Boolean);
  const expected = [later(start, length), ...dates.map(endOfDay)].sort().at(-1);
  return { start, end: expected > now ? expected : later(now, length), vehicle };
}
