import { useTranslation } from 'react-i18next';
import { EmergencyList } from '../../components/emergencies/EmergencyList';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Screen } from '../../components/ui/Screen';

export default function ResponderEmergenciesScreen({ navigation }) {
  const { t } = useTranslation();
  const empty = { title: t('emergencies.noJobs'), message: t('emergencies.noJobsHelp') };
  const reviewsOf = (providerId) => ({
    icon: 'star-outline',
    label: t('reviews.title'),
    onPress: () => navigation.navigate('ProviderReviews', { providerId }),
  });
  return (
    <ProviderGate role="responder">
      {({ id, businessName }) => (
        <Screen
          title={t('emergencies.jobs')}
          subtitle={businessName}
          scroll={false}
          actions={[reviewsOf(id)]}
        >
          <EmergencyList as="responder" empty={empty} />
        </Screen>
      )}
    </ProviderGate>
  );
}
