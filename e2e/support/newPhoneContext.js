const locales = { en: 'en-GB', sw: 'sw-TZ' };

function storedSession(server, { user, accessToken, refreshToken }) {
  const value = JSON.stringify({ userId: user.id, accessToken, refreshToken });
  const localStorage = [{ name: 'session', value }];
  return { cookies: [], origins: [{ origin: new URL(server.url).origin, localStorage }] };
}

/**
 * A browser context like a small phone in Tanzania, signed in if there is an `account`.
 * Options other than `language` are Playwright's own for a context.
 */
export async function newPhoneContext(browser, server, account, { language, ...options } = {}) {
  if (account && language) await account.patch('/me', { language });
  return browser.newContext({
    baseURL: server.url,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: locales[language ?? 'en'],
    timezoneId: 'Africa/Dar_es_Salaam',
    serviceWorkers: 'block',
    permissions: options.geolocation ? ['geolocation'] : [],
    storageState: account ? storedSession(server, account) : undefined,
    ...options,
  });
}
