export const shellRoutes = [
  {
    name: 'Services',
    path: 'services',
    folder: 'owner',
    hub: 'service',
    tab: { role: 'owner', order: 2, icon: 'construct-outline', label: 'common.services' },
  },
  {
    name: 'Activity',
    path: 'activity',
    folder: 'owner',
    hub: 'activity',
    tab: { role: 'owner', order: 3, icon: 'receipt-outline', label: 'common.activity' },
  },
];
