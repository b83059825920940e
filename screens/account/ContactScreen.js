import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/account/signIn/CodeForm';
import { ContactForm } from '../../components/account/signIn/ContactForm';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { confirm, toast } from '../../context/dialogs';
import { useContactChange, useUser } from '../../hooks/account/useProfile';
import { useFormat } from '../../hooks/useFormat';

export default function ContactScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = route.params?.kind === 'email' ? 'email' : 'phone';
  const user = useUser();
  const { requestCode, verifyCode, remove } = useContactChange();
  const [asked, setAsked] = useState({ waiting: false });
  const current = kind === 'phone' ? format.phone(user.phone) : user.email;

  async function save(contact, code) {
    await verifyCode(contact, code);
    toast(t('common.saved'));
    // On a slow line the answer can come after the user has left.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function removeCurrent() {
    const title = t('account.contact.remove', { contact: current });
    const message = t('account.contact.removeHelp');
    if (!(await confirm({ title, message, confirmLabel: t('common.remove'), danger: true })))
      return;
    await remove(kind);
    navigation.goBack();
  }

  return (
    <Screen
      title={current ? t(`account.contact.change.${kind}`) : t(`account.contact.add.${kind}`)}
      subtitle={current && t('account.contact.now', { contact: current })}
    >
      {asked.waiting ? (
        <CodeForm
          contact={asked.contact}
          firstDelivery={asked.delivery}
          requestCode={requestCode}
          verifyCode={save}
          onChangeContact={() => setAsked({ ...asked, waiting: false })}
        />
      ) : (
        <Card>
          <ContactForm
            kind={kind}
            initial={asked.contact?.[kind]}
            hint={current ? t('account.contact.changeHelp') : t('account.contact.whySecond')}
            requestCode={requestCode}
            onSent={(contact, delivery) => setAsked({ contact, delivery, waiting: true })}
          />
          {user.phone && user.email ? (
            <Button
              variant="danger"
              label={t('account.contact.remove', { contact: current })}
              onPress={removeCurrent}
            />
          ) : null}
        </Card>
      )}
    </Screen>
  );
}
