import { useEffect } from 'react';
import { create } from 'zustand';
import { SECOND, toInstant } from '../domain/time.js';
import { currentMillis } from '../store/clock';
import { useConnection } from '../store/connection';
import { refreshPaths } from '../store/queryClient';
import { api } from '../utils/api';
import { currentPosition } from '../utils/location';
import { sendRealtime } from './useRealtimeEvent';

const PING_EVERY = 10 * SECOND;
const DUTY_POSITION_EVERY = 30 * SECOND;
const PAUSE_SHOWN_FOR = 20 * SECOND;

/** `problem` is why no position can be read; `pausedAt` is when the app last left the screen. */
export const useSharingState = create(() => ({ problem: null, pausedAt: null }));

async function send(requestId, position) {
  if (!requestId) await api.patch('/responder', position);
  else if (!sendRealtime('location.ping', { requestId, ...position })) {
    await api.post(`/emergencies/${requestId}/pings`, position);
  }
}

function share(requestId) {
  let stopped = false;
  // Without reports a responder drops out of the search, which the console must then say.
  const recheckDuty = () => !requestId && refreshPaths(['/responder']);
  async function report() {
    try {
      const position = await currentPosition({ quiet: true, timeoutMs: PING_EVERY });
      if (stopped) return;
      useSharingState.setState({ problem: null });
      // A failed report is not repeated: the next one is fresher.
      if (useConnection.getState().online) send(requestId, position).catch(recheckDuty);
    } catch (problem) {
      if (stopped) return;
      useSharingState.setState({ problem });
      recheckDuty();
    }
  }
  report();
  const ticker = setInterval(report, requestId ? PING_EVERY : DUTY_POSITION_EVERY);
  const forgetPause = () => useSharingState.setState({ pausedAt: null });
  const pauseTimer = setTimeout(forgetPause, PAUSE_SHOWN_FOR);
  return () => {
    stopped = true;
    clearInterval(ticker);
    clearTimeout(pauseTimer);
  };
}

/**
 * While `active`, reports this phone's position: as pings of a request or, with no `requestId`, to
 * keep a responder on duty. The app has no permission to do so from the background.
 */
export function usePositionSharing(active, requestId) {
  const foreground = useConnection((connection) => connection.foreground);
  useEffect(() => {
    if (!active) return undefined;
    if (foreground) return share(requestId);
    useSharingState.setState({ pausedAt: toInstant(currentMillis()) });
    return undefined;
  }, [active, requestId, foreground]);
  useEffect(
    () => (active ? () => useSharingState.setState(useSharingState.getInitialState()) : undefined),
    [active],
  );
}

/** Opens the phone's own dialogs for permission and location, where it still may. */
export async function askForPosition() {
  await currentPosition();
  useSharingState.setState({ problem: null });
}
