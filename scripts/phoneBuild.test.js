// The native settings that a phone build would get, as Expo works them out without an SDK.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { root } from './lib/project.js';
import { toolScript } from './lib/run.js';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
const introspect = [toolScript('expo'), 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(execFileSync(process.execPath, introspect, { cwd: root, env }));
const { android, ios } = config._internal.modResults;

const named = (elements) => elements.map(({ $ }) => $['android:name']);
const androidString = (name) => android.strings.resources.string.find(({ $ }) => $.name === name)._;

test('Android offers the app for PDFs, photos and a text', () => {
  const [activity] = android.manifest.manifest.application[0].activity;
  const typesFor = (action) =>
    activity['intent-filter']
      .find((filter) => named(filter.action).includes(`android.intent.action.${action}`))
      .data.map(({ $ }) => $['android:mimeType']);
  assert.deepEqual(typesFor('SEND'), ['application/pdf', 'image/*', 'text/plain']);
  assert.deepEqual(typesFor('SEND_MULTIPLE'), ['application/pdf', 'image/*']);
  assert.equal(androidString('share_into_scheme'), config.scheme);
  // Else a share would start a second copy of the app inside the sender's.
  assert.equal(activity.$['android:launchMode'], 'singleTask');
});

test('Android keeps the light style, and no papers in its cloud backup', () => {
  assert.equal(androidString('expo_system_ui_user_interface_style'), 'light');
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});

test('the iOS app and its share extension meet in one app group, and push is left out', () => {
  const group = `group.${config.ios.bundleIdentifier}`;
  const [extension] = config.extra.eas.build.experimental.ios.appExtensions;
  const groups = { 'com.apple.security.application-groups': [group] };
  assert.deepEqual(ios.entitlements, groups);
  assert.deepEqual(extension.entitlements, groups);
  assert.equal(ios.infoPlist.ExpoShareIntoAppGroupId, group);
});

test('iOS starts with the scene life cycle', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS has a text for each permission that is linked, motion too, in both languages', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.ok(keys.includes('NSMotionUsageDescription'));
  for (const { ios: texts } of Object.values(config.locales)) {
    assert.deepEqual(Object.keys(texts).sort(), [...keys, 'show_papers'].sort());
  }
});

test('the icon has a shortcut to the papers', () => {
  const [activity] = android.manifest.manifest.application[0].activity;
  assert.deepEqual(named(activity['meta-data']), ['android.app.shortcuts']);
  assert.equal(androidString('show_papers'), 'Show papers');
  const [item] = ios.infoPlist.UIApplicationShortcutItems;
  assert.equal(item.UIApplicationShortcutItemType, 'garilangu://papers');
  assert.ok(config.locales.sw.ios[item.UIApplicationShortcutItemTitle]);
});

test("a phone release is refused without the server's address", () => {
  const resolving = `const { resolver } = await (await import('./metro.config.cjs')).default();
    resolver.resolveRequest({ dev: false, resolveRequest() {} }, '../constants/config', 'android');`;
  const bundleWith = (EXPO_PUBLIC_API_URL) =>
    spawnSync(process.execPath, ['--input-type=module', '--eval', resolving], {
      cwd: root,
      env: { ...env, EXPO_PUBLIC_API_URL },
      encoding: 'utf8',
    });
  assert.match(bundleWith(undefined).stderr, /needs your server's address/);
  assert.equal(bundleWith('https://gari.example.com').status, 0);
});
