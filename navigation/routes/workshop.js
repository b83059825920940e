export const workshopRoutes = [
  {
    name: 'GarageDashboard',
    path: 'garage',
    load: () => import('../../screens/garage/GarageDashboardScreen'),
    tab: { role: 'garage', order: 1, icon: 'calendar-outline', label: 'workshop.bookings' },
  },
  {
    name: 'GarageMechanics',
    path: 'garage/mechanics',
    load: () => import('../../screens/garage/GarageMechanicsScreen'),
    tab: { role: 'garage', order: 2, icon: 'people-outline', label: 'workshop.mechanics.title' },
  },
  {
    name: 'GarageBays',
    path: 'garage/bays',
    load: () => import('../../screens/garage/GarageBaysScreen'),
  },
  {
    name: 'GarageJob',
    path: 'garage/bookings/:id',
    load: () => import('../../screens/garage/JobScreen'),
  },
  {
    name: 'QuoteForm',
    path: 'garage/bookings/:id/quote',
    load: () => import('../../screens/garage/QuoteFormScreen'),
  },
  {
    name: 'CompletionForm',
    path: 'garage/bookings/:id/finish',
    load: () => import('../../screens/garage/CompletionFormScreen'),
  },
  {
    name: 'MechanicJobs',
    path: 'mechanic',
    load: () => import('../../screens/mechanic/MechanicJobsScreen'),
    tab: { role: 'mechanic', order: 1, icon: 'build-outline', label: 'workshop.jobs.title' },
  },
  {
    name: 'MechanicGarages',
    path: 'mechanic/garages',
    load: () => import('../../screens/mechanic/MechanicGaragesScreen'),
    tab: { role: 'mechanic', order: 2, icon: 'storefront-outline', label: 'workshop.posts.title' },
  },
  {
    name: 'MechanicJob',
    path: 'mechanic/jobs/:id',
    load: () => import('../../screens/garage/JobScreen'),
  },
];
