/** The server's address. Expo writes EXPO_PUBLIC_API_URL into the bundle when it is built. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);
