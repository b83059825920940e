import { useTranslation } from 'react-i18next';
import { ProfileCard } from '../../components/account/profile/ProfileCard';
import { RolePicker } from '../../components/account/profile/RolePicker';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useLeaveAccount } from '../../hooks/account/useLeaveAccount';
import { useUser } from '../../hooks/account/useProfile';

const LINKS = [
  { screen: 'Settings', icon: 'settings-outline', title: 'account.settings.title' },
  { screen: 'MyApplications', icon: 'document-text-outline', title: 'account.applications' },
  { screen: 'Invitations', icon: 'mail-open-outline', title: 'invitations.title' },
  { screen: 'Managers', icon: 'briefcase-outline', title: 'managers.title' },
  { screen: 'SoldVehicles', icon: 'car-outline', title: 'sales.past' },
  { screen: 'DeletedVehicles', icon: 'trash-outline', title: 'account.deletedVehicles' },
  { screen: 'Credits', icon: 'information-circle-outline', title: 'account.credits.title' },
];

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const { signOutHere } = useLeaveAccount();
  return (
    <Screen eyebrow={t('common.account')} title={displayName}>
      <SectionTitle>{t('account.useAs')}</SectionTitle>
      <RolePicker />
      <Button
        variant="dark"
        icon="add"
        label={t('account.addRole')}
        onPress={() => navigation.navigate('ProviderOnboarding')}
      />
      <ProfileCard />
      <Card list>
        {LINKS.map(({ screen, icon, title }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(title)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
      <Button
        variant="quiet"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={signOutHere}
      />
    </Screen>
  );
}
