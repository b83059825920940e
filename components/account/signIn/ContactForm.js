import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { email, phone } from '../../../domain/fields.js';
import { useZodForm } from '../../../hooks/useZodForm';
import { inTime } from '../../../utils/inTime.js';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { PhoneField } from '../../ui/PhoneField';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const SCHEMAS = { phone: z.object({ phone }), email: z.object({ email }) };
// After these, a code may be on the phone all the same.
const MAY_HAVE_A_CODE = ['too_many_codes', 'code_unconfirmed', 'timeout', 'no_answer'];

/** Asks for a code. `onSent(contact, delivery)` follows, with no delivery for an earlier code. */
export function ContactForm({ kind, initial = '', hint, requestCode, onSent }) {
  const { t } = useTranslation();
  const [stalled, setStalled] = useState(null);
  const isWaiting = useRef(false);
  useEffect(() => () => void (isWaiting.current = false), []);

  function goOn(contact, delivery) {
    isWaiting.current = false;
    setStalled(null);
    onSent(contact, delivery);
  }

  const form = useZodForm({
    schema: SCHEMAS[kind],
    defaults: { [kind]: initial },
    guard: false,
    // The retry message does not end the request: a late answer still leads on.
    async onSubmit(contact, { getValues }) {
      setStalled(null);
      isWaiting.current = true;
      const typed = getValues(kind);
      const sent = requestCode(contact).then(({ delivery }) => {
        if (isWaiting.current && getValues(kind) === typed) goOn(contact, delivery);
      });
      await inTime(sent).catch((error) => {
        if (MAY_HAVE_A_CODE.includes(error.reason)) setStalled(contact);
        throw error;
      });
    },
  });
  const field = { name: kind, label: t(`account.contact.${kind}`), hint, submitOnEnter: true };
  return (
    <Form form={form}>
      {kind === 'phone' ? <PhoneField {...field} /> : <TextField keypad="email" {...field} />}
      <SubmitButton form={form} label={t('account.code.send')} />
      {stalled ? (
        <Button variant="link" label={t('account.code.haveOne')} onPress={() => goOn(stalled)} />
      ) : null}
    </Form>
  );
}
