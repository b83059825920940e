import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';

const swapIn = (uri) => ({ uri, display: FontDisplay.SWAP });

// Metro's configuration writes these files before it bundles, and index.html preloads them.
const fonts = {
  Montserrat400: swapIn(require('../assets/fonts/Montserrat400.woff2')),
  Montserrat600: swapIn(require('../assets/fonts/Montserrat600.woff2')),
  Montserrat800: swapIn(require('../assets/fonts/Montserrat800.woff2')),
  ...Ionicons.font,
};

/** Always true: a browser draws text at once and swaps the font in when it arrives. */
export function useAppFonts() {
  useFonts(fonts);
  return true;
}
