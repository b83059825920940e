import ShowPapersScreen from '../../screens/owner/ShowPapersScreen';

export const papersRoutes = [
  {
    name: 'ShowPapers',
    path: 'papers/:vehicleId',
    component: ShowPapersScreen,
    options: { animation: 'none', gestureEnabled: false },
  },
  { name: 'DocumentForm', path: 'documents/form', chunk: 'owner' },
  { name: 'DocumentDetail', path: 'documents/:documentId', chunk: 'owner' },
];
