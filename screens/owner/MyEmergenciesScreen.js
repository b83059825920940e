import { useTranslation } from 'react-i18next';
import { EmergencyList } from '../../components/emergency/EmergencyList';
import { Screen } from '../../components/ui/Screen';

export default function MyEmergenciesScreen() {
  const { t } = useTranslation();
  const empty = { title: t('emergency.noRequests'), message: t('emergency.noRequestsHelp') };
  return (
    <Screen title={t('emergency.requests')} scroll={false}>
      <EmergencyList as="owner" empty={empty} />
    </Screen>
  );
}
