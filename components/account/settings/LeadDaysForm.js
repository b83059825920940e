import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../../context/dialogs';
import { profileShape } from '../../../domain/account.js';
import { useUpdateProfile, useUser } from '../../../hooks/account/useProfile';
import { useZodForm } from '../../../hooks/useZodForm';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const schema = z.object({ reminderLeadDays: profileShape.reminderLeadDays });

export function LeadDaysForm() {
  const { t } = useTranslation();
  const { reminderLeadDays } = useUser();
  const { mutateAsync } = useUpdateProfile();
  const form = useZodForm({
    schema,
    defaults: { reminderLeadDays },
    async onSubmit(values) {
      await mutateAsync(values);
      toast(t('common.saved'));
    },
  });
  return (
    <Card>
      <Form form={form}>
        <TextField
          name="reminderLeadDays"
          keypad="number"
          label={t('account.settings.leadDays')}
          hint={t('account.settings.leadDaysHelp')}
          submitOnEnter
        />
        <SubmitButton form={form} variant="dark" />
      </Form>
    </Card>
  );
}
