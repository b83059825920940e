export const parkingRoutes = [
  {
    name: 'ParkingSearch',
    path: 'parking',
    folder: 'owner',
    service: { label: 'parking.find', hint: 'parking.findHint', icon: 'car-outline' },
  },
  { name: 'ReserveParking', path: 'parking/:yardId', folder: 'owner' },
  {
    name: 'MyReservations',
    path: 'reservations',
    folder: 'owner',
    activity: { label: 'parking.mine', icon: 'car-outline' },
  },
  { name: 'Reservation', path: 'reservations/:id', folder: 'owner', tour: { id: ':reservation' } },
  {
    name: 'YardDashboard',
    path: 'yard',
    folder: 'yard',
    tab: { role: 'yard', order: 1, icon: 'car-outline', label: 'parking.yard.reservations' },
  },
  {
    name: 'YardSpaces',
    path: 'yard/spaces',
    folder: 'yard',
    tab: { role: 'yard', order: 2, icon: 'grid-outline', label: 'parking.yard.spaces' },
  },
  {
    name: 'YardPayments',
    path: 'yard/payments',
    folder: 'yard',
    tab: { role: 'yard', order: 3, icon: 'cash-outline', label: 'parking.yard.payments' },
  },
  {
    name: 'YardReservation',
    path: 'yard/reservations/:id',
    folder: 'yard',
    tour: { id: ':reservation' },
  },
];
