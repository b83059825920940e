import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EMERGENCY } from '../../../constants/jobKinds';
import { toast } from '../../../context/dialogs';
import { RESPONDER_STEPS } from '../../../domain/emergencies/emergency.js';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { useFollowedEmergencyId } from '../../../hooks/useEmergency';
import { Distance, isAtLandmark } from '../../emergencies/Distance';
import { SharingNotice } from '../../emergencies/SharingNotice';
import { JobSteps } from '../../jobs/JobSteps';
import { MoveButtons } from '../../jobs/MoveButtons';
import { providerName } from '../../jobs/parties';
import { AskForReview } from '../../providers/AskForReview';
import { Rating } from '../../providers/Rating';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { RequestDetails } from './RequestDetails';

function NobodyFound({ request }) {
  const { t } = useTranslation();
  const move = useMoveJob(EMERGENCY);
  async function retry() {
    const { status } = await move(request.id, { status: 'searching' });
    if (status === 'unassigned') toast(t('emergencies.stillNobody'), { tone: 'warning' });
  }
  return (
    <Notice
      tone="bad"
      title={t('emergencies.unassigned')}
      message={t('emergencies.unassignedHelp')}
      action={{ label: t('emergencies.retry'), icon: 'refresh', onPress: retry }}
    />
  );
}

function Progress({ request }) {
  const { t } = useTranslation();
  if (request.status === 'unassigned') return <NobodyFound request={request} />;
  if (request.status !== 'searching') {
    return <JobSteps kind={EMERGENCY} job={request} path={RESPONDER_STEPS} />;
  }
  if (request.allDeclined) {
    return (
      <Notice
        tone="bad"
        title={t('emergencies.allDeclined')}
        message={t('emergencies.allDeclinedHelp')}
      />
    );
  }
  return (
    <Notice
      icon="search"
      title={t('emergencies.searching')}
      message={t('emergencies.searchingHelp')}
    />
  );
}

function Responder({ request }) {
  const { t } = useTranslation();
  const { provider, endedAt, distanceKm, responderPosition } = request;
  return (
    <Card>
      <Text variant="heading">{providerName(provider, t)}</Text>
      <Rating provider={provider} />
      {!endedAt && (
        <Distance km={distanceKm} isRough={isAtLandmark(request)} seenAt={responderPosition?.at} />
      )}
      <CallButton variant="accent" phone={provider.phone} label={t('emergencies.callResponder')} />
      {request.status === 'resolved' && (
        <AskForReview
          subjectType="emergency"
          subjectId={request.id}
          subtitle={provider.businessName}
        />
      )}
    </Card>
  );
}

export function OwnRequest({ request }) {
  const { t } = useTranslation();
  const { id, endedAt } = request;
  const [, setFollowedId] = useFollowedEmergencyId();
  const follow = useEffectEvent(() => setFollowedId(id).catch(console.warn));
  useEffect(() => {
    if (!endedAt) follow();
  }, [id, endedAt]);

  return (
    <>
      <Progress request={request} />
      {request.provider ? <Responder request={request} /> : null}
      {!endedAt && (
        <>
          <RequestDetails request={request} />
          <MoveButtons
            kind={EMERGENCY}
            job={request}
            moves={request.moves.filter((move) => move !== 'searching')}
          />
          <SharingNotice />
          <Text variant="caption">{t('emergencies.sharing')}</Text>
        </>
      )}
    </>
  );
}
