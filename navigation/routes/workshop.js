export const workshopRoutes = [
  {
    name: 'GarageDashboard',
    path: 'garage',
    folder: 'garage',
    tab: { role: 'garage', order: 1, icon: 'calendar-outline', label: 'workshop.bookings' },
  },
  {
    name: 'GarageMechanics',
    path: 'garage/mechanics',
    folder: 'garage',
    tab: { role: 'garage', order: 2, icon: 'people-outline', label: 'workshop.mechanics.title' },
  },
  { name: 'GarageBays', path: 'garage/bays', folder: 'garage' },
  {
    name: 'GarageJob',
    path: 'garage/bookings/:id',
    folder: 'garage',
    file: 'JobScreen',
    tour: { id: ':startedBooking' },
  },
  {
    name: 'QuoteForm',
    path: 'garage/bookings/:id/quote',
    folder: 'garage',
    tour: { id: ':startedBooking' },
  },
  {
    name: 'CompletionForm',
    path: 'garage/bookings/:id/finish',
    folder: 'garage',
    tour: { id: ':startedBooking' },
  },
  {
    name: 'MechanicJobs',
    path: 'mechanic',
    folder: 'mechanic',
    tab: { role: 'mechanic', order: 1, icon: 'build-outline', label: 'workshop.jobs.title' },
  },
  {
    name: 'MechanicGarages',
    path: 'mechanic/garages',
    folder: 'mechanic',
    tab: { role: 'mechanic', order: 2, icon: 'storefront-outline', label: 'workshop.posts.title' },
  },
  {
    name: 'MechanicJob',
    path: 'mechanic/jobs/:id',
    folder: 'garage',
    file: 'JobScreen',
    tour: { as: 'mechanic', id: ':startedBooking' },
  },
];
