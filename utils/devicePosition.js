import * as Location from 'expo-location';

export async function askForLocation({ quiet }) {
  const permission = quiet
    ? Location.getForegroundPermissionsAsync()
    : Location.requestForegroundPermissionsAsync();
  return (await permission).granted;
}

export async function readDevicePosition({ precise, quiet }) {
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const options = { accuracy, mayShowUserSettingsDialog: !quiet };
  return (await Location.getCurrentPositionAsync(options)).coords;
}
