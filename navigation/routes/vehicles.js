import HomeScreen from '../../screens/owner/HomeScreen';

export const vehiclesRoutes = [
  {
    name: 'Home',
    path: 'home',
    component: HomeScreen,
    tab: { role: 'owner', order: 1, icon: 'home-outline', label: 'common.home' },
  },
  { name: 'VehicleForm', path: 'vehicles/form', chunk: 'owner' },
  { name: 'DeletedVehicles', path: 'vehicles/deleted', chunk: 'owner' },
  {
    name: 'VehicleDetail',
    path: 'vehicles/:vehicleId',
    screens: { Documents: '', History: 'history', Reminders: 'reminders' },
    chunk: 'owner',
    withTabBar: true,
    ahead: 'owner',
  },
];
