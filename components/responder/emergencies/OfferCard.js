import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFER_LASTS } from '../../../domain/emergencies/matching.js';
import { SECOND } from '../../../domain/time.js';
import { useAnswerOffer } from '../../../hooks/responder/useDuty';
import { useCountdown } from '../../../hooks/useCountdown';
import { deviceMillis } from '../../../store/clock';
import { Distance } from '../../emergencies/Distance';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { IncidentFacts } from './IncidentFacts';

/** `receivedAt` is by this phone's clock, which need not agree with the server's. */
export function OfferCard({ offer, receivedAt }) {
  const { t } = useTranslation();
  const [secondsAtFirst] = useState(() => (receivedAt + offer.msLeft - deviceMillis()) / SECOND);
  const [seconds] = useCountdown(secondsAtFirst);
  const { accept, decline } = useAnswerOffer(offer.requestId);
  if (seconds === 0) return null;
  const timeLeft = t('emergencies.secondsLeft', { seconds });
  return (
    <Card>
      <Row>
        <Pill tone="bad" icon="warning" label={t('emergencies.offer')} />
      </Row>
      <Distance km={offer.distanceKm} />
      <IncidentFacts incident={offer} />
      <ProgressBar value={(seconds * SECOND) / OFFER_LASTS} tone="warning" label={timeLeft} />
      <Text variant="strong">{timeLeft}</Text>
      <Row>
        <Button grow variant="danger" label={t('common.decline')} onPress={decline} />
        <Button grow label={t('common.accept')} onPress={accept} />
      </Row>
    </Card>
  );
}
