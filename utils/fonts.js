import { useFonts } from 'expo-font';

// Metro's configuration writes these files before it bundles.
export const fontFiles = {
  Montserrat400: require('../assets/fonts/Montserrat400.ttf'),
  Montserrat600: require('../assets/fonts/Montserrat600.ttf'),
  Montserrat800: require('../assets/fonts/Montserrat800.ttf'),
  Ionicons: require('../assets/fonts/Ionicons.ttf'),
};

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useAppFonts() {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
