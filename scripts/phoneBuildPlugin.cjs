// An Expo config plugin for what app.config.js has no setting for.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  withEntitlementsPlist,
  withFinalizedMod,
  withGradleProperties,
  withMainActivity,
} = require('expo/config-plugins');

// AsyncStorage refuses every write on Android once it holds 6 MB, unsent edits included.
const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

const withStorageLimit = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key);
    return { ...mod, modResults: [...others, STORAGE_LIMIT] };
  });

// expo-notifications asks for Apple's push service, which local notifications do not need.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// Android repeats the share that started the app whenever it brings the ended app back, from
// Recents or from behind the camera. expo-sharing passes over an intent that has no type.
const CREATION = '    super.onCreate(null)';
const FORGET_OLD_SHARE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (savedInstanceState != null || isFromRecents)) intent.setType(null)
`;

function forgetOldShare(source) {
  if (!source.includes(CREATION)) throw new Error(`MainActivity has no "${CREATION.trim()}".`);
  return source.replace(FORGET_OLD_SHARE, '').replace(CREATION, FORGET_OLD_SHARE + CREATION);
}

const withSharesTakenOnce = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = forgetOldShare(mod.modResults.contents);
    return mod;
  });

// expo-sharing names its iOS extension, which the share sheet lists, after itself.
const withShareName = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        'expo-sharing-extension/Info.plist',
      );
      const displayName = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      writeFileSync(file, readFileSync(file, 'utf8').replace(displayName, `$1${config.name}`));
      return mod;
    },
  ]);

module.exports = (config) =>
  withShareName(withSharesTakenOnce(withoutPush(withStorageLimit(config))));
