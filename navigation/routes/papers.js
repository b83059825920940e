import ShowPapersScreen from '../../screens/owner/ShowPapersScreen';

export const papersRoutes = [
  {
    name: 'ShowPapers',
    path: 'papers/:vehicleId',
    component: ShowPapersScreen,
    options: { animation: 'none', gestureEnabled: false },
  },
  {
    name: 'DocumentForm',
    path: 'documents/form',
    load: () => import('../../screens/owner/DocumentFormScreen'),
  },
  {
    name: 'DocumentDetail',
    path: 'documents/:documentId',
    load: () => import('../../screens/owner/DocumentDetailScreen'),
  },
];
