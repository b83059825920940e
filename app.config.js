const ink = '#1C1C1E';
const accent = '#FA6205';
const appId = 'tz.garilangu.app';
const mapsKey = process.env.ANDROID_MAPS_API_KEY;

const sharedFileTypes = ['application/pdf', 'image/*'];
const MOST_SHARED_FILES = 50;

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Take photos of your vehicle papers, receipts and licences.',
    NSPhotoLibraryUsageDescription: 'Choose photos of your vehicle papers, receipts and licences.',
    NSLocationWhenInUseUsageDescription:
      'Find garages and parking near you, and show a responder where you are in an emergency.',
    NSMotionUsageDescription: 'Gari Langu does not read your motion, and never asks to.',
  },
  sw: {
    NSCameraUsageDescription: 'Piga picha za nyaraka za gari lako, risiti na leseni.',
    NSPhotoLibraryUsageDescription: 'Chagua picha za nyaraka za gari lako, risiti na leseni.',
    NSLocationWhenInUseUsageDescription:
      'Tafuta gereji na maegesho karibu nawe, na umwonyeshe mtoa msaada ulipo wakati wa dharura.',
    NSMotionUsageDescription: 'Gari Langu haisomi mwendo wako, wala haiombi kufanya hivyo.',
  },
};

function localeOf(language, shortcut) {
  const label = { show_papers: shortcut };
  return { ios: { ...permissionTexts[language], ...label }, android: label };
}

export default {
  name: 'Gari Langu',
  slug: 'gari-langu',
  scheme: 'garilangu',
  version: '0.1.0',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { hasMapsKey: Boolean(mapsKey) },
  locales: { en: localeOf('en', 'Show papers'), sw: localeOf('sw', 'Onyesha nyaraka') },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // Papers on the phone stay out of the cloud backup; the server holds the copy.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ink,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    // The first one has the last word.
    './scripts/phoneBuildPlugin.cjs',
    './scripts/shortcutPlugin.cjs',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ink },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links the motion API regardless, and Apple rejects an upload without a text.
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
      },
    ],
    // Built for iOS 27, an app without the scene life cycle dies at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: [...sharedFileTypes, 'text/plain'],
          multipleShareMimeTypes: sharedFileTypes,
        },
        ios: {
          enabled: true,
          appGroupId: `group.${appId}`,
          activationRule: {
            supportsText: true,
            supportsImageWithMaxCount: MOST_SHARED_FILES,
            supportsFileWithMaxCount: MOST_SHARED_FILES,
          },
        },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'sw'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};
