export const bookingsRoutes = [
  {
    name: 'BookingForm',
    path: 'garages/:garageId/book',
    folder: 'owner',
    tour: { vehicleId: ':vehicle', service: 'brakes' },
  },
  { name: 'BookService', path: 'book-service/:vehicleId', folder: 'owner' },
  {
    name: 'Bookings',
    path: 'bookings',
    folder: 'owner',
    activity: { label: 'bookings.title', icon: 'construct-outline' },
  },
  { name: 'Booking', path: 'bookings/:id', folder: 'owner', tour: { id: ':startedBooking' } },
  { name: 'BookingTime', path: 'bookings/:id/time', folder: 'owner', tour: { id: ':newBooking' } },
];
