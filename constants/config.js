/** The server's address, written into the bundle. metro.config.cjs refuses a release without one. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);
