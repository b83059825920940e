export const parkingRoutes = [
  {
    name: 'ParkingSearch',
    path: 'parking',
    load: () => import('../../screens/owner/ParkingSearchScreen'),
    service: { label: 'parking.find', hint: 'parking.findHint', icon: 'car-outline' },
  },
  {
    name: 'ReserveParking',
    path: 'parking/:yardId',
    load: () => import('../../screens/owner/ReserveParkingScreen'),
  },
  {
    name: 'MyReservations',
    path: 'reservations',
    load: () => import('../../screens/owner/MyReservationsScreen'),
    activity: { label: 'parking.mine', icon: 'car-outline' },
  },
  {
    name: 'Reservation',
    path: 'reservations/:id',
    load: () => import('../../screens/owner/ReservationScreen'),
  },
  {
    name: 'YardDashboard',
    path: 'yard',
    load: () => import('../../screens/yard/YardDashboardScreen'),
    tab: { role: 'yard', order: 1, icon: 'car-outline', label: 'yard.reservations' },
  },
  {
    name: 'YardSpaces',
    path: 'yard/spaces',
    load: () => import('../../screens/yard/YardSpacesScreen'),
    tab: { role: 'yard', order: 2, icon: 'grid-outline', label: 'yard.spaces' },
  },
  {
    name: 'YardPayments',
    path: 'yard/payments',
    load: () => import('../../screens/yard/YardPaymentsScreen'),
    tab: { role: 'yard', order: 3, icon: 'cash-outline', label: 'yard.payments' },
  },
  {
    name: 'YardReservation',
    path: 'yard/reservations/:id',
    load: () => import('../../screens/yard/YardReservationScreen'),
  },
];
