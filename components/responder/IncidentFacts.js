import { useTranslation } from 'react-i18next';
import { DetailRow } from '../ui/DetailRow';

export function IncidentFacts({ incident: { type, make, model, landmark } }) {
  const { t } = useTranslation();
  const vehicle = [make, model].filter(Boolean).join(' ');
  return (
    <>
      <DetailRow label={t('emergency.whatHappened')} value={t(`emergency.type.${type}`)} />
      {vehicle ? <DetailRow label={t('emergency.vehicle')} value={vehicle} /> : null}
      {landmark ? <DetailRow label={t('emergency.landmark')} value={landmark} /> : null}
    </>
  );
}
