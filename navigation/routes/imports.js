export const importsRoutes = [
  { name: 'FleetImport', path: 'import', folder: 'owner' },
  { name: 'MoneyImport', path: 'money/import', folder: 'owner', tour: { vehicleId: ':vehicle' } },
  {
    name: 'HistoryImport',
    path: 'history/import',
    folder: 'owner',
    tour: { vehicleId: ':vehicle' },
  },
];
