import { loadFromChunk } from '../loadFromChunk';

export const driversRoutes = [
  {
    name: 'DriverSearch',
    path: 'drivers',
    chunk: 'owner',
    service: { label: 'drivers.hire', hint: 'drivers.hireHint', icon: 'person-outline' },
  },
  { name: 'DriverProfile', path: 'drivers/:driverId', chunk: 'owner' },
  { name: 'HireRequest', path: 'drivers/:driverId/hire', chunk: 'owner' },
  {
    name: 'MyHires',
    path: 'hires',
    chunk: 'owner',
    activity: { label: 'hires.mine', icon: 'person-outline' },
  },
  { name: 'Hire', path: 'hires/:id', chunk: 'owner' },
  { name: 'VehicleSharing', path: 'sharing/:vehicleId', chunk: 'owner' },
  {
    name: 'DriverHires',
    path: 'driver',
    chunk: 'driver',
    tab: { role: 'driver', order: 1, icon: 'calendar-outline', label: 'hires.title' },
  },
  {
    name: 'DriverPapers',
    path: 'driver/papers',
    chunk: 'driver',
    tab: { role: 'driver', order: 2, icon: 'id-card-outline', label: 'sharing.tab' },
  },
  {
    name: 'MyDriverProfile',
    path: 'driver/profile',
    chunk: 'driver',
    tab: { role: 'driver', order: 3, icon: 'ribbon-outline', label: 'drivers.profile' },
  },
  { name: 'DriverProfileForm', path: 'driver/profile/edit', chunk: 'driver' },
  { overlay: () => loadFromChunk('driver', 'OwnLicenceKeeper'), role: 'driver' },
];
