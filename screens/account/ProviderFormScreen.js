import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/account/applications/ProfileForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { toast } from '../../context/dialogs';
import { PROVIDER_ROLES } from '../../domain/roles.js';
import { useMyProvider } from '../../hooks/providers/useMyProvider';
import ProviderOnboardingScreen from './ProviderOnboardingScreen';

export default function ProviderFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role } = route.params;
  const query = useMyProvider(role);
  const { provider } = query;

  function leave({ verification, pendingChange }) {
    const waits = verification !== 'approved' || pendingChange;
    toast(waits ? t('providers.form.sent') : t('common.saved'));
    if (provider) return navigation.goBack();
    navigation.popToTop();
    return navigation.navigate('MyApplications');
  }

  if (!PROVIDER_ROLES.includes(role)) return <ProviderOnboardingScreen navigation={navigation} />;
  return (
    <FreshRecord query={query} title={t(`providers.role.${role}`)}>
      <ProfileForm role={role} provider={provider} onSaved={leave} />
    </FreshRecord>
  );
}
