import { useTranslation } from 'react-i18next';
import { PoliceCall } from '../../components/emergency/PoliceCall';
import { HelpOrCall } from '../../components/owner/emergency/HelpOrCall';
import { Screen } from '../../components/ui/Screen';

export default function EmergencyScreen({ AskForHelp }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.emergency')} footer={<PoliceCall />}>
      <HelpOrCall AskForHelp={AskForHelp} />
    </Screen>
  );
}
