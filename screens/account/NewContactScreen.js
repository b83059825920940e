import { useTranslation } from 'react-i18next';
import { SupportLine } from '../../components/account/signIn/SupportLine';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../context/dialogs';
import { useNewContact, useObjectToContact } from '../../hooks/account/useNewContact';
import { useFormat } from '../../hooks/useFormat';

export default function NewContactScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useNewContact();
  const object = useObjectToContact();

  async function stop() {
    await object();
    toast(t('newContact.stopped'));
  }

  const waiting = ({ hint, dueAt }) => (
    <>
      <Notice tone="warning" message={t('newContact.waits', { hint, date: format.date(dueAt) })} />
      <Button label={t('newContact.stop')} onPress={stop} />
    </>
  );
  const none = (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('newContact.none')}
      message={t('newContact.noneHelp')}
    />
  );
  return (
    <Screen title={t('newContact.title')}>
      <QueryState query={query}>
        {({ newContact }) => (newContact ? waiting(newContact) : none)}
      </QueryState>
      <SupportLine />
    </Screen>
  );
}
