// What import() runs in the web build: see scripts/lib/deferSharedChunk.js.
// With its extension, this name is not replaced by the present file.
const importWithExpo = require('expo/internal/async-require-module.js');

module.exports = async (id, chunks, name) => {
  const shared = document.querySelector('meta[name="shared-chunk"]');
  const chunkName = chunks?.[id]?.split('/').pop();
  if (shared && !shared.dataset.notFor.split(' ').includes(chunkName)) {
    // Both download at once, but no module runs until both are here. Expo fetches each only once.
    importWithExpo.prefetch(id, chunks);
    await globalThis.__loadBundleAsync(shared.content);
  }
  return importWithExpo(id, chunks, name);
};
