import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLikelyOwnerId, useManagedFleets, useOwnerChoices } from '../../../hooks/usePeople';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

/** Draws `children(ownerId, subtitle)` for the route's `ownerId`. A manager is asked when that is in doubt. */
export function WhoseSheet({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const likely = useLikelyOwnerId();
  const ownerId = useRoute().params?.ownerId ?? likely;
  const managed = useManagedFleets().find((fleet) => fleet.ownerId === ownerId);
  const choices = useOwnerChoices();
  if (ownerId) return children(ownerId, managed && t('managers.forOwner', { name: managed.name }));
  return (
    <Screen title={t('managers.whoseSheet')}>
      <Card list>
        {choices.map(({ value, label }) => (
          <ListRow
            key={value}
            icon="person-outline"
            title={label}
            onPress={() => navigation.setParams({ ownerId: value })}
          />
        ))}
      </Card>
    </Screen>
  );
}
