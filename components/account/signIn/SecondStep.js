import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../context/dialogs';
import { useSignIn } from '../../../hooks/account/useSignIn';
import { inTime } from '../../../utils/inTime.js';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { CodeForm } from './CodeForm';
import { VehicleProofForm } from './VehicleProofForm';

/** Follows a right code that does not open an account by itself. It shows nothing of that account. */
export function SecondStep({ contact, refusal }) {
  const { t } = useTranslation();
  const { takeStep, requestProofCode } = useSignIn();
  const { ticket, method = 'undo' } = refusal.params;
  const [step, setStep] = useState(method);
  const [delivery, setDelivery] = useState(null);
  const held = { ...contact, ticket };

  const prove = (proof) =>
    takeStep('proof', { ...held, ...proof }).catch((error) => {
      if (error.reason !== 'no_proof_left') throw error;
      setStep('spent');
    });

  const sendCode = () => inTime(requestProofCode(held).then((sent) => setDelivery(sent.delivery)));

  async function startAfresh() {
    const agrees = await confirm({
      title: t('account.proof.afreshTitle'),
      message: t(step === 'undo' ? 'account.proof.afreshNoUndo' : 'account.proof.afreshHelp'),
      confirmLabel: t('account.proof.afresh'),
    });
    if (agrees) await inTime(takeStep('fresh-start', held));
  }

  const awaitsCode = step === 'email' && delivery;
  return (
    <>
      {awaitsCode ? (
        <CodeForm
          to={t('account.proof.itsEmail')}
          firstDelivery={delivery}
          requestCode={() => requestProofCode(held)}
          verifyCode={(_, code) => prove({ code })}
        />
      ) : (
        <Notice
          title={t(step === 'undo' ? 'account.proof.removed' : 'account.proof.unused')}
          message={t(`account.proof.help.${step}`)}
        />
      )}
      {step === 'email' && !delivery && (
        <Button label={t('account.code.send')} onPress={sendCode} />
      )}
      {step === 'vehicle' && <VehicleProofForm prove={prove} />}
      {step === 'undo' && (
        <Button label={t('account.proof.undo')} onPress={() => inTime(takeStep('undo', held))} />
      )}
      <Button variant="quiet" label={t('account.proof.afresh')} onPress={startAfresh} />
    </>
  );
}
