export const papersRoutes = [
  {
    name: 'ShowPapers',
    // The shortcut on the app's icon names no vehicle.
    path: 'papers/:vehicleId?',
    tour: { vehicleId: ':vehicle' },
    urgent: true,
    bundled: () => require('../../screens/owner/ShowPapersScreen'),
    options: { animation: 'none', gestureEnabled: false },
  },
  {
    name: 'DocumentForm',
    path: 'documents/form',
    folder: 'owner',
    tour: { documentId: ':document' },
  },
  { name: 'CheckPapers', path: 'documents/check', folder: 'owner' },
  { name: 'DocumentDetail', path: 'documents/:documentId', folder: 'owner' },
];
