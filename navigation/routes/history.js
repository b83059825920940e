export const historyRoutes = [
  {
    name: 'AllHistory',
    path: 'history',
    folder: 'owner',
    service: { label: 'history.title', icon: 'time-outline', hint: 'history.hint' },
  },
  { name: 'AllMoney', path: 'history/costs', folder: 'owner' },
  { name: 'MoneyForm', path: 'money/form', folder: 'owner', tour: { vehicleId: ':vehicle' } },
  {
    name: 'HistoryExport',
    path: 'history/export',
    folder: 'owner',
    tour: { vehicleId: ':vehicle' },
  },
  { name: 'BuyersPage', path: 'history/buyer', folder: 'owner', tour: { vehicleId: ':vehicle' } },
  {
    name: 'ServiceRecordForm',
    path: 'history/form',
    folder: 'owner',
    tour: { vehicleId: ':vehicle' },
  },
  {
    name: 'ServiceRecord',
    path: 'service-records/:id',
    folder: 'owner',
    tour: { id: ':serviceRecord' },
  },
];
