// Expo puts what lazy chunks share in one more chunk, and would load it before the first screen.
// The build names it in a <meta> instead, and here it is fetched ahead of the first that needs it.
import 'expo';

const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
// Metro's hook for `import()`, which Expo fills with a loader that fetches each file once.
const loadChunk = globalThis.__loadBundleAsync;

globalThis.__loadBundleAsync = async (path) => {
  if (sharedChunk && !path.includes('/firstTexts-')) await loadChunk(sharedChunk);
  return loadChunk(path);
};
