export const shellRoutes = [
  {
    name: 'Services',
    path: 'services',
    load: () => import('../../screens/owner/ServicesScreen'),
    hub: 'service',
    tab: { role: 'owner', order: 2, icon: 'construct-outline', label: 'common.services' },
  },
  {
    name: 'Activity',
    path: 'activity',
    load: () => import('../../screens/owner/ActivityScreen'),
    hub: 'activity',
    tab: { role: 'owner', order: 3, icon: 'receipt-outline', label: 'common.activity' },
  },
];
