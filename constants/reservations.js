export const RESERVATIONS = {
  path: '/reservations',
  event: 'reservation.updated',
  texts: 'parking',
};
