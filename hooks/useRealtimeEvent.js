import { useEffect, useRef } from 'react';
import { onRealtime } from '../store/realtime';

export { RESYNC, sendRealtime } from '../store/realtime';

/** Calls `handler(data)` for each event of a type, or of any type in a list. */
export function useRealtimeEvent(types, handler) {
  const latestHandler = useRef(handler);
  useEffect(() => {
    latestHandler.current = handler;
  });

  const typeList = [types].flat().join(' ');
  useEffect(() => {
    if (!typeList) return undefined;
    const stops = typeList
      .split(' ')
      .map((type) => onRealtime(type, (data) => latestHandler.current(data)));
    return () => stops.forEach((stop) => stop());
  }, [typeList]);
}
