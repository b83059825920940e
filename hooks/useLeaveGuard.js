import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Asks before the screen is left by any way back, or its browser tab is closed. */
export function useLeaveGuard({ shouldAsk, ask }) {
  const navigation = useContext(NavigationContext);

  const onRemove = useEffectEvent(async (event) => {
    if (!shouldAsk()) return;
    event.preventDefault();
    if (await ask()) navigation.dispatch(event.data.action);
  });
  const onUnload = useEffectEvent((event) => {
    if (shouldAsk()) event.preventDefault();
  });

  useEffect(
    () => navigation?.addListener('beforeRemove', (event) => onRemove(event)),
    [navigation],
  );

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const listener = (event) => onUnload(event);
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, []);
}
