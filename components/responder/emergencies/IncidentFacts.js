import { useTranslation } from 'react-i18next';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { DetailRow } from '../../ui/DetailRow';

export function IncidentFacts({ incident: { type, make, model, landmark } }) {
  const { t } = useTranslation();
  const vehicle = makeAndModel({ make, model });
  return (
    <>
      <DetailRow label={t('emergencies.whatHappened')} value={t(`emergencies.type.${type}`)} />
      {vehicle ? <DetailRow label={t('emergencies.vehicle')} value={vehicle} /> : null}
      {landmark ? <DetailRow label={t('emergencies.landmark')} value={landmark} /> : null}
    </>
  );
}
