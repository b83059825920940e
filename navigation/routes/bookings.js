export const bookingsRoutes = [
  {
    name: 'BookingForm',
    path: 'garages/:garageId/book',
    load: () => import('../../screens/owner/BookingFormScreen'),
  },
  {
    name: 'BookService',
    path: 'book-service/:vehicleId',
    load: () => import('../../screens/owner/BookServiceScreen'),
  },
  {
    name: 'Bookings',
    path: 'bookings',
    load: () => import('../../screens/owner/BookingsScreen'),
    activity: { label: 'bookings.title', icon: 'construct-outline' },
  },
  {
    name: 'Booking',
    path: 'bookings/:id',
    load: () => import('../../screens/owner/BookingScreen'),
  },
  {
    name: 'BookingTime',
    path: 'bookings/:id/time',
    load: () => import('../../screens/owner/BookingTimeScreen'),
  },
];
