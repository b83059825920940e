export const syncRoutes = [
  { name: 'SyncStatus', path: 'sync', load: () => import('../../screens/owner/SyncStatusScreen') },
];
