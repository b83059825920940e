import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RESYNC, useRealtimeEvent } from '../hooks/useRealtimeEvent';
import { useConnection, watchConnection } from '../store/connection';
import { openSocket } from '../store/openSocket';
import { queryClient, refreshLiveQueries } from '../store/queryClient';
import { startRealtime } from '../store/realtime';
import { sendRevocations } from '../store/revocations';
import { hearLaterEndings, refreshUser, useAccountId, watchSession } from '../store/session';
import { watchRecords } from '../store/vehicleRecords';

/** Starts the session, the connection and the events. Tests pass a scripted `realtime` transport. */
export function DataProvider({ realtime = openSocket, children }) {
  const accountId = useAccountId();
  const connected = useConnection(({ online, foreground }) => online && foreground);

  useEffect(() => watchConnection(), []);
  useEffect(() => watchRecords(), []);
  useEffect(() => watchSession(), []);

  useEffect(() => {
    if (!accountId) return undefined;
    return () =>
      queryClient.removeQueries({
        predicate: ({ queryHash }) => queryHash.includes(accountId),
      });
  }, [accountId]);

  useEffect(() => {
    if (!connected) return undefined;
    sendRevocations().catch(console.warn);
    hearLaterEndings().catch(console.warn);
    queryClient.invalidateQueries({}, { cancelRefetch: false });
    return accountId ? startRealtime(realtime) : undefined;
  }, [accountId, connected, realtime]);

  useRealtimeEvent(RESYNC, refreshLiveQueries);
  useRealtimeEvent('user.updated', refreshUser);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
