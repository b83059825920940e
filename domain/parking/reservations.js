import { statusTable } from '../statusTable.js';
import { HOUR, later, MINUTE } from '../time.js';

export const MAX_OPEN_RESERVATIONS = 10;
export const NO_SHOW_AFTER = 30 * MINUTE;
/** For how long ahead a vehicle that is past its end is expected to stay. */
export const OVERSTAY_HOLDS = 12 * HOUR;
// Short of a day, so that tomorrow's code cannot be used today by mistake.
const MAX_EARLY = 12 * HOUR;

export const reservationStatuses = statusTable({
  reserved: { checked_in: ['provider'], cancelled: ['owner', 'provider'], no_show: ['system'] },
  checked_in: { completed: ['provider'] },
});

export const OPEN_STATUSES = reservationStatuses.openStatuses;

/** Half open, like a reservation's window: at `until` it is a no-show. */
export const arrivalWindow = ({ start }) => ({
  from: later(start, -MAX_EARLY),
  until: later(start, NO_SHOW_AFTER),
});

/** Time cancels a reservation only when its yard had no space for it. */
export const hadNoSpace = ({ status, steps }) =>
  status === 'cancelled' && steps.at(-1).by === 'system';

export const isOverstaying = ({ status, end }, now) => status === 'checked_in' && end <= now;
