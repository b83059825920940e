import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { anyContact } from '../../../domain/desk.js';
import { useZodForm } from '../../../hooks/useZodForm';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const schema = z.object({ contact: anyContact });

/** One box for a number or an e-mail. `onSubmit` gets `{ phone }` or `{ email }`. */
export function ContactBox({ title, action, onSubmit }) {
  const { t } = useTranslation();
  const form = useZodForm({
    schema,
    defaults: { contact: '' },
    guard: false,
    onSubmit: ({ contact }) => onSubmit(contact),
  });
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <Form form={form}>
        <TextField name="contact" label={t('desk.contact')} keypad="email" submitOnEnter />
      </Form>
      <SubmitButton form={form} label={action} />
    </Card>
  );
}
