import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import appConfig from '../../app.config.js';
import { inRoot, listFiles } from './project.js';

const base = appConfig.experiments.baseUrl;

// utils/sharedChunk.web.js fetches it when a lazy screen needs it.
const SHARED_CHUNK = /<script src="([^"]*\/__common-\w+\.js)" defer><\/script>/;

async function completePage(folder) {
  const page = path.join(folder, 'index.html');
  const preloads = listFiles([folder])
    .filter((file) => file.endsWith('.woff2'))
    .map((file) => `${base}/${path.relative(folder, file).replaceAll(path.sep, '/')}`)
    .map((url) => `<link rel="preload" href="${url}" as="font" type="font/woff2" crossorigin>`);
  const exported = await readFile(page, 'utf8');
  const [script = '', url] = exported.match(SHARED_CHUNK) ?? [];
  const shared = url ? `<meta name="shared-chunk" content="${url}">` : '';
  const html = exported
    .replace(script, '')
    .replace('</head>', `${preloads.join('')}${shared}</head>`)
    .replace('<!-- mark -->', await readFile(inRoot('assets/mark.svg'), 'utf8'));
  await writeFile(page, html);
}

async function writeServiceWorker(folder, { quick }) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where libraries' images are exported to.
    globIgnores: [],
    swDest: path.join(folder, 'sw.js'),
    importScripts: ['shareTarget.js'],
    navigateFallback: `${base}/index.html`,
    // Names with a content hash may come from the browser's cache, and are not fetched twice.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    disableDevLogs: true,
    mode: quick ? 'development' : 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not start offline: ${warnings}`);
}

async function precompress(folder, { quick }) {
  const encoders = { gz: promisify(gzip), ...(!quick && { br: promisify(brotliCompress) }) };
  const texts = listFiles([folder]).filter((file) => /\.(js|css|html|json)$/.test(file));
  await Promise.all(
    texts.flatMap((file) =>
      Object.entries(encoders).map(async ([extension, encode]) =>
        writeFile(`${file}.${extension}`, await encode(await readFile(file))),
      ),
    ),
  );
}

/** Turns Expo's export into an installable app that starts offline. */
export async function finishWebExport(folder, options) {
  await rm(path.join(folder, 'metadata.json'), { force: true });
  await completePage(folder);
  await writeServiceWorker(folder, options);
  await precompress(folder, options);
}
