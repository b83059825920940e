/** For hooks/jobs and components/jobs. */
export const BOOKING = { path: '/bookings', event: 'booking.updated', texts: 'bookings' };
