import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeScreenHint } from '../../components/account/HomeScreenHint';
import { ContactForm } from '../../components/account/signIn/ContactForm';
import { EndingNotice } from '../../components/account/signIn/EndingNotice';
import { SupportLine } from '../../components/account/signIn/SupportLine';
import { WelcomeHeader } from '../../components/account/signIn/WelcomeHeader';
import { DemoAccounts } from '../../components/optionalDemo';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { CONTACT_KINDS } from '../../domain/account.js';
import { useSignIn } from '../../hooks/account/useSignIn';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { requestCode } = useSignIn();
  const [kind, setKind] = useState('phone');
  const kinds = CONTACT_KINDS.map((value) => ({ value, label: t(`account.signIn.by.${value}`) }));
  const askForCode = (contact, delivery) =>
    navigation.navigate('SignInCode', { ...contact, ...(delivery && { delivery }) });

  return (
    <Screen header={<WelcomeHeader />}>
      <EndingNotice />
      <DemoAccounts />
      <Card>
        <Text variant="heading">{t('account.signIn.title')}</Text>
        <SegmentedControl options={kinds} value={kind} onChange={setKind} />
        <ContactForm
          key={kind}
          kind={kind}
          hint={t('account.signIn.help')}
          requestCode={requestCode}
          onSent={askForCode}
        />
      </Card>
      <Button
        variant="link"
        label={t('support.lostSim')}
        onPress={() => navigation.navigate('SignInHelp')}
      />
      <SupportLine />
      <HomeScreenHint />
    </Screen>
  );
}
