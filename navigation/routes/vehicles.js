import HomeScreen from '../../screens/owner/HomeScreen';

export const vehiclesRoutes = [
  {
    name: 'Home',
    path: 'home',
    component: HomeScreen,
    tab: { role: 'owner', order: 1, icon: 'home-outline', label: 'common.home' },
  },
  {
    name: 'VehicleForm',
    path: 'vehicles/form',
    load: () => import('../../screens/owner/VehicleFormScreen'),
  },
  {
    name: 'DeletedVehicles',
    path: 'vehicles/deleted',
    load: () => import('../../screens/owner/DeletedVehiclesScreen'),
  },
  {
    name: 'VehicleDetail',
    path: 'vehicles/:vehicleId',
    screens: { Documents: '', History: 'history', Reminders: 'reminders' },
    load: () => import('../VehicleTabs'),
    withTabBar: true,
    ahead: 'owner',
  },
];
