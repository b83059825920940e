import { expoExport } from './expoExport.js';
import { inRoot } from './project.js';

/** Exports a phone's bundle and assets, which needs no native SDK, and returns their folder. */
export function exportForPhone(platform) {
  const folder = inRoot('dist', platform);
  // Hermes ships its Linux compiler for x64 only.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasCompiler) console.warn(`No Hermes compiler here: exporting ${platform} as JavaScript.`);
  // This export is only checked and weighed, so it needs no real server.
  const env = {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://gari.example.com',
  };
  expoExport({ platform, folder, env, shake: true, flags: hasCompiler ? [] : ['--no-bytecode'] });
  return folder;
}
