export const workshopRoutes = [
  {
    name: 'GarageDashboard',
    path: 'garage',
    chunk: 'workshop',
    tab: { role: 'garage', order: 1, icon: 'calendar-outline', label: 'workshop.bookings' },
  },
  {
    name: 'GarageMechanics',
    path: 'garage/mechanics',
    chunk: 'workshop',
    tab: { role: 'garage', order: 2, icon: 'people-outline', label: 'workshop.mechanics.title' },
  },
  { name: 'GarageBays', path: 'garage/bays', chunk: 'workshop' },
  { name: 'GarageJob', path: 'garage/bookings/:id', chunk: 'workshop' },
  { name: 'QuoteForm', path: 'garage/bookings/:id/quote', chunk: 'workshop' },
  { name: 'CompletionForm', path: 'garage/bookings/:id/finish', chunk: 'workshop' },
  {
    name: 'MechanicJobs',
    path: 'mechanic',
    chunk: 'workshop',
    tab: { role: 'mechanic', order: 1, icon: 'build-outline', label: 'workshop.jobs.title' },
  },
  {
    name: 'MechanicGarages',
    path: 'mechanic/garages',
    chunk: 'workshop',
    tab: { role: 'mechanic', order: 2, icon: 'storefront-outline', label: 'workshop.posts.title' },
  },
  { name: 'MechanicJob', path: 'mechanic/jobs/:id', chunk: 'workshop' },
];
