import { useTranslation } from 'react-i18next';
import { CallButton } from '../ui/CallButton';

const POLICE = '112';

export function PoliceCall() {
  const { t } = useTranslation();
  const label = t('emergencies.police', { phone: POLICE });
  return <CallButton variant="emergency" phone={POLICE} label={label} />;
}
