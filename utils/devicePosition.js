import * as Location from 'expo-location';

export const askForLocation = async () =>
  (await Location.requestForegroundPermissionsAsync()).granted;

export async function readDevicePosition({ precise }) {
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  return (await Location.getCurrentPositionAsync({ accuracy })).coords;
}
