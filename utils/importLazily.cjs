// What import() runs in the web build. Expo puts all that any two lazy screens share into one
// chunk, and would load it before the first screen; here it comes with the first lazy one.
// With its extension, this name is not replaced by the present file.
const importWithExpo = require('expo/internal/async-require-module.js');

module.exports = async (...target) => {
  const sharedChunk = document.querySelector('meta[name="shared-chunk"]')?.content;
  // Expo's loader fetches an address once, and again only after a failure.
  if (sharedChunk) await globalThis.__loadBundleAsync(sharedChunk);
  return importWithExpo(...target);
};
