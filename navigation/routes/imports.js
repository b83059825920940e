export const importsRoutes = [
  { name: 'FleetImport', path: 'import', folder: 'owner' },
  {
    name: 'HistoryImport',
    path: 'history/import',
    folder: 'owner',
    tour: { vehicleId: ':vehicle' },
  },
];
