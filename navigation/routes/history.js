export const historyRoutes = [
  {
    name: 'AllHistory',
    path: 'history',
    chunk: 'owner',
    service: { label: 'history.title', icon: 'time-outline', hint: 'history.hint' },
  },
  { name: 'HistoryCosts', path: 'history/costs', chunk: 'owner' },
  { name: 'HistoryExport', path: 'history/export', chunk: 'owner' },
  { name: 'HistoryImport', path: 'history/import', chunk: 'owner' },
  { name: 'ServiceRecordForm', path: 'history/form', chunk: 'owner' },
  { name: 'ServiceRecord', path: 'service-records/:id', chunk: 'owner' },
];
