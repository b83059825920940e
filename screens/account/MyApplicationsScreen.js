import { useTranslation } from 'react-i18next';
import { ApplicationCard } from '../../components/account/applications/ApplicationCard';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useMyProviders } from '../../hooks/providers/useMyProvider';

export default function MyApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  const addRole = (
    <Button
      variant="dark"
      icon="add"
      label={t('providers.addRole')}
      onPress={() => navigation.navigate('ProviderOnboarding')}
    />
  );
  return (
    <Screen title={t('providers.myApplications')} scroll={false} footer={addRole}>
      <QueryList
        query={useMyProviders()}
        renderItem={(provider) => <ApplicationCard provider={provider} />}
        empty={{
          icon: 'briefcase-outline',
          title: t('providers.noApplications'),
          message: t('providers.addRoleHelp'),
        }}
      />
    </Screen>
  );
}
