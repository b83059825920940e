import { runTool } from './run.js';

const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const treeShaking = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

export function expoExport({ platform, folder, shake, flags = [], env }) {
  runTool('expo', ['export', '--platform', platform, '--output-dir', folder, ...flags], {
    env: { ...expoEnv, ...env, EXPORT_PLATFORM: platform, ...(shake && treeShaking) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
