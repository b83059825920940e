import { useTranslation } from 'react-i18next';
import { CallButton } from '../ui/CallButton';

const FIRE_AND_RESCUE = '114';

export function FireCall() {
  const { t } = useTranslation();
  const label = t('emergencies.fire', { phone: FIRE_AND_RESCUE });
  return <CallButton phone={FIRE_AND_RESCUE} label={label} />;
}
