// A browser has no keychain. The origin's own storage is what all its tabs share.
export const secrets = {
  get: async (key) => JSON.parse(localStorage.getItem(key)),
  set: async (key, value) => localStorage.setItem(key, JSON.stringify(value)),
  remove: async (key) => localStorage.removeItem(key),
};
