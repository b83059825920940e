import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/account/signIn/CodeForm';
import { Screen } from '../../components/ui/Screen';
import { useSignIn } from '../../hooks/account/useSignIn';

export default function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, email, delivery } = route.params ?? {};
  const { requestCode, verifyCode } = useSignIn();
  const startAgain = () => navigation.popTo('SignIn');
  return (
    <Screen title={t('account.code.title')} back={startAgain}>
      <CodeForm
        contact={phone ? { phone } : { email: email ?? '' }}
        firstDelivery={delivery}
        requestCode={requestCode}
        verifyCode={verifyCode}
        onChangeContact={startAgain}
      />
    </Screen>
  );
}
