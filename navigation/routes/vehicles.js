export const vehiclesRoutes = [
  {
    name: 'Home',
    path: 'home',
    bundled: () => require('../../screens/owner/HomeScreen'),
    tab: { role: 'owner', order: 1, icon: 'home-outline', label: 'common.home' },
  },
  { name: 'Fleet', path: 'fleet', folder: 'owner', tour: { as: 'fleet' } },
  { name: 'VehicleForm', path: 'vehicles/form', folder: 'owner' },
  { name: 'DeletedVehicles', path: 'vehicles/deleted', folder: 'owner' },
  { name: 'SellVehicle', path: 'sell/:vehicleId', folder: 'owner' },
  { name: 'SoldVehicles', path: 'sold', folder: 'owner' },
  {
    name: 'SoldVehicle',
    path: 'sold/:vehicleId',
    folder: 'owner',
    tour: { vehicleId: ':soldVehicle' },
  },
  {
    name: 'VehicleDetail',
    path: 'vehicles/:vehicleId',
    screens: { Documents: '', History: 'history', Money: 'money', Reminders: 'reminders' },
    folder: 'owner',
    withTabBar: true,
    ahead: 'owner',
  },
];
