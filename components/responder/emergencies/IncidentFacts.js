import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../ui/DetailRow';

export function IncidentFacts({ incident: { type, make, model, landmark } }) {
  const { t } = useTranslation();
  const vehicle = [make, model].filter(Boolean).join(' ');
  return (
    <>
      <DetailRow label={t('emergencies.whatHappened')} value={t(`emergencies.type.${type}`)} />
      {vehicle ? <DetailRow label={t('emergencies.vehicle')} value={vehicle} /> : null}
      {landmark ? <DetailRow label={t('emergencies.landmark')} value={landmark} /> : null}
    </>
  );
}
