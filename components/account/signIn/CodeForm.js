import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { fonts } from '../../../constants/theme';
import { toast } from '../../../context/dialogs';
import { CODE_LIFE_MINUTES, oneTimeCode } from '../../../domain/account.js';
import { formatPhone } from '../../../domain/contact.js';
import { useCountdown } from '../../../hooks/useCountdown';
import { useZodForm } from '../../../hooks/useZodForm';
import { inTime } from '../../../utils/inTime.js';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const schema = z.object({ code: oneTimeCode });
const RESEND_AFTER_SECONDS = 30;

const shown = ({ phone, email }) => (phone ? formatPhone(phone).replaceAll(' ', '\u00a0') : email);

/** Takes the code that went to `contact`, or where `to` says, and sends it off as soon as it is whole. */
export function CodeForm({ contact, to, firstDelivery, requestCode, verifyCode, onChangeContact }) {
  const { t } = useTranslation();
  const [delivery, setDelivery] = useState(firstDelivery);
  const [seconds, restart] = useCountdown(RESEND_AFTER_SECONDS);
  const form = useZodForm({
    schema,
    defaults: { code: '' },
    guard: false,
    // The retry message does not end the request: a late answer still counts.
    onSubmit({ code }, { getValues, setError }) {
      const typed = getValues('code');
      const verified = verifyCode(contact, code);
      verified.catch(({ fields, params }) => {
        if (!fields?.code || getValues('code') !== typed) return;
        setError('code', { type: 'server', message: fields.code, params });
      });
      return inTime(verified);
    },
  });
  const whole = oneTimeCode.safeParse(useWatch({ control: form.control, name: 'code' })).data;
  const submit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (whole) submit();
  }, [whole]);

  async function resend() {
    setDelivery((await inTime(requestCode(contact))).delivery);
    form.reset();
    restart();
    toast(t('account.code.resent'));
  }

  const whereItWent = [`account.code.delivery.${delivery}`, 'account.code.delivery.earlier'];
  return (
    <>
      <Notice message={t(whereItWent, { to: to ?? shown(contact) })} />
      <Card>
        <Form form={form}>
          <TextField
            name="code"
            keypad="code"
            label={t('account.code.label')}
            hint={t('account.code.life', { minutes: CODE_LIFE_MINUTES })}
            autoFocus
            submitOnEnter
            style={styles.code}
          />
          <SubmitButton form={form} label={t('common.continue')} />
        </Form>
      </Card>
      <Button
        variant="quiet"
        label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
        disabled={seconds > 0}
        onPress={resend}
      />
      {contact && (
        <Button
          variant="link"
          label={contact.phone ? t('account.code.otherPhone') : t('account.code.otherEmail')}
          onPress={onChangeContact}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.heavy,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
