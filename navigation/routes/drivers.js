export const driversRoutes = [
  {
    name: 'DriverSearch',
    path: 'drivers',
    load: () => import('../../screens/owner/DriverSearchScreen'),
    service: { label: 'drivers.hire', hint: 'drivers.hireHint', icon: 'person-outline' },
  },
  {
    name: 'DriverProfile',
    path: 'drivers/:driverId',
    load: () => import('../../screens/owner/DriverProfileScreen'),
  },
  {
    name: 'HireRequest',
    path: 'drivers/:driverId/hire',
    load: () => import('../../screens/owner/HireRequestScreen'),
  },
  {
    name: 'MyHires',
    path: 'hires',
    load: () => import('../../screens/owner/MyHiresScreen'),
    activity: { label: 'hires.mine', icon: 'person-outline' },
  },
  { name: 'Hire', path: 'hires/:id', load: () => import('../../screens/owner/HireScreen') },
  {
    name: 'VehicleSharing',
    path: 'sharing/:vehicleId',
    load: () => import('../../screens/owner/VehicleSharingScreen'),
  },
  {
    name: 'DriverHires',
    path: 'driver',
    load: () => import('../../screens/driver/DriverHiresScreen'),
    tab: { role: 'driver', order: 1, icon: 'calendar-outline', label: 'hires.title' },
  },
  {
    name: 'DriverPapers',
    path: 'driver/papers',
    load: () => import('../../screens/driver/DriverPapersScreen'),
    tab: { role: 'driver', order: 2, icon: 'id-card-outline', label: 'sharing.tab' },
  },
  {
    name: 'MyDriverProfile',
    path: 'driver/profile',
    load: () => import('../../screens/driver/MyDriverProfileScreen'),
    tab: { role: 'driver', order: 3, icon: 'ribbon-outline', label: 'drivers.profile' },
  },
  {
    name: 'DriverProfileForm',
    path: 'driver/profile/edit',
    load: () => import('../../screens/driver/DriverProfileFormScreen'),
  },
  { overlay: () => import('../../components/driver/OwnLicenceKeeper'), role: 'driver' },
];
