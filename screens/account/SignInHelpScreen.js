import { useTranslation } from 'react-i18next';
import { SupportLine } from '../../components/account/signIn/SupportLine';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { CONTACT_WAIT_DAYS } from '../../domain/desk.js';
import { useSupportContact } from '../../hooks/account/useSupportContact';

const WAYS = ['replace', 'email', 'ask'];

export default function SignInHelpScreen() {
  const { t } = useTranslation();
  const contact = useSupportContact();
  return (
    <Screen title={t('support.lostSim')}>
      {WAYS.map((way) => (
        <Card key={way}>
          <Text variant="heading">{t(`lostSim.${way}.title`)}</Text>
          <Text>{t(`lostSim.${way}.help`, { days: CONTACT_WAIT_DAYS })}</Text>
        </Card>
      ))}
      <SupportLine />
      <CallButton phone={contact?.startsWith('+') && contact} />
    </Screen>
  );
}
