// What other apps share, which public/shareTarget.js keeps, and what is dropped or pasted.
import { ApiError } from './ApiError.js';

const WAITING = 'incoming';

// Read before the navigator rewrites the address.
let hasShareFailed = window.location.hash === '#share-failed';
const given = [];

const carriesFiles = ({ dataTransfer }) => dataTransfer.types.includes('Files');

/** Calls `onArrival` now and whenever something may have come. Returns the way to stop. */
export function watchIncoming({ now, onArrival, onError }) {
  function give(event, files, text) {
    event.preventDefault();
    given.push({ at: now(), files, text, isDropped: true });
    onArrival();
  }
  const listeners = Object.entries({
    // Else the browser would leave the app to show the file.
    dragover: (event) => carriesFiles(event) && event.preventDefault(),
    drop: (event) => carriesFiles(event) && give(event, [...event.dataTransfer.files]),
    paste(event) {
      const text = event.clipboardData.getData('text/plain').trim();
      const files = [...event.clipboardData.files];
      // Text from a spreadsheet comes with a picture of itself.
      if (text && event.target.closest?.('input, textarea')) return;
      if (text || files.length > 0) give(event, files, text);
    },
  });
  for (const [type, listener] of listeners) window.addEventListener(type, listener);
  if (hasShareFailed) onError(new ApiError({ reason: 'share_failed' }));
  hasShareFailed = false;
  onArrival();
  return () => listeners.forEach(([type, listener]) => window.removeEventListener(type, listener));
}

// Browsers offer `caches` only on HTTPS and localhost.
async function keptShares() {
  if (!(await window.caches?.has(WAITING))) return [];
  const cache = await caches.open(WAITING);
  return (await cache.keys()).map((key) => ({ cache, key }));
}

export const hasIncoming = async () => given.length > 0 || (await keptShares()).length > 0;

/** What waits, once: each `{ at, files, text, isDropped }`, with files for `readyFile`. */
export async function takeIncoming() {
  const taken = given.splice(0);
  for (const { cache, key } of await keptShares()) {
    const form = await (await cache.match(key))?.formData();
    // Of two tabs, only one deletes it.
    if (!(await cache.delete(key))) continue;
    taken.push({
      at: Number(new URL(key.url).searchParams.get('at')),
      files: form.getAll('files').filter((file) => file.name),
      text: form.get('text'),
    });
  }
  return taken;
}
