// An Expo config plugin: "Show papers" on the app's icon, which opens the link `papers`.
// expo-quick-actions would lose a tap that starts an iOS app with the scene life cycle.
const path = require('node:path');
const { mkdir, writeFile } = require('node:fs/promises');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withStringsXml,
} = require('expo/config-plugins');

// The label's name in app.config.js, under `locales`.
const LABEL = 'show_papers';
const linkOf = ({ scheme }) => `${scheme}://papers`;

const shortcutsXml = (config) => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut android:shortcutId="${LABEL}" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/${LABEL}">
    <intent android:action="android.intent.action.VIEW" android:data="${linkOf(config)}"
      android:targetPackage="${config.android.package}" android:targetClass="${config.android.package}.MainActivity" />
  </shortcut>
</shortcuts>
`;

const withShortcutsFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'shortcuts.xml'), shortcutsXml(mod));
      return mod;
    },
  ]);

const withShortcutsNamed = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const name = 'android.app.shortcuts';
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });

const withDefaultLabel = (config) =>
  withStringsXml(config, (mod) => {
    const label = { $: { name: LABEL }, _: mod.locales.en.android[LABEL] };
    mod.modResults = AndroidConfig.Strings.setStringItem([label], mod.modResults);
    return mod;
  });

// iOS looks the title up in InfoPlist.strings.
const withQuickAction = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationShortcutItems = [
      {
        UIApplicationShortcutItemType: linkOf(mod),
        UIApplicationShortcutItemTitle: LABEL,
        UIApplicationShortcutItemIconSymbolName: 'doc.text',
      },
    ];
    return mod;
  });

// Expo's scene delegate hands a quick action to the app's delegate, also one that starts the app.
const LINKING = '  // Linking API';
const OPEN_AS_LINK = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    guard let url = URL(string: shortcutItem.type) else { return completionHandler(false) }
    _ = self.application(application, open: url, options: [:])
    completionHandler(true)
  }

`;

const withQuickActionAsLink = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents;
    if (!source.includes(LINKING)) throw new Error(`AppDelegate has no "${LINKING.trim()}".`);
    mod.modResults.contents = source
      .replace(OPEN_AS_LINK, '')
      .replace(LINKING, OPEN_AS_LINK + LINKING);
    return mod;
  });

module.exports = (config) =>
  [
    withShortcutsFile,
    withShortcutsNamed,
    withDefaultLabel,
    withQuickAction,
    withQuickActionAsLink,
  ].reduce((done, plugin) => plugin(done), config);
