import { useTranslation } from 'react-i18next';
import { EMERGENCY } from '../../../constants/jobKinds';
import { confirm } from '../../../context/dialogs';
import { RESPONDER_STEPS } from '../../../domain/emergencies/emergency.js';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { Distance, isAtLandmark } from '../../emergencies/Distance';
import { JobSteps } from '../../jobs/JobSteps';
import { MoveButtons } from '../../jobs/MoveButtons';
import { customerName } from '../../jobs/parties';
import { PinMap } from '../../places/PinMap';
import { Button } from '../../ui/Button';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { IncidentFacts } from './IncidentFacts';

export function ResponderEmergency({ request, onDropped }) {
  const { t } = useTranslation();
  const move = useMoveJob(EMERGENCY);
  const { id, owner, plate, endedAt, ownerPosition, responderPosition } = request;
  const name = customerName(owner, t);
  const isRough = isAtLandmark(request);
  const spot = isRough ? null : ownerPosition;

  async function dropOut() {
    const agreed = await confirm({
      title: t('emergencies.dropOut'),
      message: t('emergencies.dropOutHelp'),
      cancelLabel: t('jobs.keep'),
      danger: true,
    });
    if (!agreed) return;
    await move(id, { status: 'searching' });
    onDropped?.();
  }

  return (
    <>
      <JobSteps kind={EMERGENCY} job={request} path={RESPONDER_STEPS} />
      <Card>
        <Row between wrap>
          <Text variant="heading">{name}</Text>
          {plate ? <Plate plate={plate} /> : null}
        </Row>
        {!endedAt && (
          <Distance km={request.distanceKm} isRough={isRough} seenAt={ownerPosition?.at} />
        )}
        <IncidentFacts incident={request} />
        {spot ? (
          <DetailRow label={t('emergencies.coordinates')}>
            <Text selectable>{`${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}`}</Text>
          </DetailRow>
        ) : null}
        <MoveButtons
          kind={EMERGENCY}
          job={request}
          moves={request.moves.filter((status) => status !== 'searching')}
        />
        <CallButton phone={owner.phone} label={t('emergencies.callOwner')} />
        {!endedAt && !owner.phone && <Text color="secondary">{t('emergencies.noPhone')}</Text>}
      </Card>
      {spot ? (
        <PinMap
          height={220}
          pins={[{ id, lat: spot.lat, lng: spot.lng, label: name }]}
          origin={responderPosition}
          originLabel={t('emergencies.you')}
        />
      ) : null}
      {!endedAt && <Button variant="danger" label={t('emergencies.dropOut')} onPress={dropOut} />}
    </>
  );
}
