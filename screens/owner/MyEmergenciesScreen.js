import { useTranslation } from 'react-i18next';
import { EmergencyList } from '../../components/emergencies/EmergencyList';
import { Screen } from '../../components/ui/Screen';

export default function MyEmergenciesScreen() {
  const { t } = useTranslation();
  const empty = { title: t('emergencies.noRequests'), message: t('emergencies.noRequestsHelp') };
  return (
    <Screen title={t('emergencies.requests')} scroll={false}>
      <EmergencyList as="owner" empty={empty} />
    </Screen>
  );
}
