import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';

export function ConfirmationWarning({ record: { attestation } }) {
  const { t } = useTranslation();
  if (!attestation) return null;
  const garage = attestation.garageName ?? t('attestations.someGarage');
  return <Notice tone="neutral" message={t('attestations.warning', { garage })} />;
}
