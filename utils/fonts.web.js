import { FontDisplay, useFonts } from 'expo-font';

const swapIn = (uri) => ({ uri, display: FontDisplay.SWAP });

// Metro's configuration writes these files before it bundles, and index.html preloads them.
export const fontFiles = {
  Montserrat400: swapIn(require('../assets/fonts/Montserrat400.woff2')),
  Montserrat600: swapIn(require('../assets/fonts/Montserrat600.woff2')),
  Montserrat800: swapIn(require('../assets/fonts/Montserrat800.woff2')),
  Ionicons: require('../assets/fonts/Ionicons.woff2'),
};

/** Always true: a browser draws text at once and swaps the font in when it arrives. */
export function useAppFonts() {
  useFonts(fontFiles);
  return true;
}
