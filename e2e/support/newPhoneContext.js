const locales = { en: 'en-GB', sw: 'sw-TZ' };

// Runs in the page, on the first load only, so that signing out lasts. Playwright's `storageState`
// would open a page of its own for this.
function storeSessionOnce({ origin, session }) {
  if (location.origin !== origin || localStorage.getItem('wasSignedIn')) return;
  localStorage.setItem('wasSignedIn', 'true');
  localStorage.setItem('session', JSON.stringify(session));
}

// Runs in the page. A test clicks faster than anyone can, which the app would take for double taps,
// so each single click is dated a second later. `dblclick` and `tap` keep their own times.
function clickAtHumanPace() {
  let delay = 0;
  function postdate(event) {
    if (event.pointerType === 'mouse' && event.detail === 1) delay += 1000;
    Object.defineProperty(event, 'timeStamp', {
      value: event.timeStamp + delay,
      configurable: true,
    });
  }
  addEventListener('click', postdate, true);
}

/**
 * A browser context like a small phone in Tanzania, signed in if there is an `account`.
 * Options other than `language` are Playwright's own for a context.
 */
export async function newPhoneContext(browser, server, account, { language, ...options } = {}) {
  if (account && language) await account.patch('/me', { language });
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: locales[language ?? 'en'],
    timezoneId: 'Africa/Dar_es_Salaam',
    serviceWorkers: 'block',
    permissions: options.geolocation ? ['geolocation'] : [],
    ...options,
  });
  await context.addInitScript(clickAtHumanPace);
  if (account) {
    const { user, accessToken, refreshToken } = account;
    const session = { userId: user.id, accessToken, refreshToken };
    await context.addInitScript(storeSessionOnce, { origin: new URL(server.url).origin, session });
  }
  return context;
}
