import { useTranslation } from 'react-i18next';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { DutyPanel } from '../../components/responder/DutyPanel';
import { Screen } from '../../components/ui/Screen';

export default function ResponderConsoleScreen() {
  const { t } = useTranslation();
  return (
    <ProviderGate role="responder">
      {({ businessName }) => (
        <Screen
          title={t('emergency.console')}
          subtitle={businessName}
          actions={[<NoticeBell key="notices" />]}
        >
          <DutyPanel />
        </Screen>
      )}
    </ProviderGate>
  );
}
