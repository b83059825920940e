import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

// Metro's configuration writes these files before it bundles.
const fonts = {
  Montserrat400: require('../assets/fonts/Montserrat400.ttf'),
  Montserrat600: require('../assets/fonts/Montserrat600.ttf'),
  Montserrat800: require('../assets/fonts/Montserrat800.ttf'),
  ...Ionicons.font,
};

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useAppFonts() {
  const [loaded, error] = useFonts(fonts);
  return loaded || error !== null;
}
