export const driversRoutes = [
  {
    name: 'DriverSearch',
    path: 'drivers',
    folder: 'owner',
    service: { label: 'drivers.hire', hint: 'drivers.hireHint', icon: 'person-outline' },
  },
  { name: 'DriverProfile', path: 'drivers/:driverId', folder: 'owner' },
  { name: 'HireRequest', path: 'drivers/:driverId/hire', folder: 'owner' },
  {
    name: 'MyHires',
    path: 'hires',
    folder: 'owner',
    activity: { label: 'hires.mine', icon: 'person-outline' },
  },
  { name: 'Hire', path: 'hires/:id', folder: 'owner', tour: { id: ':hire' } },
  { name: 'VehicleSharing', path: 'sharing/:vehicleId', folder: 'owner' },
  {
    name: 'DriverHires',
    path: 'driver',
    folder: 'driver',
    tab: { role: 'driver', order: 1, icon: 'calendar-outline', label: 'hires.title' },
  },
  {
    name: 'DriverPapers',
    path: 'driver/papers',
    folder: 'driver',
    tab: { role: 'driver', order: 2, icon: 'id-card-outline', label: 'sharing.tab' },
  },
  {
    name: 'MyDriverProfile',
    path: 'driver/profile',
    folder: 'driver',
    tab: { role: 'driver', order: 3, icon: 'ribbon-outline', label: 'drivers.profile' },
  },
  { name: 'DriverProfileForm', path: 'driver/profile/edit', folder: 'driver' },
  { overlay: true, role: 'driver', folder: 'driver', file: 'OwnLicenceKeeper' },
];
