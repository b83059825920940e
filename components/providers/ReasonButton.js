import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../context/dialogs';
import { withReason } from '../../domain/desk.js';
import { useZodForm } from '../../hooks/useZodForm';
import { Button } from '../ui/Button';
import { Form } from '../ui/Form';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

function ReasonSheet({ title, help, done, more, onSend, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: withReason.extend(more?.shape ?? {}),
    defaults: { reason: '', ...more?.defaults },
    async onSubmit(values) {
      await onSend(values);
      onClose();
      if (done) toast(done);
    },
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      form={form}
      title={title}
      footer={<SubmitButton form={form} variant="dark" label={t('common.confirm')} />}
    >
      <Text>{help}</Text>
      <Form form={form}>
        {more?.fields}
        <TextField name="reason" label={t('common.reason')} multiline />
      </Form>
    </Sheet>
  );
}

/** A button that asks why before `onSend({ reason })`. `more` is `{ shape, defaults, fields }`. */
export function ReasonButton({ help, done, more, onSend, ...button }) {
  const [isAsking, setAsking] = useState(false);
  const sheet = { title: button.label, help, done, more, onSend };
  return (
    <>
      <Button variant="quiet" {...button} onPress={() => setAsking(true)} />
      {isAsking ? <ReasonSheet {...sheet} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
