export const syncRoutes = [{ name: 'SyncStatus', path: 'sync', folder: 'owner' }];
