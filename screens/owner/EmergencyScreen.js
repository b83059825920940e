import { useTranslation } from 'react-i18next';
import { PoliceCall } from '../../components/emergencies/PoliceCall';
import { HelpOrCall } from '../../components/owner/emergencies/HelpOrCall';
import { Screen } from '../../components/ui/Screen';

export default function EmergencyScreen({ AskForHelp }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.emergency')} footer={<PoliceCall />}>
      <HelpOrCall AskForHelp={AskForHelp} />
    </Screen>
  );
}
