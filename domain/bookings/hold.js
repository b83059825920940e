import { later, millisOf } from '../time.js';

/** When a booking has its bay: in its slot, or for as long from when work began, if that was earlier. */
export function holdOf({ status, steps, slotStart, slotEnd, vehicleId }) {
  const accepted = steps.findLastIndex((step) => step.status === 'accepted');
  const began = status !== 'accepted' && steps[accepted + 1];
  if (began?.status !== 'in_progress' || began.at >= slotStart) {
    return { start: slotStart, end: slotEnd, vehicleId };
  }
  const end = later(began.at, millisOf(slotEnd) - millisOf(slotStart));
  return { start: began.at, end, vehicleId };
}
