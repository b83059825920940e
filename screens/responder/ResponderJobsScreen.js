import { useTranslation } from 'react-i18next';
import { EmergencyList } from '../../components/emergency/EmergencyList';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Screen } from '../../components/ui/Screen';

export default function ResponderJobsScreen() {
  const { t } = useTranslation();
  const empty = { title: t('emergency.noJobs'), message: t('emergency.offDutyHelp') };
  return (
    <ProviderGate role="responder">
      {() => (
        <Screen title={t('emergency.jobs')} scroll={false}>
          <EmergencyList as="responder" empty={empty} />
        </Screen>
      )}
    </ProviderGate>
  );
}
