const LOOK_FOR_VERSION_MS = 60 * 60 * 1000;
const RETRY_MS = 2000;
const QUIET_MS = 30 * 1000;
const IN_USE_LOCK = 'tab-in-use';

let lastTouchedAt = null;
let releaseInUseLock = null;

/** Whether a reload would now cost the user nothing. */
function isIdle() {
  if (lastTouchedAt === null) return true;
  // Screens lower in the stack stay in the document, so their forms count too.
  if (document.querySelector('input, textarea, [aria-modal="true"]')) return false;
  return document.hidden || performance.now() - lastTouchedAt > QUIET_MS;
}

function whenIdle(action) {
  if (isIdle()) action();
  else setTimeout(whenIdle, RETRY_MS, action);
}

// A new version drops the old one's lazy screens, so a tab in use holds it back for all tabs.
function noteTouch() {
  lastTouchedAt = performance.now();
  if (releaseInUseLock) return;
  const released = new Promise((resolve) => (releaseInUseLock = resolve));
  navigator.locks.request(IN_USE_LOCK, { mode: 'shared' }, () => released);
  setTimeout(whenIdle, RETRY_MS, () => {
    releaseInUseLock();
    releaseInUseLock = null;
  });
}

function switchToWaitingVersion(registration) {
  if (!registration.waiting) return;
  navigator.locks.request(IN_USE_LOCK, { ifAvailable: true }, (lock) => {
    if (lock) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  });
}

async function register() {
  const registration = await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`);
  // A browser under automation may refuse by answering with nothing.
  if (!registration) return;
  // Offline the look-up fails, and the next one tries again.
  const lookForVersion = () => registration.update().catch(() => {});
  setInterval(lookForVersion, LOOK_FOR_VERSION_MS);
  window.addEventListener('online', lookForVersion);
  document.addEventListener('visibilitychange', () => document.hidden || lookForVersion());

  switchToWaitingVersion(registration);
  setInterval(switchToWaitingVersion, RETRY_MS, registration);
}

/** Makes the web app start offline, and take new versions at a moment when nothing can be lost. */
export function installWebApp() {
  // Browsers offer both only on HTTPS and localhost.
  if (__DEV__ || !navigator.serviceWorker || !navigator.locks) return;

  for (const type of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(type, noteTouch, { capture: true, passive: true });
  }
  // A share that has just been opened is in use before any touch.
  if (window.location.hash === '#shared') noteTouch();
  let isControlled = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) whenIdle(() => window.location.reload());
    isControlled = true;
  });

  // Storing the whole app waits for the first screen, with which it would share a slow line.
  const start = () => register().catch((error) => console.warn('No offline start:', error));
  if (document.readyState === 'complete') start();
  else window.addEventListener('load', start);
}

/** Asks the browser not to clear the site's data when it is unused or the disk runs low. */
export function askForLastingStorage() {
  navigator.storage?.persist?.().catch(console.warn);
}

/** An iPhone or iPad erases a site after seven days without a visit, but not a Home Screen app. */
export function needsHomeScreen() {
  const { userAgent, maxTouchPoints, standalone } = navigator;
  // An iPad calls itself a Mac.
  const isIos =
    /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);
  return isIos && !standalone;
}
