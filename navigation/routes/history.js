export const historyRoutes = [
  {
    name: 'AllHistory',
    path: 'history',
    load: () => import('../../screens/owner/AllHistoryScreen'),
    service: { label: 'history.title', icon: 'time-outline', hint: 'history.hint' },
  },
  {
    name: 'HistoryCosts',
    path: 'history/costs',
    load: () => import('../../screens/owner/HistoryCostsScreen'),
  },
  {
    name: 'HistoryExport',
    path: 'history/export',
    load: () => import('../../screens/owner/HistoryExportScreen'),
  },
  {
    name: 'HistoryImport',
    path: 'history/import',
    load: () => import('../../screens/owner/HistoryImportScreen'),
  },
  {
    name: 'ServiceRecordForm',
    path: 'history/form',
    load: () => import('../../screens/owner/ServiceRecordFormScreen'),
  },
  {
    name: 'ServiceRecord',
    path: 'service-records/:id',
    load: () => import('../../screens/owner/ServiceRecordScreen'),
  },
];
