import { inRoot } from './project.js';

const iconFont = './vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const iconNames = './vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

const inPhoneReleases = {
  [iconFont]: 'assets/fonts/Ionicons.ttf',
  [iconNames]: 'assets/fonts/Ionicons.json',
};

const inWebReleases = {
  ...inPhoneReleases,
  [iconFont]: 'assets/fonts/Ionicons.woff2',
  'expo/internal/async-require-module': 'utils/importLazily.cjs',
};

/**
 * The file that a release bundle takes in place of an import, if there is one.
 * Development keeps the originals, so that a newly used icon shows without a restart.
 */
export function findReplacement({ name, platform, dev }) {
  const replacements = platform === 'web' ? inWebReleases : inPhoneReleases;
  return !dev && Object.hasOwn(replacements, name) ? inRoot(replacements[name]) : undefined;
}
