import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** `wanted` is the `{ vehicleId, service }` to look for elsewhere. */
export function GarageNotListed({ wanted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('providers.role.garage')}>
      <EmptyState
        icon="construct-outline"
        title={t('garages.notListed')}
        action={{
          label: t('garages.find'),
          onPress: () => navigation.popTo('GarageSearch', wanted),
        }}
      />
    </Screen>
  );
}
