import { askPermission, device, subscribe } from '../device';

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };

export const getForegroundPermissionsAsync = askPermission('location');
export const requestForegroundPermissionsAsync = askPermission('location');
export const hasServicesEnabledAsync = async () => device.position !== null;

const reading = () => ({ coords: { accuracy: 10, ...device.position }, timestamp: Date.now() });

export async function getCurrentPositionAsync() {
  if (!device.permissions.location) throw new Error('Not authorized to use location services');
  if (!device.position) throw new Error('Current location is unavailable');
  return reading();
}

export const getLastKnownPositionAsync = async () => device.position && getCurrentPositionAsync();

export async function watchPositionAsync(_options, listener) {
  listener(await getCurrentPositionAsync());
  return subscribe('position', () => listener(reading()));
}
