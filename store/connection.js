import { AppState } from 'react-native';
import { create } from 'zustand';
import { api, apiEvents } from '../utils/api';
import { ApiError, isUnanswered } from '../utils/ApiError.js';
import { watchLink } from '../utils/network';

// Longer than other requests may take: a slow line must not count as offline, where nothing syncs.
const PROBE_TIMEOUT_MS = 30_000;
const FIRST_PROBE_DELAY_MS = 2_000;
const LONGEST_PROBE_DELAY_MS = 30_000;

/** `online`: there is a link, and the server has not been found out of reach over it. */
export const useConnection = create(() => ({ online: true, socketOpen: false, foreground: true }));

let watching = false;
let linked = true;
let probing = false;
let probeTimer;
let probeDelay = FIRST_PROBE_DELAY_MS;

function setOnline(online) {
  clearTimeout(probeTimer);
  if (online) probeDelay = FIRST_PROBE_DELAY_MS;
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

/** A link with no data bundle looks connected. One failed request proves little, so we ask again. */
async function probe() {
  if (probing || !linked || !watching || !useConnection.getState().foreground) return;
  probing = true;
  const failure = await api.head('/health', { timeout: PROBE_TIMEOUT_MS }).then(
    () => null,
    (error) => error,
  );
  probing = false;
  if (!isUnanswered(failure) || !watching) return;
  setOnline(false);
  probeTimer = setTimeout(probe, probeDelay);
  probeDelay = Math.min(probeDelay * 2, LONGEST_PROBE_DELAY_MS);
}

export function requireConnection() {
  if (useConnection.getState().online) return;
  probe();
  throw new ApiError({ reason: 'offline' });
}

export function watchConnection() {
  watching = true;
  const appState = AppState.addEventListener('change', (state) => {
    useConnection.setState({ foreground: state !== 'background' });
    if (!useConnection.getState().online) probe();
  });
  const stops = [
    watchLink((hasLink) => {
      linked = hasLink;
      setOnline(hasLink);
    }),
    apiEvents.on('answered', () => setOnline(linked)),
    apiEvents.on('unanswered', probe),
  ];
  return () => {
    watching = false;
    clearTimeout(probeTimer);
    appState?.remove();
    stops.forEach((stop) => stop());
  };
}
