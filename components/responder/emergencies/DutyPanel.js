import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../context/dialogs';
import { useDuty, useSetOnDuty } from '../../../hooks/responder/useDuty';
import { useEmergency } from '../../../hooks/useEmergency';
import { useConnection } from '../../../store/connection';
import { SharingNotice } from '../../emergencies/SharingNotice';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SwitchRow } from '../../ui/SwitchRow';
import { OfferCard } from './OfferCard';
import { ResponderEmergency } from './ResponderEmergency';

function DutySwitch({ onDuty }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useSetOnDuty();
  return (
    <Card>
      <SwitchRow
        label={t('emergencies.onDuty')}
        hint={isPending && !onDuty ? t('emergencies.locating') : t('emergencies.onDutyHelp')}
        value={onDuty}
        disabled={isPending}
        onChange={(next) => mutate(next, { onError: showError })}
      />
    </Card>
  );
}

function OnDuty({ duty: { offer, requestId, getsOffers }, receivedAt }) {
  const { t } = useTranslation();
  const job = useEmergency(requestId);
  const online = useConnection((connection) => connection.online);
  // A screen that sleeps puts the app in the background.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (requestId) {
    return (
      <QueryState query={job}>{(request) => <ResponderEmergency request={request} />}</QueryState>
    );
  }
  if (offer) return <OfferCard key={offer.expiresAt} offer={offer} receivedAt={receivedAt} />;
  if (!getsOffers || !online) {
    return (
      <Notice
        tone="bad"
        title={t('emergencies.noOffers')}
        message={t('emergencies.noOffersHelp')}
      />
    );
  }
  return (
    <EmptyState
      icon="radio-outline"
      title={t('emergencies.waiting')}
      message={t('emergencies.waitingHelp')}
    />
  );
}

export function DutyPanel() {
  const { t } = useTranslation();
  const query = useDuty();
  return (
    <QueryState query={query}>
      {(duty) => (
        <>
          {/* An offer lasts 30 seconds, so nothing may push its buttons off a small screen. */}
          {!duty.requestId && !duty.offer && <DutySwitch onDuty={duty.onDuty} />}
          {!duty.offer && <SharingNotice />}
          {duty.onDuty ? (
            <OnDuty duty={duty} receivedAt={query.dataUpdatedAt} />
          ) : (
            <EmptyState
              icon="moon-outline"
              title={t('emergencies.offDuty')}
              message={t('emergencies.offDutyHelp')}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
