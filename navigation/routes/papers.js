export const papersRoutes = [
  {
    name: 'ShowPapers',
    path: 'papers/:vehicleId',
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
