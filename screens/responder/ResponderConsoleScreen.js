import { useTranslation } from 'react-i18next';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { DutyPanel } from '../../components/responder/emergencies/DutyPanel';
import { Screen } from '../../components/ui/Screen';

export default function ResponderConsoleScreen() {
  const { t } = useTranslation();
  return (
    <ProviderGate role="responder">
      {({ businessName }) => (
        <Screen
          title={t('emergencies.console')}
          subtitle={businessName}
          actions={[<NoticeBell key="notices" />]}
        >
          <DutyPanel />
        </Screen>
      )}
    </ProviderGate>
  );
}
