import * as Location from 'expo-location';

export async function askForLocation({ quiet }) {
  // Asking pauses an Android app even when no question is shown, which would close the socket.
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (granted || quiet) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export async function readDevicePosition({ precise, quiet }) {
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  const options = { accuracy, mayShowUserSettingsDialog: !quiet };
  return (await Location.getCurrentPositionAsync(options)).coords;
}
