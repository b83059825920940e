import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_INCIDENT } from '../../domain/emergencies/emergency.js';
import { useAskForHelp } from '../../hooks/owner/useAskForHelp';
import { useFollowedEmergencyId } from '../../hooks/useEmergency';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { CountdownSheet } from '../../components/owner/emergencies/CountdownSheet';
import { SendRequest } from '../../components/owner/emergencies/SendRequest';

/** From the countdown to the request's own screen. An open request is shown in place of a new one. */
export default function AskForHelp({ wasTapped, online, foreground }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, reading, send, openId: knownId } = useAskForHelp(DEFAULT_INCIDENT);
  const [followedId] = useFollowedEmergencyId();
  const [stage, setStage] = useState(wasTapped ? 'waiting' : 'idle');
  // A tap with no network waits for it. The countdown never runs unseen, as during a call to 112.
  const isFocused = useIsFocused();
  if (stage === 'waiting' && online && foreground && isFocused) setStage('countdown');
  const openId = knownId ?? followedId;
  const isCounting = stage === 'countdown' && !openId;

  const { mutate: locate } = reading;
  useEffect(() => {
    if (isCounting) locate();
  }, [isCounting, locate]);

  useEffect(() => {
    if (openId) navigation.replace('EmergencyRequest', { id: openId });
  }, [openId, navigation]);

  function cancel() {
    setStage('idle');
    navigation.goBack();
  }

  if (stage === 'confirmed') return <SendRequest reading={reading} send={send} online={online} />;
  if (isCounting) {
    return <CountdownSheet draft={draft} onCancel={cancel} onDone={() => setStage('confirmed')} />;
  }
  if (stage === 'waiting' && !openId) return <Text>{t('emergencies.sendsWhenOnline')}</Text>;
  if (!online || openId) return null;
  return (
    <Card>
      <Text>{t('emergencies.askHelp')}</Text>
      <Button icon="warning" label={t('emergencies.ask')} onPress={() => setStage('countdown')} />
    </Card>
  );
}
