import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { listFiles } from './project.js';

const sharedScript = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/** A chunk only defines modules, by calling Metro's `__d`; none of their code runs here. */
function modulesIn(file) {
  const modules = [];
  const __d = (_factory, id, needs) => modules.push({ id, needs: Object.values(needs ?? {}) });
  runInNewContext(readFileSync(file, 'utf8'), { __d });
  return modules;
}

/**
 * Expo puts all that any two lazy chunks share into one more, and loads it before the first
 * screen. This takes it out of the page, and leaves word for utils/importLazily.cjs of its address
 * and of the chunks that do without it, such as the texts.
 */
export function deferSharedChunk(html, folder) {
  const [, address] = html.match(sharedScript) ?? [];
  if (!address) return html;

  const chunks = listFiles([path.join(folder, '_expo')]).filter((file) => file.endsWith('.js'));
  const shared = chunks.find((file) => address.endsWith(path.basename(file)));
  const sharedIds = new Set(modulesIn(shared).map(({ id }) => id));
  const standalone = chunks
    .filter((file) => !html.includes(path.basename(file)))
    .filter((file) => !modulesIn(file).some(({ needs }) => needs.some((id) => sharedIds.has(id))))
    .map((file) => path.basename(file));

  const note = `<meta name="shared-chunk" content="${address}" data-not-for="${standalone.join(' ')}">`;
  return html.replace(sharedScript, note);
}
