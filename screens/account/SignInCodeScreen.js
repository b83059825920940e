import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/account/signIn/CodeForm';
import { SecondStep } from '../../components/account/signIn/SecondStep';
import { Screen } from '../../components/ui/Screen';
import { useSignIn } from '../../hooks/account/useSignIn';

export default function SignInCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, email, delivery } = route.params ?? {};
  const contact = phone ? { phone } : { email: email ?? '' };
  const { requestCode, verifyCode } = useSignIn();
  const [refusal, setRefusal] = useState(null);
  const startAgain = () => navigation.popTo('SignIn');

  const verify = (...given) =>
    verifyCode(...given).catch((error) => {
      if (!error.params?.ticket) throw error;
      setRefusal(error);
    });

  return (
    <Screen title={t(refusal ? 'account.proof.title' : 'account.code.title')} back={startAgain}>
      {refusal ? (
        <SecondStep contact={contact} refusal={refusal} />
      ) : (
        <CodeForm
          contact={contact}
          firstDelivery={delivery}
          requestCode={requestCode}
          verifyCode={verify}
          onChangeContact={startAgain}
        />
      )}
    </Screen>
  );
}
