// What hooks/jobs and components/jobs know of each kind of job: its routes, its socket event, and
// where the locales hold its `status.<status>` and `move.<status>` texts. `seen` gives the values that
// go with each move, so that the server refuses an answer to a job that has changed meanwhile.
export const BOOKING = {
  path: '/bookings',
  event: 'booking.updated',
  texts: 'bookings',
  seen: ({ slotStart }) => ({ slotStart }),
};
export const EMERGENCY = { path: '/emergencies', event: 'emergency.updated', texts: 'emergencies' };
export const HIRE = { path: '/hires', event: 'hire.updated', texts: 'hires' };
export const ORDER = {
  path: '/orders',
  event: 'order.updated',
  texts: 'orders',
  mayEndUnpaid: true,
};
export const RESERVATION = {
  path: '/reservations',
  event: 'reservation.updated',
  texts: 'parking',
};
