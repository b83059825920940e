import { runTool } from './run.js';

export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const treeShaking = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

export function expoExport({ platforms, folder, shake, flags = [] }) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  runTool('expo', ['export', ...targets, '--output-dir', folder, ...flags], {
    env: { ...expoEnv, ...(shake && treeShaking) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
