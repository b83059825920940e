import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useDuty } from '../hooks/responder/useDuty';
import { useEmergency, useFollowedEmergencyId } from '../hooks/useEmergency';
import { usePositionSharing } from '../hooks/usePositionSharing';
import { useSession } from '../store/session';
import { navigationRef, openLink } from '../utils/links';
import { toast } from './dialogs';

const isShowing = (name) => navigationRef.getCurrentRoute()?.name === name;
// A browser refuses, with an error, to vibrate for a page that nobody has touched.
const mayVibrate = () => globalThis.navigator?.userActivation?.hasBeenActive !== false;

function useOwnRequest() {
  const [id, setId, isLoaded] = useFollowedEmergencyId();
  const { data: request, error } = useEmergency(id);
  const hasEnded = Boolean(request?.endedAt) || error?.status === 404;
  usePositionSharing(Boolean(request) && !hasEnded, id);

  const reopen = useEffectEvent(() => id && isShowing('Home') && openLink(`emergencies/${id}`));
  useEffect(() => {
    if (isLoaded) reopen();
  }, [isLoaded]);

  const forget = useEffectEvent(() =>
    setId((current) => (current === id ? null : current)).catch(console.warn),
  );
  useEffect(() => {
    if (hasEnded) forget();
  }, [hasEnded]);
}

function useResponding() {
  const { t } = useTranslation();
  const enabled = useSession(({ user }) => Boolean(user?.roles?.includes('responder')));
  const { data, error } = useDuty({ enabled });
  const duty = error?.status === 403 ? undefined : data;
  usePositionSharing(Boolean(duty?.onDuty), duty?.requestId);

  const announce = useEffectEvent(() => {
    if (mayVibrate()) Vibration.vibrate();
    if (isShowing('ResponderConsole')) return;
    const onPress = () => openLink('responder');
    toast(t('emergencies.offer'), { tone: 'bad', icon: 'warning', onPress });
  });
  const offerEndsAt = duty?.offer?.expiresAt;
  useEffect(() => {
    if (offerEndsAt) announce();
  }, [offerEndsAt]);
}

/** Keeps an open request, or a responder's duty, going on whichever screen is shown. */
export default function EmergencyWatch() {
  useOwnRequest();
  useResponding();
  return null;
}
