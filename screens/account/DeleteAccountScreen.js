import { useTranslation } from 'react-i18next';
import { DownloadDataButton } from '../../components/account/settings/DownloadDataButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useLeaveAccount } from '../../hooks/account/useLeaveAccount';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount } = useLeaveAccount();
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button variant="danger" label={t('account.deletion.action')} onPress={deleteAccount} />
      }
    >
      <Notice tone="warning" message={t('account.deletion.final')} />
      <Card list>
        <ListRow
          icon="trash-outline"
          tone="bad"
          title={t('account.deletion.goes')}
          subtitle={t('account.deletion.goesHelp')}
        />
        <ListRow
          icon="receipt-outline"
          tone="neutral"
          title={t('account.deletion.stays')}
          subtitle={t('account.deletion.staysHelp')}
        />
      </Card>
      <DownloadDataButton />
    </Screen>
  );
}
