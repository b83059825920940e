export const bookingsRoutes = [
  { name: 'BookingForm', path: 'garages/:garageId/book', chunk: 'owner' },
  { name: 'BookService', path: 'book-service/:vehicleId', chunk: 'owner' },
  {
    name: 'Bookings',
    path: 'bookings',
    chunk: 'owner',
    activity: { label: 'bookings.title', icon: 'construct-outline' },
  },
  { name: 'Booking', path: 'bookings/:id', chunk: 'owner' },
  { name: 'BookingTime', path: 'bookings/:id/time', chunk: 'owner' },
];
