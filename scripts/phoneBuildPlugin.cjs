// An Expo config plugin for what app.config.js has no setting for.
const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage refuses every write on Android once it holds 6 MB, unsent edits included.
const STORAGE_LIMIT = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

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

module.exports = (config) => withoutPush(withStorageLimit(config));
