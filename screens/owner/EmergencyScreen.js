import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

const POLICE = '112';
const FIRE_AND_RESCUE = '114';

export default function EmergencyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.emergency')}>
      <Card>
        <Text>{t('emergency.callHelp')}</Text>
        <CallButton
          variant="emergency"
          phone={POLICE}
          label={t('emergency.police', { phone: POLICE })}
        />
        <CallButton
          phone={FIRE_AND_RESCUE}
          label={t('emergency.fire', { phone: FIRE_AND_RESCUE })}
        />
      </Card>
    </Screen>
  );
}
