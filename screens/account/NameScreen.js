import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Form } from '../../components/ui/Form';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { TextField } from '../../components/ui/TextField';
import { displayName } from '../../domain/account.js';
import { useLeaveAccount } from '../../hooks/account/useLeaveAccount';
import { useUpdateProfile, useUser } from '../../hooks/account/useProfile';
import { useZodForm } from '../../hooks/useZodForm';

const schema = z.object({ displayName });

/** The last step of registering, and later the way to change the name. */
export default function NameScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const isNew = route.name === 'Welcome';
  const user = useUser();
  const { mutateAsync } = useUpdateProfile();
  const { signOutHere } = useLeaveAccount();
  const form = useZodForm({
    schema,
    defaults: { displayName: user.displayName ?? '' },
    guard: !isNew,
    async onSubmit(values) {
      // An account that add-admin made has not been given its holder's language yet.
      await mutateAsync(isNew ? { ...values, language: i18n.language } : values);
      if (!isNew) navigation.goBack();
    },
  });
  return (
    <Screen eyebrow={isNew && t('account.name.welcome')} title={t('account.name.title')}>
      <Card>
        <Form form={form}>
          <TextField
            name="displayName"
            label={t('account.name.label')}
            hint={t('account.name.help')}
            autoComplete="name"
            autoCapitalize="words"
            autoFocus
            submitOnEnter
          />
          <SubmitButton form={form} label={isNew ? t('common.continue') : t('common.save')} />
        </Form>
      </Card>
      {isNew && <Button variant="link" label={t('account.signOut.action')} onPress={signOutHere} />}
    </Screen>
  );
}
