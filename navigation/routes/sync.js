export const syncRoutes = [{ name: 'SyncStatus', path: 'sync', chunk: 'owner' }];
