import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Asks before the screen is left by any way back, or its browser tab is closed. */
export function useLeaveGuard(guard) {
  const navigation = useContext(NavigationContext);
  const latest = useRef(guard);
  useEffect(() => {
    latest.current = guard;
  });

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', async (event) => {
        if (!latest.current.shouldAsk()) return;
        event.preventDefault();
        if (await latest.current.ask()) navigation.dispatch(event.data.action);
      }),
    [navigation],
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const warn = (event) => {
      if (latest.current.shouldAsk()) event.preventDefault();
    };
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, []);
}
