export const parkingRoutes = [
  {
    name: 'ParkingSearch',
    path: 'parking',
    chunk: 'owner',
    service: { label: 'parking.find', hint: 'parking.findHint', icon: 'car-outline' },
  },
  { name: 'ReserveParking', path: 'parking/:yardId', chunk: 'owner' },
  {
    name: 'MyReservations',
    path: 'reservations',
    chunk: 'owner',
    activity: { label: 'parking.mine', icon: 'car-outline' },
  },
  { name: 'Reservation', path: 'reservations/:id', chunk: 'owner' },
  {
    name: 'YardDashboard',
    path: 'yard',
    chunk: 'yard',
    tab: { role: 'yard', order: 1, icon: 'car-outline', label: 'parking.yard.reservations' },
  },
  {
    name: 'YardSpaces',
    path: 'yard/spaces',
    chunk: 'yard',
    tab: { role: 'yard', order: 2, icon: 'grid-outline', label: 'parking.yard.spaces' },
  },
  {
    name: 'YardPayments',
    path: 'yard/payments',
    chunk: 'yard',
    tab: { role: 'yard', order: 3, icon: 'cash-outline', label: 'parking.yard.payments' },
  },
  { name: 'YardReservation', path: 'yard/reservations/:id', chunk: 'yard' },
];
