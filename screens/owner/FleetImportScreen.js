import { useTranslation } from 'react-i18next';
import { ImportedVehicle } from '../../components/owner/imports/ImportedVehicle';
import { ImportSteps } from '../../components/owner/imports/ImportSteps';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useLikelyOwnerId, useManagedFleets, useOwnerChoices } from '../../hooks/usePeople';

const renderRow = (row) => <ImportedVehicle row={row} />;

function WhoseSheet({ onChoose }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('managers.whoseSheet')}>
      <Card list>
        {useOwnerChoices().map(({ value, label }) => (
          <ListRow
            key={value}
            icon="person-outline"
            title={label}
            onPress={() => onChoose(value)}
          />
        ))}
      </Card>
    </Screen>
  );
}

/** With `ownerId`, into that owner's fleet. A manager is asked when that is in doubt. */
export default function FleetImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const likely = useLikelyOwnerId();
  const ownerId = route.params?.ownerId ?? likely;
  const managed = useManagedFleets().find((fleet) => fleet.ownerId === ownerId);
  if (!ownerId) return <WhoseSheet onChoose={(id) => navigation.setParams({ ownerId: id })} />;
  return (
    <ImportSteps
      target="fleet"
      source={{ path: '/vehicles/import', list: 'vehicles', managedFor: ownerId }}
      ownerId={ownerId}
      subtitle={managed && t('managers.forOwner', { name: managed.name })}
      rendererFor={() => renderRow}
    />
  );
}
