/**
 * Expo puts what any two lazy screens share into one chunk, and would load it before the first
 * screen. The web build takes it out of the page, and here it is loaded ahead of any lazy chunk.
 */
export function deferSharedChunk() {
  const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
  if (!sharedChunk) return;
  // Expo's loader fetches each address once, and again only after a failure.
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (chunk) => load(sharedChunk).then(() => load(chunk));
}
